import type { LongTaskOptions } from '../long-task';
import { readEntryChunks, type ZipSource } from './read-entry-chunks';
import type { ZipEntry } from './read-zip-entries';
import { CorruptZipError } from './zip-errors';

/** The whole content of `entry`, checked against its CRC-32. */
export async function readVerifiedEntry(
  zip: ZipSource,
  entry: ZipEntry,
  { signal, onProgress }: LongTaskOptions = {},
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];

  async function* collectChunks(): AsyncGenerator<Uint8Array> {
    let completedCount = 0;
    for await (const chunk of readEntryChunks(zip, entry, signal)) {
      chunks.push(chunk);
      yield chunk;
      completedCount += chunk.length;
      onProgress?.({ completedCount, totalCount: entry.sizeBytes });
    }
  }

  const crc32 = await zip.byteCodec.computeCrc32(collectChunks());
  if (crc32 !== entry.crc32) {
    throw new CorruptZipError(`entryName=${entry.name} has crc32=${crc32}, expected ${entry.crc32}`);
  }
  return chunks;
}
