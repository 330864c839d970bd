const ASCII_PATTERN = /^[ -~]*$/;

// The combining block that Latin, Greek and Cyrillic use. Japanese and Indic marks lie outside it and are kept.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Letters that Unicode does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Folds case and accents. Stored search columns depend on it, so a change needs a migration. */
export function normalizeSearchText(text: string): string {
  if (ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/** The normalized words of a typed filter. A blank `query` has none. */
export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}
