import type { AppIdentity, InstalledApp, LiveIcon } from '@/domain/installed-app';

export interface InstalledApps {
  /** The launchable apps of every visible profile. */
  listApps(): Promise<InstalledApp[]>;
  /** The icons that calendar and clock apps publish for `time`, in epoch milliseconds. */
  listLiveIcons(time: number): Promise<LiveIcon[]>;
  /** Resolves to false when the app has no launchable activity. */
  launchApp(app: AppIdentity): Promise<boolean>;
  /** Calls `listener` when a package is added, removed or changed while this process runs. */
  subscribeToChanges(listener: () => void): () => void;
}
