import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import { sliceBytes, type ByteChunks } from '../byte-streams';
import { createYieldPoint } from '../long-task';

/** Deflating this much takes a few milliseconds without a JIT. */
const DEFLATE_SLICE_BYTES = 16_384;
/** On JSON, level 6 takes far longer for a slightly smaller result. */
const DEFLATE_LEVEL = 1;

export type ZipInput = { name: string; chunks: ByteChunks } & (
  | { method: 'deflate' }
  /** The caller supplies the checksum, because native code computes it many times faster. */
  | { method: 'store'; crc32: number; sizeBytes: number }
);

type PushChunk = (chunk: Uint8Array, isFinal: boolean) => void;

function addEntry(zip: Zip, input: ZipInput): PushChunk {
  if (input.method === 'deflate') {
    const file = new ZipDeflate(input.name, { level: DEFLATE_LEVEL });
    zip.add(file);
    return (chunk, isFinal) => file.push(chunk, isFinal);
  }
  const file: ZipInputFile = { filename: input.name, compression: 0, crc: input.crc32, size: input.sizeBytes };
  zip.add(file);
  return (chunk, isFinal) => file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
}

/** The bytes of a zip archive. It holds one chunk of one input at a time. */
export async function* generateZipChunks(
  inputs: AsyncIterable<ZipInput> | Iterable<ZipInput>,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const yieldPoint = createYieldPoint(signal);
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    output.push(bytes);
  });
  for await (const input of inputs) {
    const pushChunk = addEntry(zip, input);
    for await (const chunk of input.chunks) {
      for (const slice of input.method === 'deflate' ? sliceBytes(chunk, DEFLATE_SLICE_BYTES) : [chunk]) {
        pushChunk(slice, false);
        yield* output.splice(0);
        await yieldPoint();
      }
    }
    pushChunk(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
