type KeywordSet = Pick<ReadonlySet<string>, 'has'>;

const MAX_KEYWORD_LENGTH = 18;
const MIN_INFIX_LENGTH = 5;
const MIN_AFFIX_LENGTH = 4;
const MIN_UNSPACED_LENGTH = 2;
/** Thai, kana, Han and Hangul, which put no space between the words of a name. */
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const WORD_PATTERN = /\d+|[\p{L}\p{M}]+/gu;

/** Lower-cases `text` and removes Latin, Greek and Cyrillic accents. */
export function normalizeKeywordText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/**
 * Returns the members of `keywords` that occur in `text` as words, and the members of `substringKeywords` that occur
 * inside a word. Adjacent words also match joined: "To Do" matches `todo`.
 */
export function findKeywords(text: string, keywords: KeywordSet, substringKeywords = keywords): Set<string> {
  const words = splitWords(text);
  const matches: string[] = [];
  let index = 0;
  while (index < words.length) {
    const phrase = findPhrase(words.slice(index, index + 3), keywords);
    matches.push(...(phrase ? [phrase.join('')] : findKeywordsInWord(words[index] ?? '', substringKeywords)));
    index += phrase?.length ?? 1;
  }
  return new Set(matches);
}

function splitWords(text: string): string[] {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2');
  return normalizeKeywordText(spacedText).match(WORD_PATTERN) ?? [];
}

/** Returns the longest leading run of `words` that joins into a keyword. */
function findPhrase(words: string[], keywords: KeywordSet): string[] | undefined {
  return [words, words.slice(0, 2), words.slice(0, 1)].find((phrase) => keywords.has(phrase.join('')));
}

/** Scans a concatenated word such as `freemusicplayer` from the left, taking the longest keyword at each offset. */
function findKeywordsInWord(word: string, keywords: KeywordSet): string[] {
  const matches: string[] = [];
  let offset = 0;
  while (offset < word.length) {
    const keyword = findKeywordAtOffset(word, offset, keywords);
    if (keyword !== null) {
      matches.push(keyword);
    }
    offset += keyword?.length ?? 1;
  }
  return matches;
}

function findKeywordAtOffset(word: string, offset: number, keywords: KeywordSet): string | null {
  const isUnspaced = UNSPACED_SCRIPT_PATTERN.test(word.charAt(offset));
  const minLength = isUnspaced ? MIN_UNSPACED_LENGTH : MIN_AFFIX_LENGTH;
  for (let length = Math.min(MAX_KEYWORD_LENGTH, word.length - offset); length >= minLength; length--) {
    // Short keywords occur by chance inside longer words ("mall" in "smallest"), so they must touch an end.
    const isAffix = offset === 0 || offset + length === word.length;
    const candidate = word.slice(offset, offset + length);
    if ((isUnspaced || isAffix || length >= MIN_INFIX_LENGTH) && keywords.has(candidate)) {
      return candidate;
    }
  }
  return null;
}
