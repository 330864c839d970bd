const SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * Puts one space before each word in place of any punctuation, so that a word-start test is a substring test. The
 * stored `searchWords` column depends on it, so a change needs a migration.
 */
export function markWordStarts(searchText: string): string {
  return ` ${searchText}`.replace(SEPARATOR_PATTERN, ' ');
}
