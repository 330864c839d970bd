import { createStore, type StoreApi } from 'zustand/vanilla';

import { FileNotFoundError, StorageFullError } from '@/domain/errors';

export type FakeFile = { bytes: Uint8Array; modifiedAt: number };

type FakeFileSystemState = { filesByUri: Map<string, FakeFile>; freeBytes: number };

/** The bytes behind every URI of the fake phone. All file fakes share one. */
export type FakeFileSystem = {
  store: StoreApi<FakeFileSystemState>;
  listUris(): string[];
  hasFile(uri: string): boolean;
  readFile(uri: string): FakeFile;
  writeFile(uri: string, content: Uint8Array | string, modifiedAt?: number): void;
  deleteFile(uri: string): void;
  setFreeBytes(freeBytes: number): void;
};

export function createFakeFileSystem(): FakeFileSystem {
  // The map is mutated in place: copying it on each write would make a 10,000-file directory quadratic.
  const store = createStore<FakeFileSystemState>(() => ({ filesByUri: new Map(), freeBytes: 64_000_000_000 }));
  const getFiles = (): Map<string, FakeFile> => store.getState().filesByUri;
  const getFreeBytesWithout = (uri: string): number =>
    store.getState().freeBytes + (getFiles().get(uri)?.bytes.length ?? 0);

  return {
    store,
    listUris: () => [...getFiles().keys()],
    hasFile: (uri) => getFiles().has(uri),
    readFile(uri) {
      const file = getFiles().get(uri);
      if (file === undefined) {
        throw new FileNotFoundError(uri);
      }
      return file;
    },
    writeFile(uri, content, modifiedAt = Date.now()) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      const freeBytes = getFreeBytesWithout(uri) - bytes.length;
      if (freeBytes < 0) {
        throw new StorageFullError(uri);
      }
      getFiles().set(uri, { bytes, modifiedAt });
      store.setState({ freeBytes });
    },
    deleteFile(uri) {
      const freeBytes = getFreeBytesWithout(uri);
      getFiles().delete(uri);
      store.setState({ freeBytes });
    },
    setFreeBytes: (freeBytes) => store.setState({ freeBytes }),
  };
}
