import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sortEntries, type ListedEntry } from '@/domain/files/sort-entries';
import { detectUnmountedVolume } from '@/services/file-operations/detect-unmounted-volume';
import { useDependencies } from '@/state/dependencies-context';
import { STORAGE_QUERY_KEY } from '@/state/storage-queries';
import { useSetting } from '@/state/use-settings';

const CACHE_DURATION_MS = 60_000;

/** Sorted as the settings say. Other apps change files too, so a cached listing is shown and then reloaded. */
export function useDirectoryListing(directoryUri: string): UseQueryResult<ListedEntry[]> {
  const { deviceStorage } = useDependencies();
  const order = { sortKey: useSetting('fileManagerSortKey'), isDescending: useSetting('isFileManagerSortDescending') };
  return useQuery({
    queryKey: [...STORAGE_QUERY_KEY, 'directory', directoryUri, order],
    queryFn: () =>
      detectUnmountedVolume(deviceStorage, [directoryUri], async () =>
        sortEntries(await deviceStorage.listDirectory(directoryUri), order),
      ),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: CACHE_DURATION_MS,
    // Comparing two large listings would block the thread.
    structuralSharing: false,
  });
}
