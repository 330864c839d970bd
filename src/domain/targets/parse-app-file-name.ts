import { createAppFileReference, getAppFileName, getFileExtension, isAppFileReference } from './app-file-reference';

const MD5_LENGTH = 32;

/** The inverse of `getAppFileName`, or `null` when `fileName` is not `<md5>.<extension>`. */
export function parseAppFileName(fileName: string): string | null {
  const reference = createAppFileReference(fileName.slice(0, MD5_LENGTH), getFileExtension(fileName));
  return isAppFileReference(reference) && getAppFileName(reference) === fileName ? reference : null;
}
