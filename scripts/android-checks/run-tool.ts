import { execFileSync } from 'node:child_process';

/** Runs a command of the project's own tools without network access, and returns its standard output. */
export function runTool(command: string, parameters: string[], directory = '.'): string {
  return execFileSync('npx', ['--no', '--', command, ...parameters], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: 64_000_000,
  });
}
