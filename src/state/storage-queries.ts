import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { StorageVolume } from '@/domain/files/file-entry';

import { useDependencies } from './dependencies-context';
import { DEVICE_QUERY_KEY, refreshQueries } from './query-client';
import { useServiceMutation } from './use-service-mutation';

/** The key prefix of every query that reads shared storage. */
export const STORAGE_QUERY_KEY = [DEVICE_QUERY_KEY, 'storage'] as const;

/** Returns a stable function that reloads whatever shows files, volumes or the permission. */
export function useRefreshStorage(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => refreshQueries(queryClient, STORAGE_QUERY_KEY), [queryClient]);
}

export function useVolumes({ isEnabled = true } = {}): UseQueryResult<StorageVolume[]> {
  const { deviceStorage } = useDependencies();
  return useQuery({
    queryKey: [...STORAGE_QUERY_KEY, 'volumes'],
    queryFn: () => deviceStorage.listVolumes(),
    enabled: isEnabled,
  });
}

export function useStoragePermission(): UseQueryResult<boolean> {
  const { deviceStorage } = useDependencies();
  return useQuery({ queryKey: [...STORAGE_QUERY_KEY, 'permission'], queryFn: () => deviceStorage.hasPermission() });
}

/** Returns a function that opens the system page for the storage permission. */
export function useOpenPermissionSettings(): () => void {
  return useServiceMutation(({ deviceStorage }) => deviceStorage.openPermissionSettings()).run;
}
