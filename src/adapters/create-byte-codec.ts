import { sliceBytes, type ByteChunks } from '@/domain/byte-streams';
import type { ByteCodec } from '@/domain/zip/byte-codec';
import { CorruptZipError } from '@/domain/zip/zip-errors';

import type { NativeByteCodec } from '../../modules/byte-codec/native-byte-codec';

/** The fastest level still shrinks layout.json to about a quarter. */
const DEFLATE_LEVEL = 1;
/** Deflate data expands up to 1,032 times, so this bounds the output of one call at 17 MB. */
const INFLATE_SLICE_BYTES = 16_384;

export function createByteCodec(nativeCodec: NativeByteCodec): ByteCodec {
  async function* deflateChunks(chunks: ByteChunks): AsyncGenerator<Uint8Array> {
    const handle = await nativeCodec.openDeflater(DEFLATE_LEVEL);
    try {
      for await (const chunk of chunks) {
        yield await nativeCodec.convertBytes(handle, chunk, false);
      }
      yield await nativeCodec.convertBytes(handle, new Uint8Array(), true);
    } finally {
      await nativeCodec.closeHandle(handle);
    }
  }

  async function inflateSlice(handle: number, slice: Uint8Array, isLast: boolean): Promise<Uint8Array> {
    try {
      return await nativeCodec.convertBytes(handle, slice, isLast);
    } catch (error) {
      throw new CorruptZipError(`an entry does not inflate: ${String(error)}`);
    }
  }

  async function* inflateChunks(chunks: ByteChunks): AsyncGenerator<Uint8Array> {
    const handle = await nativeCodec.openInflater();
    try {
      for await (const chunk of chunks) {
        for (const slice of sliceBytes(chunk, INFLATE_SLICE_BYTES)) {
          yield await inflateSlice(handle, slice, false);
        }
      }
      yield await inflateSlice(handle, new Uint8Array(), true);
    } finally {
      await nativeCodec.closeHandle(handle);
    }
  }

  async function computeCrc32(chunks: ByteChunks): Promise<number> {
    const handle = await nativeCodec.openChecksum();
    try {
      let crc32 = 0;
      for await (const chunk of chunks) {
        crc32 = await nativeCodec.updateChecksum(handle, chunk);
      }
      return crc32;
    } finally {
      await nativeCodec.closeHandle(handle);
    }
  }

  return { deflateChunks, inflateChunks, computeCrc32 };
}
