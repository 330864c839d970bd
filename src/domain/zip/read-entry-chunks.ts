import { readChunks, type ByteSource } from '../byte-streams';
import { createYieldPoint } from '../long-task';
import type { ByteCodec } from './byte-codec';
import type { ZipEntry } from './read-zip-entries';
import { DEFLATED_METHOD, LOCAL_HEADER_SIGNATURE, readZipRecord, STORED_METHOD } from './read-zip-record';
import { CorruptZipError, EncryptedZipError, UnsupportedCompressionError } from './zip-errors';

const LOCAL_HEADER = { signature: LOCAL_HEADER_SIGNATURE, sizeBytes: 30 };

export type ZipSource = { source: ByteSource; byteCodec: ByteCodec };

async function openEntry({ source, byteCodec }: ZipSource, entry: ZipEntry): Promise<AsyncIterable<Uint8Array>> {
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
  return entry.compressionMethod === STORED_METHOD ? chunks : byteCodec.inflateChunks(chunks);
}

/** The content of `entry`, which must have exactly its declared size. The caller verifies the checksum. */
export async function* readEntryChunks(
  zip: ZipSource,
  entry: ZipEntry,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const yieldIfDue = createYieldPoint(signal);
  let sizeBytes = 0;
  for await (const chunk of await openEntry(zip, entry)) {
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
