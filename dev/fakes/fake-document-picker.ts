import { guessMimeType } from '@/domain/files/mime-types';
import { createDocumentUri, parseStorageLocation, PRIMARY_VOLUME_ID } from '@/domain/files/storage-location';
import type { DocumentPicker, PickedFile } from '@/ports/document-picker';

import { INTERNAL_STORAGE_URI, type FakeFileSystem } from './fake-file-system';
import type { FakeUriGrants } from './fake-uri-grants';
import { getLastSegment } from './get-last-segment';

export type FakePickedFile = { name: string; content: Uint8Array | string; mimeType?: string };

export type FakeDocumentPicker = DocumentPicker & {
  /** Sets what the next `pickFiles` returns: new files of a cloud provider. Without it, the picker is cancelled. */
  queueFiles(files: FakePickedFile[]): void;
  /** Like `queueFiles`, for files that exist on internal storage. */
  queueStoredFiles(relativePaths: string[]): void;
  /** Sets the file URI of the directory that `pickDirectory` returns, `Documents` by default. `null` cancels it. */
  setPickedDirectory(directoryUri: string | null): void;
  getPickedDirectory(): string | null;
  cancelNextCreation(): void;
  /** What `createDocument` has returned, oldest first. */
  getCreatedUris(): string[];
};

type PickerPlatform = { fileSystem: FakeFileSystem; uriGrants: FakeUriGrants };

function getCloudUri(fileName: string): string {
  return `content://picker.example/document/${encodeURIComponent(fileName)}`;
}

export function createFakeDocumentPicker({ fileSystem, uriGrants }: PickerPlatform): FakeDocumentPicker {
  const createdUris: string[] = [];
  let queuedFiles: PickedFile[] = [];
  let pickedDirectoryUri: string | null = `${INTERNAL_STORAGE_URI}/Documents`;
  let isCreationCancelled = false;

  function describeFile(uri: string, displayName: string, mimeType: string | null): PickedFile {
    uriGrants.addTemporaryGrant(uri);
    const relativePath = parseStorageLocation(uri)?.relativePath ?? null;
    return { uri, displayName, mimeType, relativePath, sizeBytes: fileSystem.readFile(uri).bytes.length };
  }

  return {
    queueFiles(files) {
      queuedFiles = files.map(({ name, content, mimeType = null }) => {
        fileSystem.writeFile(getCloudUri(name), content);
        return describeFile(getCloudUri(name), name, mimeType);
      });
    },
    queueStoredFiles(relativePaths) {
      queuedFiles = relativePaths.map((relativePath) => {
        const uri = createDocumentUri({ volumeId: PRIMARY_VOLUME_ID, relativePath });
        return describeFile(uri, getLastSegment(relativePath), guessMimeType(relativePath));
      });
    },
    setPickedDirectory(directoryUri) {
      pickedDirectoryUri = directoryUri;
    },
    getPickedDirectory: () => pickedDirectoryUri,
    cancelNextCreation() {
      isCreationCancelled = true;
    },
    getCreatedUris: () => [...createdUris],
    pickFiles: async () => queuedFiles.splice(0),
    async pickDirectory() {
      const pickedDirectory = parseStorageLocation(pickedDirectoryUri ?? '');
      if (pickedDirectory === null) {
        return null;
      }
      const uri = createDocumentUri(pickedDirectory).replace('/document/', '/tree/');
      await uriGrants.persistGrant(uri);
      return { uri, displayName: getLastSegment(pickedDirectory.relativePath) || pickedDirectory.volumeId };
    },
    async createDocument({ fileName }) {
      if (isCreationCancelled) {
        isCreationCancelled = false;
        return null;
      }
      const uri = getCloudUri(fileName);
      fileSystem.writeFile(uri, '');
      uriGrants.addTemporaryGrant(uri);
      createdUris.push(uri);
      return uri;
    },
  };
}
