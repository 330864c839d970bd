import { Deflate, Inflate, type DeflateOptions } from 'fflate';

import { joinChunks } from '@/domain/byte-streams';

import { computeCrc32 } from './crc32';
import type { NativeByteCodec } from '../../modules/byte-codec/native-byte-codec';

/** The Kotlin module in JavaScript. */
export function createFakeNativeByteCodec(): NativeByteCodec {
  const converters = new Map<number, Deflate | Inflate>();
  const checksums = new Map<number, number>();
  let lastHandle = 0;

  function registerHandle<Value>(valuesByHandle: Map<number, Value>, value: Value): number {
    valuesByHandle.set(++lastHandle, value);
    return lastHandle;
  }

  return {
    openDeflater: async (level) => registerHandle(converters, new Deflate({ level } as DeflateOptions)),
    openInflater: async () => registerHandle(converters, new Inflate()),
    async convertBytes(handle, bytes, isLast) {
      const converter = converters.get(handle);
      if (converter === undefined) {
        throw new Error(`handle=${handle} is not open`);
      }
      const output: Uint8Array[] = [];
      converter.ondata = (chunk) => output.push(chunk);
      converter.push(bytes, isLast);
      return joinChunks(output);
    },
    openChecksum: async () => registerHandle(checksums, 0),
    async updateChecksum(handle, bytes) {
      const crc32 = computeCrc32(bytes, checksums.get(handle));
      checksums.set(handle, crc32);
      return crc32;
    },
    async closeHandle(handle) {
      converters.delete(handle);
      checksums.delete(handle);
    },
  };
}
