export const PRIMARY_VOLUME_ID = 'primary';

const EXTERNAL_STORAGE_PROVIDER = 'content://com.android.externalstorage.documents';

const FILE_URI_PATTERN = /^file:\/\/\/(?:sdcard|storage\/(?:emulated\/\d+|self\/primary|([^/]+)))(?:\/(.*?))?\/?$/;
const DOCUMENT_URI_PATTERN = /^content:\/\/com\.android\.externalstorage\.documents\/.*?(?:document|tree)\/([^/]+)$/;
const ANY_DOCUMENT_URI_PATTERN = /^content:\/\/([^/]+)\/.*?(?:document|tree)\/([^/]+)$/;
const TREE_URI_PATTERN = /^content:\/\/[^/]+\/tree\/[^/]+/;

/** Where a file lies on shared storage. A file URI and a picked content URI of one file have the same location. */
type StorageLocation = {
  volumeId: string;
  /** Decoded, without a leading or trailing slash. Empty for the volume root. */
  relativePath: string;
};

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // Android reads a stray percent sign literally.
    return path;
  }
}

function joinPath(directoryPath: string, relativePath: string): string {
  return [directoryPath, relativePath].filter((path) => path !== '').join('/');
}

/** `null` when the URI does not reveal a location, as with a cloud or media provider. */
export function parseStorageLocation(uri: string): StorageLocation | null {
  const fileMatch = FILE_URI_PATTERN.exec(uri);
  if (fileMatch !== null) {
    return { volumeId: fileMatch[1] ?? PRIMARY_VOLUME_ID, relativePath: decodePath(fileMatch[2] ?? '') };
  }
  const documentId = decodePath(DOCUMENT_URI_PATTERN.exec(uri)?.[1] ?? '');
  const [, rootId, path = ''] = /^([^:]+):(.*?)\/?$/s.exec(documentId) ?? [];
  if (rootId === undefined) {
    return null;
  }
  // Before Android 11, the picker shows the Documents directory as a root of its own.
  return rootId === 'home'
    ? { volumeId: PRIMARY_VOLUME_ID, relativePath: joinPath('Documents', path) }
    : { volumeId: rootId, relativePath: path };
}

/** The path of `location` below `directory`: empty when they are equal, `null` when it is outside. Case is ignored, as on shared storage. */
export function getPathWithin(directory: StorageLocation, location: StorageLocation): string | null {
  if (directory.volumeId !== location.volumeId) {
    return null;
  }
  const prefix = directory.relativePath === '' ? '' : `${directory.relativePath}/`;
  const isInside = `${location.relativePath}/`.slice(0, prefix.length).toLowerCase() === prefix.toLowerCase();
  return isInside ? location.relativePath.slice(prefix.length) : null;
}

/** The granted tree that `uri` depends on, or `null` when it is not a tree-based URI. */
export function getTreeUri(uri: string): string | null {
  return TREE_URI_PATTERN.exec(uri)?.[0] ?? null;
}

export function createDocumentUri({ volumeId, relativePath }: StorageLocation, treeUri: string | null = null): string {
  return `${treeUri ?? EXTERNAL_STORAGE_PROVIDER}/document/${encodeURIComponent(`${volumeId}:${relativePath}`)}`;
}

/** The URI of `relativePath` below a directory, or `null` when the provider's document ids are opaque. */
export function getDescendantUri(directoryUri: string, relativePath: string): string | null {
  const directory = parseStorageLocation(directoryUri);
  if (directory === null) {
    return null;
  }
  if (directoryUri.startsWith('file:')) {
    return joinPath(directoryUri, relativePath.split('/').map(encodeURIComponent).join('/'));
  }
  const location = { ...directory, relativePath: joinPath(directory.relativePath, relativePath) };
  return createDocumentUri(location, getTreeUri(directoryUri));
}

/** Like `parseStorageLocation`, and also for the files that the Downloads provider identifies by their path. */
export function findStorageLocation(uri: string): StorageLocation | null {
  const documentId = ANY_DOCUMENT_URI_PATTERN.exec(uri)?.[2] ?? '';
  return parseStorageLocation(uri) ?? parseStorageLocation(decodePath(documentId).replace(/^raw:/, 'file://'));
}

/** Equal for every URI of one entry, as far as the URIs reveal it. */
export function getEntryKey(uri: string): string {
  const location = findStorageLocation(uri);
  if (location !== null) {
    return getLocationKey(location);
  }
  const [, authority, documentId] = ANY_DOCUMENT_URI_PATTERN.exec(uri) ?? [];
  return authority === undefined ? uri : `${authority}/${documentId}`;
}

export function getLocationKey({ volumeId, relativePath }: StorageLocation): string {
  return `${volumeId}:${relativePath.toLowerCase()}`;
}

/** The path of `uri` below `directoryUri`, or `null` when it is outside or either location is unknown. */
export function getUriPathWithin(directoryUri: string, uri: string): string | null {
  const directory = parseStorageLocation(directoryUri);
  const location = parseStorageLocation(uri);
  return directory && location && getPathWithin(directory, location);
}

/** True when `uri` lies on a memory card or USB drive that is not among `mountedVolumes`. */
export function isOnUnmountedVolume(uri: string, mountedVolumes: readonly { id: string }[]): boolean {
  const volumeId = parseStorageLocation(uri)?.volumeId ?? PRIMARY_VOLUME_ID;
  return volumeId !== PRIMARY_VOLUME_ID && !mountedVolumes.some((volume) => volume.id === volumeId);
}
