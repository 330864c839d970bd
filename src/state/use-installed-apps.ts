import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAppKey, type AppIdentity, type InstalledApp } from '@/domain/installed-app';
import type { InstalledApps } from '@/ports/installed-apps';

import { useDependencies } from './dependencies-context';
import { DEVICE_QUERY_KEY } from './query-client';
import { useSetting } from './use-settings';

export const INSTALLED_APPS_QUERY_KEY = [DEVICE_QUERY_KEY, 'installedApps'];
export const CACHED_ICONS_QUERY_KEY = [DEVICE_QUERY_KEY, 'cachedIcons'];
export const LIVE_ICONS_QUERY_KEY = [DEVICE_QUERY_KEY, 'liveIcons'];

function indexByAppKey<App extends AppIdentity>(apps: App[]): Map<string, App> {
  return new Map(apps.map((app) => [getAppKey(app), app]));
}

function createInstalledAppsQuery(installedApps: InstalledApps) {
  return queryOptions({
    queryKey: INSTALLED_APPS_QUERY_KEY,
    queryFn: async () => indexByAppKey(await installedApps.listApps()),
  });
}

/** The launchable apps by `getAppKey`. */
export function useInstalledApps(): UseQueryResult<Map<string, InstalledApp>> {
  return useQuery(createInstalledAppsQuery(useDependencies().installedApps));
}

/**
 * The app's live icon where it has one and the setting is on, otherwise its static icon. The cached icon stands in
 * until the apps are listed, and after the app is uninstalled.
 */
export function useAppIconUri(app: AppIdentity): string | null {
  const { clock, installedApps } = useDependencies();
  const liveIconsEnabled = useSetting('liveIconsEnabled');
  const appKey = getAppKey(app);
  // Selecting the URI keeps a refresh from rendering the icons that did not change.
  const { data: staticUri = null } = useQuery({
    ...createInstalledAppsQuery(installedApps),
    select: (apps) => apps.get(appKey)?.iconUri ?? null,
  });
  const { data: liveUri = null } = useQuery({
    queryKey: LIVE_ICONS_QUERY_KEY,
    // After a failure the static icon is used, instead of a live icon with a stale time.
    queryFn: async () => indexByAppKey(await installedApps.listLiveIcons(clock.getTime()).catch(() => [])),
    select: (icons) => icons.get(appKey)?.iconUri ?? null,
    enabled: liveIconsEnabled,
  });
  const { data: cachedUri = null } = useQuery({
    queryKey: CACHED_ICONS_QUERY_KEY,
    queryFn: async () => indexByAppKey(await installedApps.listCachedIcons()),
    select: (icons) => icons.get(appKey)?.iconUri ?? null,
    enabled: staticUri === null,
  });
  return (liveIconsEnabled ? liveUri : null) ?? staticUri ?? cachedUri;
}
