import { FileNotFoundError } from '@/domain/errors';
import type { FileStreams } from '@/ports/file-streams';

import { translateFileErrors } from './translate-file-errors';
import type { FileIo } from '../../../modules/file-io/file-io';

export function createFileStreams(fileIo: FileIo): FileStreams {
  return {
    async openReader(uri) {
      const { handle, sizeBytes } = await translateFileErrors(uri, fileIo.openReader(uri));
      return {
        sizeBytes,
        readBytes(offset, length) {
          // Kotlin allocates the requested length before it reads.
          const availableLength = Math.max(0, Math.min(length, sizeBytes - offset));
          return translateFileErrors(uri, fileIo.readBytes(handle, offset, availableLength));
        },
        close: () => fileIo.closeFile(handle),
      };
    },
    async openWriter(uri) {
      const handle = await translateFileErrors(uri, fileIo.openWriter(uri));
      return {
        writeBytes: (bytes) => translateFileErrors(uri, fileIo.writeBytes(handle, bytes)),
        close: () => translateFileErrors(uri, fileIo.closeFile(handle)),
      };
    },
    async deleteFile(uri) {
      try {
        await translateFileErrors(uri, fileIo.deleteFile(uri));
      } catch (error) {
        if (!(error instanceof FileNotFoundError)) {
          throw error;
        }
      }
    },
  };
}
