import { readAndClose, sumFileSizes } from '@/domain/byte-streams';
import type { LongTaskOptions } from '@/domain/long-task';
import { readEntryChunks } from '@/domain/zip/read-entry-chunks';
import { CorruptZipError } from '@/domain/zip/zip-errors';
import type { Dependencies } from '@/ports/dependencies';

import type { ImportPreview } from './preview-import';

/** Stores each file of the archive after checking it against its hash name, then checks the zip's own checksum. */
export async function extractFiles(
  { appFiles, byteCodec, fileStreams }: Pick<Dependencies, 'appFiles' | 'byteCodec' | 'fileStreams'>,
  { uri, fileEntries }: ImportPreview,
  { signal, onProgress }: LongTaskOptions,
): Promise<void> {
  const totalCount = sumFileSizes(fileEntries);
  let completedCount = 0;
  const reader = await fileStreams.openReader(uri);
  await readAndClose(reader, async () => {
    for (const entry of fileEntries) {
      await appFiles.restoreFile(entry.reference, readEntryChunks({ source: reader, byteCodec }, entry, signal));
      if ((await appFiles.computeCrc32(entry.reference)) !== entry.crc32) {
        throw new CorruptZipError(`entryName=${entry.name} does not have crc32=${entry.crc32}`);
      }
      completedCount += entry.sizeBytes;
      onProgress?.({ completedCount, totalCount });
    }
  });
}
