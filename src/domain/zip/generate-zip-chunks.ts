import { Zip, type ZipInputFile } from 'fflate';

import type { ByteChunks } from '../byte-streams';
import { createYieldPoint } from '../long-task';
import type { ByteCodec } from './byte-codec';
import { DEFLATED_METHOD, STORED_METHOD } from './read-zip-record';

/** `crc32`, `sizeBytes` and `chunks` describe the content before compression. */
export type ZipInput = {
  name: string;
  method: 'deflate' | 'store';
  crc32: number;
  sizeBytes: number;
  chunks: ByteChunks;
};

/** The bytes of a zip archive. It holds one chunk of one input at a time. */
export async function* generateZipChunks(
  byteCodec: ByteCodec,
  inputs: AsyncIterable<ZipInput> | Iterable<ZipInput>,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const yieldIfDue = createYieldPoint(signal);
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });
  for await (const { name, method, crc32, sizeBytes, chunks } of inputs) {
    const compression = method === 'deflate' ? DEFLATED_METHOD : STORED_METHOD;
    const file: ZipInputFile = { filename: name, compression, crc: crc32, size: sizeBytes };
    zip.add(file);
    for await (const chunk of method === 'deflate' ? byteCodec.deflateChunks(chunks) : chunks) {
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      yield* output.splice(0);
      await yieldIfDue();
    }
    file.ondata?.(null, new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
