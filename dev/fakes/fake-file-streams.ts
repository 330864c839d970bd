import { concatBytes } from '@noble/hashes/utils.js';

import type { FileStreams } from '@/ports/file-streams';

import type { FakeFileSystem } from './fake-file-system';

export function createFakeFileStreams({ fileSystem }: { fileSystem: FakeFileSystem }): FileStreams {
  return {
    async openReader(uri) {
      const { bytes } = fileSystem.readFile(uri);
      return {
        sizeBytes: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => undefined,
      };
    },
    async openWriter(uri) {
      fileSystem.writeFile(uri, new Uint8Array());
      return {
        writeBytes: async (bytes) => fileSystem.writeFile(uri, concatBytes(fileSystem.readFile(uri).bytes, bytes)),
        close: async () => undefined,
      };
    },
    deleteFile: async (uri) => fileSystem.deleteFile(uri),
  };
}
