import { createStore, type StoreApi } from 'zustand/vanilla';

import { FileNotFoundError, StorageFullError } from '@/domain/errors';
import { getDescendantUri, parseStorageLocation, PRIMARY_VOLUME_ID } from '@/domain/files/storage-location';

export const INTERNAL_STORAGE_URI = 'file:///storage/emulated/0';
export const MEMORY_CARD_ID = '1A2B-3C4D';
export const MEMORY_CARD_URI = `file:///storage/${MEMORY_CARD_ID}`;

export type FakeFile = { bytes: Uint8Array; modifiedAt: number };

type FakeFileSystemState = {
  filesByUri: Map<string, FakeFile>;
  /** The modification time of each directory on shared storage. */
  directoriesByUri: Map<string, number>;
  freeBytes: number;
  isCardInserted: boolean;
};

/** The bytes behind every URI of the fake phone. All file fakes share one. It checks no permission or grant. */
export type FakeFileSystem = {
  store: StoreApi<FakeFileSystemState>;
  /** Files only, those of an ejected card included. */
  listUris(): string[];
  hasFile(uri: string): boolean;
  hasDirectory(uri: string): boolean;
  readFile(uri: string): FakeFile;
  /** Creates the missing parent directories on shared storage. */
  writeFile(uri: string, content: Uint8Array | string, modifiedAt?: number): void;
  deleteFile(uri: string): void;
  createDirectory(uri: string, modifiedAt?: number): void;
  deleteDirectory(uri: string): void;
  setFreeBytes(freeBytes: number): void;
  setCardInserted(isCardInserted: boolean): void;
};

/** Every URI of one file on shared storage maps to the same file URI. Other URIs map to themselves. */
export function getCanonicalUri(uri: string): string {
  const location = parseStorageLocation(uri);
  if (location === null) {
    return uri;
  }
  const { volumeId, relativePath } = location;
  const rootUri = volumeId === PRIMARY_VOLUME_ID ? INTERNAL_STORAGE_URI : `file:///storage/${volumeId}`;
  return getDescendantUri(rootUri, relativePath) ?? uri;
}

export function getParentUri(canonicalUri: string): string {
  return canonicalUri.slice(0, canonicalUri.lastIndexOf('/'));
}

export function createFakeFileSystem(): FakeFileSystem {
  const initialDirectoryUris = [INTERNAL_STORAGE_URI, `${INTERNAL_STORAGE_URI}/Documents`, MEMORY_CARD_URI];
  // The maps are mutated in place: copying them on each write would make a 10,000-file directory quadratic.
  const store = createStore<FakeFileSystemState>(() => ({
    filesByUri: new Map(),
    directoriesByUri: new Map(initialDirectoryUris.map((uri) => [uri, Date.UTC(2027, 0, 1)])),
    freeBytes: 64_000_000_000,
    isCardInserted: true,
  }));
  const getFiles = (): Map<string, FakeFile> => store.getState().filesByUri;
  const getDirectories = (): Map<string, number> => store.getState().directoriesByUri;
  const isMounted = (uri: string): boolean => store.getState().isCardInserted || !uri.includes(MEMORY_CARD_ID);
  const findFile = (uri: string): FakeFile | undefined =>
    isMounted(uri) ? getFiles().get(getCanonicalUri(uri)) : undefined;
  const getFreeBytesWithout = (uri: string): number => store.getState().freeBytes + (findFile(uri)?.bytes.length ?? 0);

  function assertMounted(uri: string): void {
    if (!isMounted(uri)) {
      throw new FileNotFoundError(uri);
    }
  }

  function addDirectories(canonicalUri: string, modifiedAt: number): void {
    for (let uri = canonicalUri; !getDirectories().has(uri) && parseStorageLocation(uri); uri = getParentUri(uri)) {
      getDirectories().set(uri, modifiedAt);
    }
  }

  return {
    store,
    listUris: () => [...getFiles().keys()],
    hasFile: (uri) => findFile(uri) !== undefined,
    hasDirectory: (uri) => isMounted(uri) && getDirectories().has(getCanonicalUri(uri)),
    readFile(uri) {
      const file = findFile(uri);
      if (file === undefined) {
        throw new FileNotFoundError(uri);
      }
      return file;
    },
    writeFile(uri, content, modifiedAt = Date.now()) {
      assertMounted(uri);
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      const freeBytes = getFreeBytesWithout(uri) - bytes.length;
      if (freeBytes < 0) {
        throw new StorageFullError(uri);
      }
      const canonicalUri = getCanonicalUri(uri);
      getFiles().set(canonicalUri, { bytes, modifiedAt });
      addDirectories(getParentUri(canonicalUri), modifiedAt);
      store.setState({ freeBytes });
    },
    deleteFile(uri) {
      assertMounted(uri);
      const freeBytes = getFreeBytesWithout(uri);
      getFiles().delete(getCanonicalUri(uri));
      store.setState({ freeBytes });
    },
    createDirectory(uri, modifiedAt = Date.now()) {
      assertMounted(uri);
      addDirectories(getCanonicalUri(uri), modifiedAt);
      store.setState({});
    },
    deleteDirectory(uri) {
      getDirectories().delete(getCanonicalUri(uri));
      store.setState({});
    },
    setFreeBytes: (freeBytes) => store.setState({ freeBytes }),
    setCardInserted: (isCardInserted) => store.setState({ isCardInserted }),
  };
}
