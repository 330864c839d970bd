import type { Item } from './item';

/** `ApplicationInfo.category`, by name. */
export type AppCategory =
  'game' | 'audio' | 'video' | 'image' | 'social' | 'news' | 'maps' | 'productivity' | 'accessibility';

export type AppIdentity = {
  packageName: string;
  /** `null` for the personal profile. */
  profileId: string | null;
};

export type InstalledApp = AppIdentity & {
  label: string;
  category: AppCategory | null;
  /** The static icon: a file URI on the phone. It changes when the icon does. */
  iconUri: string | null;
  /** Epoch milliseconds. An update keeps the value, and a reinstallation changes it. */
  installedAt: number;
};

export type AppIconFile = AppIdentity & { iconUri: string };

export type BadgeCount = AppIdentity & { count: number };

export class AppScanError extends Error {
  constructor(cause: unknown) {
    super(`listApps failed with cause=${String(cause)}`);
  }
}

/** A map key that distinguishes the work-profile copy of a package from the personal one. */
export function getAppKey({ packageName, profileId }: AppIdentity): string {
  return profileId === null ? packageName : `${packageName}@${profileId}`;
}

export function getShortcutAppKey({ target, profileId }: Item): string {
  return getAppKey({ packageName: target, profileId });
}
