import type { Category } from './category';
import { listTableEntries, memoizeLoader } from './category-table';
import { findKeywords } from './find-keywords';
import { loadHostKeywordTable } from './load-tables';

/** The maximum length of a DNS name, which bounds the work for a malformed address. */
const MAX_HOST_LENGTH = 253;

const getKeywordIndex = memoizeLoader(() => new Map(listTableEntries(loadHostKeywordTable())));

/**
 * Returns the one category that the keywords in `hostLabels` share, or `null`. `news` yields to a topic:
 * `cricketnews` is `sports`.
 */
export function classifyByHostKeywords(hostLabels: string): Category | null {
  const keywordIndex = getKeywordIndex();
  const keywords = findKeywords(hostLabels.slice(0, MAX_HOST_LENGTH), keywordIndex);
  const categories = new Set(Array.from(keywords, (keyword) => keywordIndex.get(keyword)));
  if (categories.size > 1) {
    categories.delete('news');
  }
  const [category = null] = categories;
  return categories.size === 1 ? category : null;
}
