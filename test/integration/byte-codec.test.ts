import { deflateRawSync, inflateRawSync } from 'node:zlib';

import { createByteCodec } from '@/adapters/create-byte-codec';
import { CorruptZipError } from '@/domain/zip/zip-errors';
import { joinAsyncChunks } from '@test/support/join-async-chunks';

import { createFakeNativeByteCodec } from '../../dev/fakes/fake-byte-codec';

const DEFLATED_BYTES = deflateRawSync('hello, hello, hello');

function createCodec() {
  const nativeCodec = createFakeNativeByteCodec();
  return { ...createByteCodec(nativeCodec), closeHandle: jest.spyOn(nativeCodec, 'closeHandle') };
}

async function* failAfterChunk(chunk: Uint8Array) {
  yield chunk;
  throw new Error('read failure');
}

test('computes the standard check value of CRC-32 over two chunks', async () => {
  expect(await createCodec().computeCrc32([Buffer.from('12345'), Buffer.from('6789')])).toBe(0xcbf43926);
});

test('deflates two chunks into one stream', async () => {
  const bytes = await joinAsyncChunks(createCodec().deflateChunks([Buffer.from('hello, '), Buffer.from('world')]));

  expect(inflateRawSync(bytes).toString()).toBe('hello, world');
});

test('inflates a stream that is split into two chunks', async () => {
  const chunks = [DEFLATED_BYTES.subarray(0, 3), DEFLATED_BYTES.subarray(3)];

  expect((await joinAsyncChunks(createCodec().inflateChunks(chunks))).toString()).toBe('hello, hello, hello');
});

test('rejects a deflate stream that ends early', async () => {
  const inflation = joinAsyncChunks(createCodec().inflateChunks([DEFLATED_BYTES.subarray(0, 5)]));

  await expect(inflation).rejects.toBeInstanceOf(CorruptZipError);
});

test('does not report a read failure as a corrupt zip', async () => {
  const inflation = joinAsyncChunks(createCodec().inflateChunks(failAfterChunk(DEFLATED_BYTES)));

  await expect(inflation).rejects.toEqual(new Error('read failure'));
});

test.each(['deflateChunks', 'inflateChunks'] as const)('%s closes its handle after a read failure', async (name) => {
  const codec = createCodec();

  await Promise.allSettled([joinAsyncChunks(codec[name](failAfterChunk(DEFLATED_BYTES)))]);

  expect(codec.closeHandle.mock.calls).toEqual([[1]]);
});
