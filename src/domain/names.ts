import type { Item } from './item';
import { MAX_NAME_LENGTH } from './limits';

export const UNTITLED_FOLDER_NAME = 'Untitled folder';

// One user-perceived character: a flag, or a code point with its marks, modifiers and zero-width-joined successors.
// Hermes has no Intl.Segmenter.
const CHARACTER_PATTERN =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.){0,16}/gsu;

function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Trims `text` and replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ').trim();
}

export function countCharacters(text: string): number {
  return splitCharacters(text).length;
}

export function getFirstCharacter(text: string): string {
  return splitCharacters(text)[0] ?? '';
}

/** Keeps at most `MAX_NAME_LENGTH` code points and never splits a character. */
function truncateName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) {
    return name;
  }
  let truncatedName = '';
  let codePointCount = 0;
  for (const character of splitCharacters(name.slice(0, MAX_NAME_LENGTH * 3))) {
    codePointCount += character.length === 1 ? 1 : Array.from(character).length;
    if (codePointCount > MAX_NAME_LENGTH) {
      break;
    }
    truncatedName += character;
  }
  return truncatedName.trimEnd();
}

/** Converts an imported, shared or synced title to a valid name. It never rejects: `fallback` replaces an empty title. */
export function createImportedName(title: string, fallback: string): Pick<Item, 'name' | 'originalTitle'> {
  const fullTitle = collapseWhitespace(title) || collapseWhitespace(fallback);
  const name = truncateName(fullTitle);
  return { name, originalTitle: name === fullTitle ? null : fullTitle };
}
