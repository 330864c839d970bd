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

/** The lower-case extension without its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /.\.([^./\s]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}
