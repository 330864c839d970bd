import type { ByteChunks } from '../byte-streams';

/** Raw deflate and CRC-32 in native code. Without a JIT, JavaScript handles about 2 MB a second. */
export interface ByteCodec {
  deflateChunks(chunks: ByteChunks): AsyncIterable<Uint8Array>;
  /** Rejects with `CorruptZipError` when `chunks` is not a complete deflate stream. */
  inflateChunks(chunks: ByteChunks): AsyncIterable<Uint8Array>;
  computeCrc32(chunks: ByteChunks): Promise<number>;
}
