import type { Item, ItemType } from '../item';
import { collapseWhitespace } from '../names';
import { normalizeSearchText } from './normalize-search-text';

/** Each word adds terms to the SQL statement, and SQLite limits the depth of an expression. */
const MAX_QUERY_LENGTH = 300;

/** Addresses are stored for search without these prefixes. */
const ADDRESS_PREFIX_PATTERN = /^(?:https?:\/\/)?(?:www\.)?/;

export const SEARCH_FILTERS = ['apps', 'folders', 'links', 'videos', 'files'] as const;
export type SearchFilter = (typeof SEARCH_FILTERS)[number];

/** Among equally good matches, types are listed in this order. */
export const FILTER_BY_ITEM_TYPE: Record<ItemType, SearchFilter> = {
  app: 'apps',
  folder: 'folders',
  bookmark: 'links',
  shared: 'links',
  video: 'videos',
  document: 'files',
  file: 'files',
};

export function listFilterTypes(filter: SearchFilter | null): ItemType[] {
  const types = Object.keys(FILTER_BY_ITEM_TYPE) as ItemType[];
  return types.filter((type) => filter === null || FILTER_BY_ITEM_TYPE[type] === filter);
}

export type SearchQuery = {
  /** From `parseSearchWords`. */
  words: string[];
  /** `null` admits every type. */
  filter: SearchFilter | null;
};

export type SearchResult = Item & { pathLabel: string };

/** The number of matches that each filter admits. A filter without a match has no entry. */
export type MatchCounts = Partial<Record<SearchFilter, number>>;

export function parseSearchWords(text: string): string[] {
  return collapseWhitespace(normalizeSearchText(text))
    .slice(0, MAX_QUERY_LENGTH)
    .split(' ')
    .filter((word) => word !== '')
    .map((word) => word.replace(ADDRESS_PREFIX_PATTERN, '') || word);
}

export function sumMatchCounts(counts: MatchCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}
