import { getAppKey, getShortcutAppKey, type AppIdentity } from '../installed-app';
import type { Item } from '../item';
import { mapInSlices } from '../sliced-work';

/** Sets `isInstalled` for this phone. Each phone numbers its work profile itself, so `profileId` may change too. */
export function matchInstalledApps(items: readonly Item[], apps: readonly AppIdentity[]): Promise<Item[]> {
  const appKeys = new Set(apps.map(getAppKey));
  const workProfileIds = new Map(
    apps.filter((app) => app.profileId !== null).map((app) => [app.packageName, app.profileId]),
  );
  return mapInSlices(items, (item) => {
    if (item.type !== 'app') {
      return item;
    }
    if (appKeys.has(getShortcutAppKey(item))) {
      return { ...item, isInstalled: true };
    }
    const profileId = item.profileId === null ? undefined : workProfileIds.get(item.target);
    return profileId === undefined ? { ...item, isInstalled: false } : { ...item, isInstalled: true, profileId };
  });
}

export function listAbsentAppNames(items: readonly Item[]): string[] {
  return [...new Set(items.filter((item) => item.isInstalled === false).map((item) => item.name))];
}
