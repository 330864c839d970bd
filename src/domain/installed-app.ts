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
  iconUri: string | null;
};

/** A map key that distinguishes the work-profile copy of a package from the personal one. */
export function getAppKey({ packageName, profileId }: AppIdentity): string {
  return profileId === null ? packageName : `${packageName}@${profileId}`;
}
