import { readAndClose, readChunks, writeChunks, type ByteChunks } from '@/domain/byte-streams';
import { createTaskQueue } from '@/domain/create-task-queue';
import { createAppFileReference, getAppFileName, parseAppFileName } from '@/domain/targets/app-file-reference';
import { AppFileHashError, type AppFiles, type StoredAppFile } from '@/ports/app-files';

import { createFileStreams } from './create-file-streams';
import { translateFileErrors } from './translate-file-errors';
import type { FileIo } from '../../../modules/file-io/file-io';

export function createAppFiles(fileIo: FileIo): AppFiles {
  const fileStreams = createFileStreams(fileIo);
  const directoryUri = `${fileIo.filesDirectoryUri}/app-files`;
  const getFileUri = (fileName: string): string => `${directoryUri}/${fileName}`;
  const getUri = (reference: string): string => getFileUri(getAppFileName(reference));
  // Without it, cleanup could list an old file and delete it just after the same content was stored again.
  const runExclusively = createTaskQueue();
  let partialFileCount = 0;

  /** The content gets its final name in one rename, so a crash never leaves an incomplete app file. */
  async function storeChunks(chunks: ByteChunks, getReference: (md5: string) => string): Promise<StoredAppFile> {
    const partialUri = getFileUri(`${++partialFileCount}.partial`);
    try {
      await writeChunks(await fileStreams.openWriter(partialUri), chunks);
      const { md5, sizeBytes } = await fileIo.computeChecksums(partialUri);
      const reference = getReference(md5);
      await runExclusively(() => translateFileErrors(partialUri, fileIo.moveFile(partialUri, getUri(reference))));
      return { reference, sizeBytes };
    } catch (error) {
      await fileStreams.deleteFile(partialUri);
      throw error;
    }
  }

  const storeNewFile: AppFiles['writeChunks'] = (chunks, extension) =>
    storeChunks(chunks, (md5) => createAppFileReference(md5, extension));

  return {
    getUri,
    hasFile: (reference) => fileIo.hasFile(getUri(reference)),
    openReader: (reference) => fileStreams.openReader(getUri(reference)),
    deleteFile: (reference) => fileStreams.deleteFile(getUri(reference)),
    getFreeBytes: () => fileIo.getFreeBytes(),
    writeChunks: storeNewFile,
    writeBytes: (bytes, extension) => storeNewFile([bytes], extension),
    async importFile(sourceUri, extension) {
      const reader = await fileStreams.openReader(sourceUri);
      return readAndClose(reader, () => storeNewFile(readChunks(reader), extension));
    },
    async restoreFile(reference, chunks) {
      await storeChunks(chunks, (md5) => {
        if (!getAppFileName(reference).startsWith(md5)) {
          throw new AppFileHashError(reference, md5);
        }
        return reference;
      });
    },
    async computeCrc32(reference) {
      const { crc32 } = await translateFileErrors(reference, fileIo.computeChecksums(getUri(reference)));
      return crc32;
    },
    async listFiles() {
      const files = await fileIo.listFiles(directoryUri);
      return files.flatMap(({ name, sizeBytes }) => {
        const reference = parseAppFileName(name);
        return reference === null ? [] : [{ reference, sizeBytes }];
      });
    },
    deleteUnusedFiles: ({ usedReferences, storedBefore }) =>
      runExclusively(async () => {
        for (const { name, modifiedAt } of await fileIo.listFiles(directoryUri)) {
          const reference = parseAppFileName(name);
          if (modifiedAt < storedBefore && (reference === null || !usedReferences.has(reference))) {
            await fileStreams.deleteFile(getFileUri(name));
          }
        }
      }),
  };
}
