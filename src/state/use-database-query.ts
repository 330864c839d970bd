import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { SqlReader } from '@/ports/sql-database';

import { useDependencies } from './dependencies-context';
import { DATABASE_QUERY_KEY } from './query-client';

/** A read that refreshes after each layout commit. `key` must hold every value that `readData` depends on. */
export function useDatabaseQuery<Data, Selection = Data>(
  key: readonly unknown[],
  readData: (reader: SqlReader) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data, Error, Selection>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Selection> {
  const { database } = useDependencies();
  return useQuery({ ...options, queryKey: [DATABASE_QUERY_KEY, ...key], queryFn: () => readData(database) });
}
