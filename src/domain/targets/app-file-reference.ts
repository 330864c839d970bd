const PREFIX = 'appfile:';
const REFERENCE_PATTERN = /^appfile:[\da-f]{32}\.[\da-z]{1,10}$/;

/** App-owned files are immutable and named by content: `appfile:<md5>.<extension>`. */
export function createAppFileReference(md5: string, extension: string): string {
  const safeExtension = /^[\da-z]{1,10}$/i.test(extension) ? extension.toLowerCase() : 'bin';
  return `${PREFIX}${md5}.${safeExtension}`;
}

export function isAppFileReference(value: string): boolean {
  return REFERENCE_PATTERN.test(value);
}

/** `<md5>.<extension>` */
export function getAppFileName(reference: string): string {
  return reference.slice(PREFIX.length);
}

/** The inverse of `getAppFileName`, or `null` when `fileName` is not `<md5>.<extension>`. */
export function parseAppFileName(fileName: string): string | null {
  const reference = PREFIX + fileName;
  return isAppFileReference(reference) ? reference : null;
}
