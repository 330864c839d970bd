import type { FileEntry } from '@/domain/files/file-entry';
import { FileAccessError } from '@/domain/files/file-errors';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { chooseReplace, runTransfer } from '@test/support/file-transfers';
import { getEntry, getUri, insertFileShortcut, readFiles, reloadItem, writeFiles } from '@test/support/files';

import { renameEntry } from './name-entries';

const OPAQUE_URI = 'content://com.android.providers.downloads.documents/tree/downloads/document/17';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

/** Lists the file at `path` under `OPAQUE_URI`, as a provider whose document ids reveal no location does. */
function listUnderOpaqueUri(path: string) {
  const { deviceStorage } = dependencies;
  const original = { ...deviceStorage };
  const resolveUri = (uri: string) => (uri === OPAQUE_URI ? getUri(path) : uri);
  const maskUri = (entry: FileEntry) => (entry.uri === getUri(path) ? { ...entry, uri: OPAQUE_URI } : entry);
  deviceStorage.listDirectory = async (uri) => (await original.listDirectory(uri)).map(maskUri);
  deviceStorage.renameEntry = (uri, name) => original.renameEntry(resolveUri(uri), name);
  deviceStorage.deleteEntry = (uri) => original.deleteEntry(resolveUri(uri));
}

test('a move that replaces its own source under another URI keeps the file', async () => {
  writeFiles(dependencies, { 'Download/a.txt': 'only copy' });
  listUnderOpaqueUri('Download/a.txt');

  await Promise.allSettled([
    runTransfer(dependencies, 'move', ['Download/a.txt'], 'Download', { resolveConflict: chooseReplace }),
  ]);

  expect(readFiles(dependencies)).toEqual({ 'Download/a.txt': 'only copy' });
});

test('a shortcut to a replaced file follows the new file to its new URI', async () => {
  writeFiles(dependencies, { 'a.txt': 'new', 'Download/a.txt': 'old' });
  const item = await insertFileShortcut(dependencies, 'Download/a.txt', { target: OPAQUE_URI });
  listUnderOpaqueUri('Download/a.txt');

  await runTransfer(dependencies, 'copy', ['a.txt'], 'Download', { resolveConflict: chooseReplace });

  expect((await reloadItem(dependencies, item)).target).toBe('file:///storage/emulated/0/Download/a.txt');
});

test('a replaced file has its name again as soon as the new one cannot take it', async () => {
  writeFiles(dependencies, { 'a.txt': 'new', 'Documents/a.txt': 'old' });
  const original = { ...dependencies.deviceStorage };
  dependencies.deviceStorage.renameEntry = (uri, name) =>
    uri.includes('.partial-') ? Promise.reject(new FileAccessError(uri)) : original.renameEntry(uri, name);

  await Promise.allSettled([
    runTransfer(dependencies, 'copy', ['a.txt'], 'Documents', { resolveConflict: chooseReplace }),
  ]);

  expect(readFiles(dependencies)).toEqual({ 'a.txt': 'new', 'Documents/a.txt': 'old' });
});

test('a shortcut from the Downloads picker follows a rename of its directory', async () => {
  writeFiles(dependencies, { 'Download/A/a.txt': '1' });
  const documentId = encodeURIComponent('raw:/storage/emulated/0/Download/A/a.txt');
  const target = `content://com.android.providers.downloads.documents/document/${documentId}`;
  const item = await insertFileShortcut(dependencies, 'Download/A/a.txt', { target });

  await renameEntry(dependencies, {
    directoryUri: getUri('Download'),
    entry: getEntry(dependencies, 'Download/A'),
    name: 'B',
  });

  expect((await reloadItem(dependencies, item)).target).toBe('file:///storage/emulated/0/Download/B/a.txt');
});

test.each(['100% #1 & more.txt', "it's (a) [draft]+.txt", '%2F..%2F.txt', 'İstanbul 🍵.txt', ' two\nlines .txt'])(
  'a shortcut to %j opens after its directory moves to the card',
  async (name) => {
    const uri = `${getUri('A')}/${encodeURIComponent(name)}`;
    dependencies.fileSystem.writeFile(uri, '1');
    const item = await insertFileShortcut(dependencies, `A/${encodeURIComponent(name)}`);

    await runTransfer(dependencies, 'move', ['A'], 'card');

    expect(await dependencies.deviceStorage.getEntry((await reloadItem(dependencies, item)).target)).toMatchObject({
      name,
    });
  },
);

test('Keep both shortens a name that its number would take above 255 bytes', async () => {
  writeFiles(dependencies, { [`A/${'é'.repeat(125)}.txt`]: '1' });

  await runTransfer(dependencies, 'copy', [`A/${'é'.repeat(125)}.txt`], 'A');

  expect(Object.keys(readFiles(dependencies))).toContain(`A/${'é'.repeat(123)} (1).txt`);
});
