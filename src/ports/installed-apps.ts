import type { AppIdentity, InstalledApp } from '@/domain/installed-app';

export interface InstalledApps {
  /** The launchable apps of every visible profile. */
  listApps(): Promise<InstalledApp[]>;
  /** Resolves to false when the app has no launchable activity. */
  launchApp(app: AppIdentity): Promise<boolean>;
  /** Calls `listener` when a package is added, removed or changed while this process runs. */
  subscribeToChanges(listener: () => void): () => void;
}
