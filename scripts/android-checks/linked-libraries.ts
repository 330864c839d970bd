import { runTool } from './run-tool';

type AndroidProject = { sourceDir: string };
type ExpoModule = { packageName: string; projects: AndroidProject[] };
type ReactNativeConfig = { dependencies: Record<string, { platforms: { android?: AndroidProject | null } }> };

function runAutolinking(command: string): unknown {
  return JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']));
}

export function listExpoModules(): ExpoModule[] {
  return (runAutolinking('resolve') as { modules: ExpoModule[] }).modules;
}

/** The Gradle project directory of each linked Expo module and React Native library. */
export function listLibraryDirectories(): string[] {
  const { dependencies } = runAutolinking('react-native-config') as ReactNativeConfig;
  const projects = [
    ...listExpoModules().flatMap((module) => module.projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects.map((project) => project.sourceDir);
}
