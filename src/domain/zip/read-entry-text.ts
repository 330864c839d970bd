import { sliceBytes, type ByteSource } from '../byte-streams';
import { createYieldPoint, type LongTaskOptions } from '../long-task';
import { computeCrc32 } from './crc32';
import { readEntryChunks } from './read-entry-chunks';
import type { ZipEntry } from './read-zip-entries';
import { CorruptZipError } from './zip-errors';

/** On the phone, `TextDecoder` is a JavaScript polyfill. */
const DECODE_SLICE_BYTES = 16_384;

/** The UTF-8 content of `entry` without a byte order mark, verified against its checksum. */
export async function readEntryText(
  source: ByteSource,
  entry: ZipEntry,
  { signal, onProgress }: LongTaskOptions = {},
): Promise<string> {
  const yieldPoint = createYieldPoint(signal);
  const decoder = new TextDecoder();
  const parts: string[] = [];
  let crc32 = 0;
  let completedCount = 0;
  for await (const chunk of readEntryChunks(source, entry, signal)) {
    for (const slice of sliceBytes(chunk, DECODE_SLICE_BYTES)) {
      crc32 = computeCrc32(slice, crc32);
      parts.push(decoder.decode(slice, { stream: true }));
      await yieldPoint();
    }
    completedCount += chunk.length;
    onProgress?.({ completedCount, totalCount: entry.sizeBytes });
  }
  if (crc32 !== entry.crc32) {
    throw new CorruptZipError(`entryName=${entry.name} has crc32=${crc32}, expected ${entry.crc32}`);
  }
  return parts.join('') + decoder.decode();
}
