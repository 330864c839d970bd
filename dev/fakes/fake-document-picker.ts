import type { DocumentPicker, PickedFile } from '@/ports/document-picker';

import type { FakeFileSystem } from './fake-file-system';

export type FakePickedFile = { name: string; content: Uint8Array | string; mimeType?: string };

export type FakeDocumentPicker = DocumentPicker & {
  /** Sets what the next `pickFiles` returns. Without it, the picker is cancelled. */
  queueFiles(files: FakePickedFile[]): void;
};

export function createFakeDocumentPicker({ fileSystem }: { fileSystem: FakeFileSystem }): FakeDocumentPicker {
  const getUri = (fileName: string): string => `content://picker.example/document/${encodeURIComponent(fileName)}`;
  let queuedFiles: PickedFile[] = [];
  return {
    queueFiles(files) {
      queuedFiles = files.map(({ name, content, mimeType = null }) => {
        const uri = getUri(name);
        fileSystem.writeFile(uri, content);
        return {
          uri,
          displayName: name,
          mimeType,
          relativePath: null,
          sizeBytes: fileSystem.readFile(uri).bytes.length,
        };
      });
    },
    pickFiles: async () => queuedFiles.splice(0),
    pickDirectory: async () => ({ uri: 'content://picker.example/tree/Documents', displayName: 'Documents' }),
    async createDocument({ fileName }) {
      fileSystem.writeFile(getUri(fileName), '');
      return getUri(fileName);
    },
  };
}
