import { readFileSync } from 'node:fs';

import { strToU8 } from 'fflate';

import { createByteCodec } from '@/adapters/create-byte-codec';
import { joinAsyncChunks } from '@test/support/join-async-chunks';

import { generateZipChunks, type ZipInput } from './generate-zip-chunks';
import { readVerifiedEntry } from './read-verified-entry';
import { readZipEntries } from './read-zip-entries';
import { createFakeNativeByteCodec } from '../../../dev/fakes/fake-byte-codec';
import type { ByteSource } from '../byte-streams';

const byteCodec = createByteCodec(createFakeNativeByteCodec());

function createSource(bytes: Uint8Array): ByteSource {
  return { sizeBytes: bytes.length, readBytes: async (offset, length) => bytes.subarray(offset, offset + length) };
}

async function createZip(inputs: ZipInput[]) {
  return createSource(await joinAsyncChunks(generateZipChunks(byteCodec, inputs)));
}

async function readFirstEntry(source: ByteSource) {
  const [entry] = await readZipEntries(source);
  return Buffer.concat(await readVerifiedEntry({ source, byteCodec }, entry)).toString();
}

test('lists one entry more than a classic end record can count', async () => {
  const inputs = Array.from({ length: 65_536 }, (_, index): ZipInput => ({
    name: String(index),
    method: 'store',
    crc32: 0,
    sizeBytes: 0,
    chunks: [],
  }));

  const entries = await readZipEntries(await createZip(inputs));

  expect([entries.length, entries.at(-1).name]).toEqual([65_536, '65535']);
});

test('reads a deflated entry of several chunks', async () => {
  const text = Array.from({ length: 100_000 }, (_, index) => `${index * 7919}é🍵`).join('');
  const bytes = strToU8(text);
  const crc32 = await byteCodec.computeCrc32([bytes]);

  const source = await createZip([
    { name: 'text', method: 'deflate', crc32, sizeBytes: bytes.length, chunks: [bytes] },
  ]);

  expect(await readFirstEntry(source)).toBe(text);
});

// Written by Python's zipfile with the zip64 limit at 0, and to an unseekable stream with an archive comment.
test.each(['zip64.zip', 'data-descriptor.zip'])('reads %s', async (fileName) => {
  expect(await readFirstEntry(createSource(readFileSync(`test/fixtures/zip/${fileName}`)))).toBe('hello, hello, hello');
});
