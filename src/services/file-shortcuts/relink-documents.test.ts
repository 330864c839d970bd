import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getUri, insertFileShortcut, reloadItem, writeFiles } from '@test/support/files';
import { insertItem } from '@test/support/items';

import { findMissingDocuments } from './find-missing-documents';
import { relinkDocuments } from './relink-documents';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

/** A shortcut from another phone, whose grant did not travel with it. */
function insertImportedShortcut(relativePath = 'Documents/Lease.pdf') {
  return insertItem(dependencies, {
    type: 'document',
    name: 'Lease',
    target: 'content://other.example/document/1',
    fileInfo: { displayName: 'Lease.pdf', relativePath, sizeBytes: 1, mimeType: 'application/pdf' },
  });
}

test('lists only the shortcuts that cannot be opened', async () => {
  writeFiles(dependencies, { 'Present.pdf': '1', 'card/Map.pdf': '2' });
  await insertFileShortcut(dependencies, 'Present.pdf');
  await insertFileShortcut(dependencies, 'card/Map.pdf');
  await insertImportedShortcut();
  dependencies.fileSystem.setCardInserted(false);

  expect(await findMissingDocuments(dependencies)).toMatchObject([
    { item: { name: 'Lease' }, reason: 'notFound' },
    { item: { name: 'Map' }, reason: 'cardRemoved' },
  ]);
});

test.each([
  [
    'the relative path',
    { 'Documents/Lease.pdf': '', 'Old/Lease.pdf': '' },
    'file:///storage/emulated/0/Documents/Lease.pdf',
  ],
  [
    'the path on a card',
    { 'card/Documents/Lease.pdf': '', 'Lease.pdf': '' },
    'file:///storage/1A2B-3C4D/Documents/Lease.pdf',
  ],
  ['a unique name', { 'Old/2026/lease.pdf': '' }, 'file:///storage/emulated/0/Old/2026/lease.pdf'],
])('relinks by %s', async (_, files, expectedTarget) => {
  writeFiles(dependencies, files);
  const shortcut = await insertImportedShortcut();

  await relinkDocuments(dependencies, {});

  expect((await reloadItem(dependencies, shortcut)).target).toBe(expectedTarget);
});

test('does not guess between two files of the same name', async () => {
  writeFiles(dependencies, { 'A/Lease.pdf': '', 'B/Lease.pdf': '' });
  await insertImportedShortcut();

  expect(await relinkDocuments(dependencies, {})).toEqual({ relinkedCount: 0, missingCount: 1 });
});

test('searches past an unreadable directory', async () => {
  writeFiles(dependencies, { 'A/secret.txt': '', 'B/Lease.pdf': '' });
  dependencies.deviceStorage.protectEntry(getUri('A'));
  await insertImportedShortcut();

  expect(await relinkDocuments(dependencies, {})).toEqual({ relinkedCount: 1, missingCount: 0 });
});

test('relinks through a granted directory without the storage permission', async () => {
  writeFiles(dependencies, { 'Documents/Lease.pdf': '' });
  dependencies.deviceStorage.setPermission('denied');
  await dependencies.documentPicker.pickDirectory();
  const shortcut = await insertImportedShortcut();

  await relinkDocuments(dependencies, {});

  expect((await reloadItem(dependencies, shortcut)).target).toBe(
    'content://com.android.externalstorage.documents/tree/primary%3ADocuments/document/primary%3ADocuments%2FLease.pdf',
  );
});

test('ignores an imported path that leaves the volume', async () => {
  await insertImportedShortcut('../Lease.pdf');
  const getEntry = jest.spyOn(dependencies.deviceStorage, 'getEntry');

  await relinkDocuments(dependencies, { directoryUris: [getUri('card')] });

  expect(getEntry.mock.calls).toEqual([['content://other.example/document/1']]);
});

describe('a file of the same name and another size', () => {
  async function deleteMarchScan() {
    writeFiles(dependencies, { 'March/Scan.pdf': 'March', 'May/Scan.pdf': 'May' });
    const item = await insertFileShortcut(dependencies, 'March/Scan.pdf');
    await insertFileShortcut(dependencies, 'May/Scan.pdf');
    dependencies.fileSystem.deleteFile(getUri('March/Scan.pdf'));
    return item;
  }

  test('is not taken when another shortcut opens it', async () => {
    await deleteMarchScan();

    expect(await relinkDocuments(dependencies, {})).toEqual({ relinkedCount: 0, missingCount: 1 });
  });

  test('is not taken when another missing shortcut matches it too', async () => {
    const item = await deleteMarchScan();
    await dependencies.deviceStorage.renameEntry(getUri('May'), 'Spring');

    await relinkDocuments(dependencies, {});

    expect((await reloadItem(dependencies, item)).target).toBe('file:///storage/emulated/0/March/Scan.pdf');
  });
});
