import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { PageRange } from '@/domain/page';
import type { SqlReader } from '@/ports/sql-database';

import { useDependencies } from './dependencies-context';
import { DATABASE_QUERY_KEY } from './query-client';

const PAGE_SIZE = 50;

export type PagedQuery<Row> = { query: UseInfiniteQueryResult<Row[]>; loadNextPage: () => void };

/**
 * `useDatabaseQuery` for a list that loads as it scrolls. The rows of the previous key stay visible until the first
 * page of a new one arrives, and a late page of an earlier key is never shown.
 */
export function usePagedDatabaseQuery<Row>(
  key: readonly unknown[],
  readPage: (reader: SqlReader, range: PageRange) => Promise<Row[]>,
): PagedQuery<Row> {
  const { database } = useDependencies();
  const query = useInfiniteQuery({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: ({ pageParam: offset }) => readPage(database, { offset, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) => (lastPage.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE),
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    // A cached list would show rows from before the latest changes while all its pages load again.
    gcTime: 0,
  });

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { query, loadNextPage };
}
