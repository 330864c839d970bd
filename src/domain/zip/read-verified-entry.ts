import { sliceBytes, type ByteSource } from '../byte-streams';
import { createYieldPoint, type LongTaskOptions } from '../long-task';
import { computeCrc32 } from './crc32';
import { readEntryChunks } from './read-entry-chunks';
import type { ZipEntry } from './read-zip-entries';
import { CorruptZipError } from './zip-errors';

const SLICE_SIZE_BYTES = 16_384;

/** The whole content of `entry`, checked against its CRC-32, in slices that are quick to process. */
export async function readVerifiedEntry(
  source: ByteSource,
  entry: ZipEntry,
  { signal, onProgress }: LongTaskOptions = {},
): Promise<Uint8Array[]> {
  const yieldIfDue = createYieldPoint(signal);
  const slices: Uint8Array[] = [];
  let crc32 = 0;
  let completedCount = 0;
  for await (const chunk of readEntryChunks(source, entry, signal)) {
    for (const slice of sliceBytes(chunk, SLICE_SIZE_BYTES)) {
      crc32 = computeCrc32(slice, crc32);
      slices.push(slice);
      await yieldIfDue();
    }
    completedCount += chunk.length;
    onProgress?.({ completedCount, totalCount: entry.sizeBytes });
  }
  if (crc32 !== entry.crc32) {
    throw new CorruptZipError(`entryName=${entry.name} has crc32=${crc32}, expected ${entry.crc32}`);
  }
  return slices;
}
