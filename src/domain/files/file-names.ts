const MAX_FILE_NAME_BYTES = 255;

// What FAT and exFAT forbid. Android applies the same rule to internal storage.
const FORBIDDEN_CHARACTER_PATTERN = /["*/:<>?\\|\u0000-\u001f\u007f]/;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** The message to show beside a typed file name, or `null` when the trimmed name is valid. */
export function validateFileName(typedName: string): string | null {
  const name = typedName.trim();
  if (name === '') {
    return 'Enter a name.';
  }
  if (FORBIDDEN_CHARACTER_PATTERN.test(name)) {
    return 'A name can\'t contain / \\ : * ? " < > or |';
  }
  if (name.endsWith('.')) {
    return "A name can't end with a dot.";
  }
  return countBytes(name) > MAX_FILE_NAME_BYTES ? 'This name is too long.' : null;
}

export class InvalidFileNameError extends Error {
  constructor(name: string) {
    super(`name=${JSON.stringify(name)} is not a valid file name`);
  }
}

export function parseFileName(typedName: string): string {
  if (validateFileName(typedName) !== null) {
    throw new InvalidFileNameError(typedName);
  }
  return typedName.trim();
}

export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}

/** The name without its extension. A directory has none. */
export function getBaseName({ name, isDirectory }: { name: string; isDirectory: boolean }): string {
  return isDirectory || getFileExtension(name) === '' ? name : name.slice(0, name.lastIndexOf('.'));
}

/** Drops the last characters of `baseName` when the name would exceed the limit. */
function appendSuffix(baseName: string, suffix: string): string {
  const characters = Array.from(baseName);
  while (characters.length > 0 && countBytes(characters.join('') + suffix) > MAX_FILE_NAME_BYTES) {
    characters.pop();
  }
  return characters.join('') + suffix;
}

/** `Report.pdf` → `Report (1).pdf`, with the lowest number that is not taken. */
export function createNumberedName(
  entry: { name: string; isDirectory: boolean },
  isTaken: (name: string) => boolean,
): string {
  const baseName = getBaseName(entry);
  const extension = entry.name.slice(baseName.length);
  for (let number = 1; ; number++) {
    const name = appendSuffix(baseName, ` (${number})${extension}`);
    if (!isTaken(name)) {
      return name;
    }
  }
}

/** The lower-case extension without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /.\.([^./\s]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}
