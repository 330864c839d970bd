import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { StorageVolume } from '@/domain/files/file-entry';

import { useDependencies } from './dependencies-context';
import { DEVICE_QUERY_KEY } from './query-client';

/** The key prefix of every query that reads shared storage. */
export const STORAGE_QUERY_KEY = [DEVICE_QUERY_KEY, 'storage'] as const;

/** Returns a stable function that reloads whatever shows files, volumes or the permission. */
export function useRefreshStorage(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // A first fetch survives invalidation, and may have started before the change.
    await queryClient.cancelQueries({ queryKey: STORAGE_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: STORAGE_QUERY_KEY });
  }, [queryClient]);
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
