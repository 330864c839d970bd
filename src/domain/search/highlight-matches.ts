import type { Item } from '../item';
import { normalizeSearchText } from './normalize-search-text';
import { getUrlHost, isWebUrl } from '../targets/url';

type TextSegment = { text: string; isMatch: boolean };

/** A code point with its combining marks, which must not be split by a highlight. */
const CHARACTER_PATTERN = /.\p{M}*/gsu;

/** Bounds the work for one row. A match beyond it is found, but not shown. */
const MAX_SCANNED_LENGTH = 1_000;
const CONTEXT_CHARACTER_COUNT = 8;
const MAX_EXCERPT_CHARACTER_COUNT = 28;

/** Splits `text` into characters and marks those that are part of an occurrence of one of `words`. */
function markCharacters(text: string, words: readonly string[]): TextSegment[] {
  const characters = text.slice(0, MAX_SCANNED_LENGTH).match(CHARACTER_PATTERN) ?? [];
  // Normalization changes lengths (ß becomes ss), so each normalized code unit records its character.
  const normalizedCharacters = characters.map(normalizeSearchText);
  const characterIndexes = normalizedCharacters.flatMap((units, index) => Array<number>(units.length).fill(index));
  const searchText = normalizedCharacters.join('');
  const matchedIndexes = new Set<number>();
  for (const word of words) {
    for (let start = searchText.indexOf(word); start !== -1; start = searchText.indexOf(word, start + word.length)) {
      characterIndexes.slice(start, start + word.length).forEach((index) => matchedIndexes.add(index));
    }
  }
  return characters.map((character, index) => ({ text: character, isMatch: matchedIndexes.has(index) }));
}

/** Splits `text` into runs that do and do not match `words`, which come from `parseSearchWords`. */
export function highlightMatches(text: string, words: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const character of markCharacters(text, words)) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === character.isMatch) {
      lastSegment.text += character.text;
    } else {
      segments.push(character);
    }
  }
  return segments;
}

function createExcerpt(text: string, word: string): string {
  const characters = markCharacters(text, [word]);
  const matchIndex = characters.findIndex((character) => character.isMatch);
  const start = characters.length > MAX_EXCERPT_CHARACTER_COUNT ? Math.max(0, matchIndex - CONTEXT_CHARACTER_COUNT) : 0;
  const end = start + MAX_EXCERPT_CHARACTER_COUNT;
  const excerpt = characters.slice(start, end).map((character) => character.text);
  return [start > 0 ? '…' : '', ...excerpt, end < characters.length ? '…' : ''].join('');
}

/** The part of an item's address, file name or full title that explains a match which its name does not. */
export function getMatchExcerpt(item: Item, words: readonly string[]): string | null {
  const searchName = normalizeSearchText(item.name);
  const word = words.find((candidate) => !searchName.includes(candidate));
  if (word === undefined) {
    return null;
  }
  const address = isWebUrl(item.target) || item.target.startsWith('geo:') ? item.target : null;
  const detail = [getUrlHost(item.target), item.fileInfo?.displayName, item.originalTitle, address].find(
    (text) => text && normalizeSearchText(text).includes(word),
  );
  return detail ? createExcerpt(detail, word) : null;
}
