import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAppKey, type AppIdentity, type InstalledApp } from '@/domain/installed-app';

import { useDependencies } from './dependencies-context';
import { DEVICE_QUERY_KEY } from './query-client';

/** The launchable apps by `getAppKey`. */
export function useInstalledApps(): UseQueryResult<Map<string, InstalledApp>> {
  const { installedApps } = useDependencies();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'installedApps'],
    queryFn: async () => new Map((await installedApps.listApps()).map((app) => [getAppKey(app), app])),
  });
}

export function useAppIconUri(app: AppIdentity): string | null {
  return useInstalledApps().data?.get(getAppKey(app))?.iconUri ?? null;
}
