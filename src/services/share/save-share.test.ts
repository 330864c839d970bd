import { selectSettings } from '@/database/settings';
import { CancelledError, StorageFullError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { LongTaskOptions } from '@/domain/long-task';
import { listShareEntries } from '@/domain/share/list-share-entries';
import { SharedFileReadError, SharedFileSizeError, SharedFileUriError } from '@/domain/share/share-errors';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getChildNames, insertFolder } from '@test/support/items';

import { saveShare } from './save-share';
import type { FakeShare } from '../../../dev/fakes/fake-share-intent-source';

const PDF_FILE = { displayName: 'Ticket.pdf', content: 'ticket bytes' };

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function receiveShare(share: FakeShare, destinationId = ROOT_FOLDER_ID, options?: LongTaskOptions) {
  dependencies.shareIntentSource.sendShare(share);
  const entries = (await dependencies.shareIntentSource.listPendingShares()).flatMap(listShareEntries);
  return saveShare(dependencies, { entries, destinationId }, options);
}

function readAppFile(reference = '') {
  return new TextDecoder().decode(dependencies.fileSystem.readFile(dependencies.appFiles.getUri(reference)).bytes);
}

test.each([
  ['https://a.example/page', 'bookmark'],
  ['https://youtu.be/abc123XYZ00', 'video'],
  ['geo:38.70,-9.14', 'shared'],
  ['https://docs.google.com/document/d/1/edit', 'shared'],
])('saves %s as type %s', async (text, type) => {
  expect(await receiveShare({ text })).toMatchObject([{ type, target: text, source: 'share' }]);
});

test('saves text without a URL as a document named by its first line', async () => {
  const [item] = await receiveShare({ text: '\nCode: 4471\nSecond floor é' });

  expect(item).toMatchObject({ type: 'document', name: 'Code: 4471', fileInfo: { displayName: 'Code_ 4471.txt' } });
});

test('stores shared text unchanged', async () => {
  const [item] = await receiveShare({ text: '\nCode: 4471\nSecond floor é' });

  expect(readAppFile(item?.target)).toBe('\nCode: 4471\nSecond floor é');
});

test('reads the subject of a share that has nothing else', async () => {
  expect(await receiveShare({ subject: 'News https://a.example/' })).toMatchObject([
    { name: 'News', type: 'bookmark' },
  ]);
});

test('copies a file into app storage', async () => {
  const [item] = await receiveShare({ files: [PDF_FILE] });

  expect(readAppFile(item?.target)).toBe('ticket bytes');
});

test("records a file's name, size and type", async () => {
  expect(await receiveShare({ files: [PDF_FILE] })).toMatchObject([
    { name: 'Ticket', fileInfo: { displayName: 'Ticket.pdf', sizeBytes: 12, mimeType: 'application/pdf' } },
  ]);
});

test('saves the link that comes with a file', async () => {
  await receiveShare({ files: [PDF_FILE], text: 'Venue https://a.example/' });

  expect(await getChildNames(dependencies)).toEqual(['Ticket', 'Venue']);
});

test("ignores text that only repeats the file's name", async () => {
  expect(await receiveShare({ files: [PDF_FILE], text: 'Ticket.pdf' })).toHaveLength(1);
});

test('remembers the destination', async () => {
  const folder = await insertFolder(dependencies, { name: 'A' });

  await receiveShare({ text: 'https://a.example/' }, folder.id);

  expect((await selectSettings(dependencies.database)).recentDestinationIds).toEqual([folder.id]);
});

test.each([
  'file:///data/user/0/app.homeorganizer/files/SQLite/library.db',
  'file:///storage/emulated/0/../../../data/x',
  'content://app.homeorganizer.files/library.db',
  'https://a.example/file.pdf',
])('rejects the stream %s', async (uri) => {
  await expect(receiveShare({ files: [{ ...PDF_FILE, uri }] })).rejects.toBeInstanceOf(SharedFileUriError);
});

test('rejects a file above 200 MB', async () => {
  const result = receiveShare({ files: [PDF_FILE, { ...PDF_FILE, sizeBytes: 200_000_001 }] });

  await expect(result).rejects.toBeInstanceOf(SharedFileSizeError);
});

test('copies no file when one is above 200 MB', async () => {
  await Promise.allSettled([receiveShare({ files: [PDF_FILE, { ...PDF_FILE, sizeBytes: 200_000_001 }] })]);

  expect(await dependencies.appFiles.listFiles()).toEqual([]);
});

test('rejects a file above 200 MB whose sender reported less', async () => {
  const reader = { sizeBytes: 200_000_001, readBytes: jest.fn(), close: jest.fn() };
  dependencies.fileStreams.openReader = async () => reader;

  await expect(receiveShare({ files: [PDF_FILE] })).rejects.toBeInstanceOf(SharedFileSizeError);
});

test('reads no byte of a file above 200 MB', async () => {
  const reader = { sizeBytes: 200_000_001, readBytes: jest.fn(), close: jest.fn() };
  dependencies.fileStreams.openReader = async () => reader;

  await Promise.allSettled([receiveShare({ files: [PDF_FILE] })]);

  expect(reader.readBytes).not.toHaveBeenCalled();
});

test('reports an unreadable file', async () => {
  const result = receiveShare({ files: [PDF_FILE, { ...PDF_FILE, uri: 'content://sender.example/expired' }] });

  await expect(result).rejects.toBeInstanceOf(SharedFileReadError);
});

test('adds no item when one of several files is unreadable', async () => {
  await Promise.allSettled([
    receiveShare({ files: [PDF_FILE, { ...PDF_FILE, uri: 'content://sender.example/expired' }] }),
  ]);

  expect(await getChildNames(dependencies)).toEqual([]);
});

test('reports full storage', async () => {
  dependencies.fileSystem.setFreeBytes(12);

  await expect(receiveShare({ files: [PDF_FILE] })).rejects.toBeInstanceOf(StorageFullError);
});

test('rejects when it is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(receiveShare({ files: [PDF_FILE] }, ROOT_FOLDER_ID, options)).rejects.toBeInstanceOf(CancelledError);
});

test('adds no item when it is cancelled', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await Promise.allSettled([receiveShare({ files: [PDF_FILE] }, ROOT_FOLDER_ID, options)]);

  expect(await getChildNames(dependencies)).toEqual([]);
});

test('frees the space of the earlier files when a later one does not fit', async () => {
  dependencies.fileSystem.setFreeBytes(40);

  await Promise.allSettled([receiveShare({ files: [PDF_FILE, { displayName: 'Map.pdf', content: 'map content' }] })]);

  expect(await dependencies.appFiles.listFiles()).toEqual([]);
});
