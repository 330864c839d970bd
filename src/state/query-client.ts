import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Dependencies } from '@/ports/dependencies';

/** The first key segment of every query that reads the database. Each commit invalidates these. */
export const DATABASE_QUERY_KEY = 'database';

/** The first key segment of every query that reads the phone's state. Each return to the app invalidates these. */
export const DEVICE_QUERY_KEY = 'device';

export function createQueryClient(): QueryClient {
  // The data is local: it needs no network, a retry would fail again, and it is fresh until it is invalidated.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the active queries whose key starts with `queryKey`, and marks the others as stale. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // Invalidation alone would let a first fetch that started before the change finish with stale data.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function startQueryInvalidation(
  queryClient: QueryClient,
  { database, appLifecycle }: Pick<Dependencies, 'database' | 'appLifecycle'>,
): () => void {
  const unsubscribeFromCommits = database.subscribeToCommits((scope) => {
    if (scope === 'layout') {
      void refreshQueries(queryClient, [DATABASE_QUERY_KEY]);
    } else {
      void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY], refetchType: 'none' });
    }
  });
  const unsubscribeFromForeground = appLifecycle.subscribeToForeground(() => {
    void refreshQueries(queryClient, [DATABASE_QUERY_KEY]);
    void refreshQueries(queryClient, [DEVICE_QUERY_KEY]);
  });
  return () => {
    unsubscribeFromCommits();
    unsubscribeFromForeground();
  };
}
