import type { AppIconFile, AppIdentity, InstalledApp } from '@/domain/installed-app';

export interface InstalledApps {
  /** The launchable apps of every visible profile. */
  listApps(): Promise<InstalledApp[]>;
  /** The icons that calendar and clock apps publish for `time`, in epoch milliseconds. */
  listLiveIcons(time: number): Promise<AppIconFile[]>;
  /** The last static icon of every app that `listApps` ever returned, including apps that were since uninstalled. */
  listCachedIcons(): Promise<AppIconFile[]>;
  /** Resolves to false when the app has no launchable activity. */
  launchApp(app: AppIdentity): Promise<boolean>;
  /** Calls `listener` when a package is added, removed or changed while this process runs. */
  subscribeToChanges(listener: () => void): () => void;
}
