import { Deflate, Zip, type ZipInputFile } from 'fflate';

import { sliceBytes, type ByteChunks } from '../byte-streams';
import { createYieldPoint } from '../long-task';
import { computeCrc32 } from './crc32';
import { DEFLATED_METHOD, STORED_METHOD } from './read-zip-record';

/** Deflating this much takes a few milliseconds without a JIT. */
const DEFLATE_SLICE_BYTES = 16_384;
/** The fastest level still shrinks layout.json to about a quarter. */
const DEFLATE_LEVEL = 1;

export type ZipInput = { name: string; chunks: ByteChunks } & (
  | { method: 'deflate' }
  /** The caller supplies the checksum, because native code computes it many times faster. */
  | { method: 'store'; crc32: number; sizeBytes: number }
);

type PushChunk = (chunk: Uint8Array, isFinal: boolean) => void;

function addEntry(zip: Zip, file: ZipInputFile): PushChunk {
  zip.add(file);
  return (chunk, isFinal) => file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, isFinal);
}

/** fflate's `ZipDeflate` cannot flush, and without a flush its first 96 kB are deflated in one long task. */
function addDeflatedEntry(zip: Zip, filename: string): PushChunk {
  const file: ZipInputFile = { filename, compression: DEFLATED_METHOD, crc: 0, size: 0 };
  const deflate = new Deflate({ level: DEFLATE_LEVEL }, addEntry(zip, file));
  return (chunk, isFinal) => {
    const isFirst = file.size === 0;
    file.crc = computeCrc32(chunk, file.crc);
    file.size += chunk.length;
    deflate.push(chunk, isFinal);
    if (isFirst && !isFinal) {
      deflate.flush();
    }
  };
}

/** The bytes of a zip archive. It holds one chunk of one input at a time. */
export async function* generateZipChunks(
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
  for await (const input of inputs) {
    const pushChunk =
      input.method === 'deflate'
        ? addDeflatedEntry(zip, input.name)
        : addEntry(zip, { filename: input.name, compression: STORED_METHOD, crc: input.crc32, size: input.sizeBytes });
    for await (const chunk of input.chunks) {
      for (const slice of input.method === 'deflate' ? sliceBytes(chunk, DEFLATE_SLICE_BYTES) : [chunk]) {
        pushChunk(slice, false);
        yield* output.splice(0);
        await yieldIfDue();
      }
    }
    pushChunk(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
