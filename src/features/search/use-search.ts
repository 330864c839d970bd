import { keepPreviousData } from '@tanstack/react-query';

import { countMatches, searchItems, selectRecentlyOpenedItems } from '@/database/search-items';
import type { MatchCounts, SearchQuery, SearchResult } from '@/domain/search/search-query';
import { useDatabaseQuery } from '@/state/use-database-query';
import { usePagedDatabaseQuery, type PagedQuery } from '@/state/use-paged-database-query';

/** The matches of `query`, or the recently opened items while it has no word. */
export function useSearchResults(query: SearchQuery): PagedQuery<SearchResult> {
  return usePagedDatabaseQuery(['searchResults', query], (reader, range) =>
    query.words.length === 0 ? selectRecentlyOpenedItems(reader) : searchItems(reader, query, range),
  );
}

/** Counts every match, also those that the list has not loaded. */
export function useMatchCounts(words: string[]): MatchCounts {
  const { data } = useDatabaseQuery(
    ['matchCounts', words],
    async (reader) => (words.length === 0 ? {} : countMatches(reader, words)),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return data ?? {};
}
