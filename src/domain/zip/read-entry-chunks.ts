import { Inflate } from 'fflate';

import { readChunks, sliceBytes, type ByteSource } from '../byte-streams';
import { createYieldPoint } from '../long-task';
import type { ZipEntry } from './read-zip-entries';
import { DEFLATED_METHOD, LOCAL_HEADER_SIGNATURE, readZipRecord, STORED_METHOD } from './read-zip-record';
import { CorruptZipError, EncryptedZipError, UnsupportedCompressionError } from './zip-errors';

const LOCAL_HEADER = { signature: LOCAL_HEADER_SIGNATURE, sizeBytes: 30 };
/** Inflating this much JSON takes a few milliseconds without a JIT. */
const INFLATE_SLICE_BYTES = 8_192;

async function* inflateChunks(chunks: AsyncIterable<Uint8Array>, entryName: string): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => output.push(bytes));

  function inflateSlice(slice: Uint8Array, isFinal: boolean): Uint8Array[] {
    try {
      inflate.push(slice, isFinal);
    } catch (error) {
      throw new CorruptZipError(`entryName=${entryName} does not inflate: ${String(error)}`);
    }
    return output.splice(0);
  }

  for await (const chunk of chunks) {
    for (const slice of sliceBytes(chunk, INFLATE_SLICE_BYTES)) {
      yield* inflateSlice(slice, false);
    }
  }
  yield* inflateSlice(new Uint8Array(), true);
}

async function openEntry(source: ByteSource, entry: ZipEntry): Promise<AsyncIterable<Uint8Array>> {
  if (entry.isEncrypted) {
    throw new EncryptedZipError(entry.name);
  }
  if (entry.compressionMethod !== STORED_METHOD && entry.compressionMethod !== DEFLATED_METHOD) {
    throw new UnsupportedCompressionError(entry.name, entry.compressionMethod);
  }
  const header = await readZipRecord(source, { ...LOCAL_HEADER, offset: entry.localHeaderOffset });
  const start =
    entry.localHeaderOffset + LOCAL_HEADER.sizeBytes + header.getUint16(26, true) + header.getUint16(28, true);
  const chunks = readChunks(source, start, Math.min(source.sizeBytes, start + entry.compressedSizeBytes));
  return entry.compressionMethod === STORED_METHOD ? chunks : inflateChunks(chunks, entry.name);
}

/** The content of `entry`, which must have exactly its declared size. The caller verifies the checksum. */
export async function* readEntryChunks(
  source: ByteSource,
  entry: ZipEntry,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const yieldIfDue = createYieldPoint(signal);
  let sizeBytes = 0;
  for await (const chunk of await openEntry(source, entry)) {
    sizeBytes += chunk.length;
    if (sizeBytes > entry.sizeBytes) {
      break;
    }
    yield chunk;
    await yieldIfDue();
  }
  if (sizeBytes !== entry.sizeBytes) {
    throw new CorruptZipError(`entryName=${entry.name} does not have its declared sizeBytes=${entry.sizeBytes}`);
  }
}
