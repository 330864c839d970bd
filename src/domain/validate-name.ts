import { MAX_NAME_LENGTH } from './limits';
import { collapseWhitespace, countCharacters } from './names';

/** The message to show beside a typed name, or `null` when `collapseWhitespace(name)` can be stored. */
export function validateName(name: string): string | null {
  const characterCount = countCharacters(collapseWhitespace(name));
  if (characterCount === 0) {
    return 'Enter a name.';
  }
  return characterCount > MAX_NAME_LENGTH
    ? `Use ${MAX_NAME_LENGTH} characters or fewer. This name has ${characterCount}.`
    : null;
}

export class InvalidNameError extends Error {
  constructor(name: string) {
    super(`name=${JSON.stringify(name)} must have 1 to ${MAX_NAME_LENGTH} characters`);
  }
}

/** The form of a typed name that is stored. */
export function parseTypedName(name: string): string {
  if (validateName(name) !== null) {
    throw new InvalidNameError(name);
  }
  return collapseWhitespace(name);
}
