const CHUNK_SIZE_BYTES = 262_144;

export type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface ByteSource {
  sizeBytes: number;
  /** Resolves to fewer than `length` bytes only at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FileReader extends ByteSource {
  close(): Promise<void>;
}

export interface ByteSink {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The bytes of `source` from `start` up to `end`. */
export async function* readChunks(source: ByteSource, start = 0, end = source.sizeBytes): AsyncGenerator<Uint8Array> {
  for (let offset = start; offset < end; offset += CHUNK_SIZE_BYTES) {
    yield await source.readBytes(offset, Math.min(CHUNK_SIZE_BYTES, end - offset));
  }
}

/** Resolves to the result of `read`, and closes `reader`, also after a failure. */
export async function readAndClose<Result>(reader: FileReader, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } finally {
    await reader.close();
  }
}

/** Writes `chunks` and closes `sink`, also after a failure. Resolves to the number of bytes written. */
export async function writeChunks(sink: ByteSink, chunks: ByteChunks): Promise<number> {
  let sizeBytes = 0;
  try {
    for await (const chunk of chunks) {
      await sink.writeBytes(chunk);
      sizeBytes += chunk.length;
    }
  } finally {
    await sink.close();
  }
  return sizeBytes;
}

/** Views of `bytes`, each at most `sliceSizeBytes` long. */
export function* sliceBytes(bytes: Uint8Array, sliceSizeBytes: number): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += sliceSizeBytes) {
    yield bytes.subarray(offset, offset + sliceSizeBytes);
  }
}

export function sumFileSizes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export function sumChunkLengths(chunks: readonly Uint8Array[]): number {
  return chunks.reduce((sum, chunk) => sum + chunk.length, 0);
}

export function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumChunkLengths(chunks));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
