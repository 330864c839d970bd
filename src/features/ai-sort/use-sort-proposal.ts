import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Progress } from '@/domain/long-task';
import { proposeSort, type SortProposal } from '@/services/ai-sort/propose-sort';
import { useDependencies } from '@/state/dependencies-context';
import { DATABASE_QUERY_KEY } from '@/state/query-client';

/** Leaving the screen cancels the work. `progress` stays `null` for a folder that is classified at once. */
export function useSortProposal(folderId: string): { query: UseQueryResult<SortProposal>; progress: Progress | null } {
  const dependencies = useDependencies();
  const [progress, setProgress] = useState<Progress | null>(null);
  const query = useQuery({
    queryKey: [DATABASE_QUERY_KEY, 'sortProposal', folderId],
    queryFn: ({ signal }) => proposeSort(dependencies, folderId, { signal, onProgress: setProgress }),
    gcTime: 0,
    // Comparing two proposals item by item would be one long task.
    structuralSharing: false,
  });
  return { query, progress };
}
