import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FileNotFoundError } from '@/domain/errors';
import type { StorageVolume } from '@/domain/files/file-entry';
import { FileAccessError, FileExistsError } from '@/domain/files/file-errors';
import {
  createDocumentUri,
  getTreeUri,
  parseStorageLocation,
  PRIMARY_VOLUME_ID,
} from '@/domain/files/storage-location';
import { throwIfCancelled } from '@/domain/long-task';
import type { DeviceStorage } from '@/ports/device-storage';

import { changePath, describeEntry, getChildUri, listChildren } from './fake-directory-tree';
import {
  getCanonicalUri,
  getParentUri,
  INTERNAL_STORAGE_URI,
  MEMORY_CARD_ID,
  MEMORY_CARD_URI,
} from './fake-file-system';
import type { FakePlatform } from './fake-platform';
import type { FakeUriGrants } from './fake-uri-grants';

const COPY_CHUNK_BYTES = 256_000;

const MEMORY_CARD: StorageVolume = {
  id: MEMORY_CARD_ID,
  name: 'SD card',
  uri: MEMORY_CARD_URI,
  freeBytes: 41_300_000_000,
  totalBytes: 64_000_000_000,
};

/** With `notRequested`, the user accepts the prompt of Android 8 to 10. */
export type FakeStoragePermission = 'granted' | 'denied' | 'notRequested';

type ChunkListener = (destinationUri: string) => Promise<void> | void;

type FakeDeviceStorageState = { permission: FakeStoragePermission; protectedUris: string[] };

export type FakeDeviceStorage = DeviceStorage & {
  store: StoreApi<FakeDeviceStorageState>;
  setPermission(permission: FakeStoragePermission): void;
  /** Makes a file or directory visible but neither readable nor writable, like `Android/data`. */
  protectEntry(uri: string): void;
  /** `listener` runs after each copied chunk, to delay a copy or to inject a fault into it. */
  setChunkListener(listener: ChunkListener | null): void;
  hasChunkListener(): boolean;
};

export function createFakeDeviceStorage({
  activityLog,
  fileSystem,
  uriGrants,
}: FakePlatform & { uriGrants: FakeUriGrants }): FakeDeviceStorage {
  const store = createStore<FakeDeviceStorageState>(() => ({ permission: 'granted', protectedUris: [] }));
  let chunkListener: ChunkListener | null = null;

  const hasPermission = (): boolean => store.getState().permission === 'granted';
  const hasEntry = (uri: string): boolean => fileSystem.hasFile(uri) || fileSystem.hasDirectory(uri);
  const hasAccess = (uri: string): boolean =>
    uri.startsWith('content:') ? uriGrants.hasAccess(uri) : hasPermission() || parseStorageLocation(uri) === null;

  function assertUsable(uri: string): void {
    if (!hasAccess(uri) || store.getState().protectedUris.includes(getCanonicalUri(uri))) {
      throw new FileAccessError(uri);
    }
    if (!hasEntry(uri)) {
      throw new FileNotFoundError(uri);
    }
  }

  function getUnusedUri(directoryUri: string, name: string): string {
    assertUsable(directoryUri);
    if (listChildren(fileSystem, directoryUri).some((entry) => entry.name.toLowerCase() === name.toLowerCase())) {
      throw new FileExistsError(directoryUri);
    }
    return getChildUri(directoryUri, name);
  }

  function getDirectoryUri(uri: string): string {
    const parentUri = getParentUri(getCanonicalUri(uri));
    const parentLocation = parseStorageLocation(parentUri);
    return uri.startsWith('content:') && parentLocation
      ? createDocumentUri(parentLocation, getTreeUri(uri))
      : parentUri;
  }

  return {
    store,
    setPermission: (permission) => store.setState({ permission }),
    protectEntry: (uri) => store.setState(({ protectedUris }) => ({ protectedUris: [...protectedUris, uri] })),
    setChunkListener(listener) {
      chunkListener = listener;
    },
    hasChunkListener: () => chunkListener !== null,
    hasPermission: async () => hasPermission(),
    async requestPermission() {
      if (store.getState().permission === 'notRequested') {
        activityLog.addEntry('Showed the storage permission prompt');
        store.setState({ permission: 'granted' });
      }
    },
    openPermissionSettings: async () => activityLog.addEntry('Opened the all-files access settings'),
    async listVolumes() {
      const { freeBytes, isCardInserted } = fileSystem.store.getState();
      const primaryVolume = {
        id: PRIMARY_VOLUME_ID,
        name: 'Internal storage',
        uri: INTERNAL_STORAGE_URI,
        freeBytes,
        totalBytes: 128_000_000_000,
      };
      return isCardInserted ? [primaryVolume, MEMORY_CARD] : [primaryVolume];
    },
    subscribeToVolumeChanges: (listener) =>
      fileSystem.store.subscribe((state, previousState) => {
        if (state.isCardInserted !== previousState.isCardInserted) {
          listener();
        }
      }),
    async listDirectory(directoryUri) {
      assertUsable(directoryUri);
      return listChildren(fileSystem, directoryUri);
    },
    getEntry: async (uri) => (hasAccess(uri) && hasEntry(uri) ? describeEntry(fileSystem, uri) : null),
    async createDirectory(directoryUri, name) {
      const uri = getUnusedUri(directoryUri, name);
      fileSystem.createDirectory(uri);
      return describeEntry(fileSystem, uri);
    },
    async createFile(directoryUri, name) {
      const uri = getUnusedUri(directoryUri, name);
      fileSystem.writeFile(uri, '');
      return describeEntry(fileSystem, uri);
    },
    async copyContent(sourceUri, destinationUri, { signal, onProgress } = {}) {
      assertUsable(sourceUri);
      assertUsable(destinationUri);
      const sizeBytes = fileSystem.readFile(sourceUri).bytes.length;
      for (let copiedBytes = 0; copiedBytes < sizeBytes;) {
        throwIfCancelled(signal);
        copiedBytes = Math.min(copiedBytes + COPY_CHUNK_BYTES, sizeBytes);
        const { bytes, modifiedAt } = fileSystem.readFile(sourceUri);
        fileSystem.writeFile(destinationUri, bytes.slice(0, copiedBytes), modifiedAt);
        onProgress?.(copiedBytes);
        await chunkListener?.(destinationUri);
      }
    },
    async computeChecksum(uri) {
      assertUsable(uri);
      return bytesToHex(md5(fileSystem.readFile(uri).bytes));
    },
    async renameEntry(uri, name) {
      assertUsable(uri);
      const newUri = getUnusedUri(getDirectoryUri(uri), name);
      changePath(fileSystem, uri, newUri);
      return describeEntry(fileSystem, newUri);
    },
    async moveEntry(uri, directoryUri, name) {
      const isSameVolume = parseStorageLocation(uri)?.volumeId === parseStorageLocation(directoryUri)?.volumeId;
      if (!isSameVolume || !uri.startsWith('file:') || !directoryUri.startsWith('file:')) {
        return null;
      }
      assertUsable(uri);
      const newUri = getUnusedUri(directoryUri, name);
      changePath(fileSystem, uri, newUri);
      return describeEntry(fileSystem, newUri);
    },
    async deleteEntry(uri) {
      assertUsable(uri);
      if (fileSystem.hasFile(uri)) {
        fileSystem.deleteFile(uri);
      } else if (listChildren(fileSystem, uri).length === 0) {
        fileSystem.deleteDirectory(uri);
      } else {
        throw new FileAccessError(uri);
      }
    },
    getThumbnailUri: ({ uri, mimeType }) => (mimeType?.startsWith('image/') ? uri : null),
  };
}
