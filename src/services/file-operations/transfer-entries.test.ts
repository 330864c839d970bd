import { StorageFullError } from '@/domain/errors';
import type { Progress } from '@/domain/long-task';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { LARGE_CONTENT, runTransfer } from '@test/support/file-transfers';
import { getUri, insertFileShortcut, readFiles, reloadItem, writeFiles } from '@test/support/files';

import { transferEntries } from './transfer-entries';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

test('copies a directory with its content', async () => {
  writeFiles(dependencies, { 'A/one.txt': '1', 'A/B/two.txt': '2' });

  await runTransfer(dependencies, 'copy', ['A'], 'card');

  expect(readFiles(dependencies)).toEqual({
    'A/one.txt': '1',
    'A/B/two.txt': '2',
    'card/A/one.txt': '1',
    'card/A/B/two.txt': '2',
  });
});

test('moves within a volume without needing free space', async () => {
  writeFiles(dependencies, { 'A/one.txt': '1' });
  dependencies.fileSystem.setFreeBytes(0);

  await runTransfer(dependencies, 'move', ['A'], 'Documents');

  expect(readFiles(dependencies)).toEqual({ 'Documents/A/one.txt': '1' });
});

test('moves a directory between volumes', async () => {
  writeFiles(dependencies, { 'A/B/two.txt': '2' });

  await runTransfer(dependencies, 'move', ['A'], 'card');

  expect(readFiles(dependencies)).toEqual({ 'card/A/B/two.txt': '2' });
});

test('leaves no source directory after a move between volumes', async () => {
  writeFiles(dependencies, { 'A/B/two.txt': '2' });

  await runTransfer(dependencies, 'move', ['A'], 'card');

  expect(dependencies.fileSystem.hasDirectory(getUri('A'))).toBe(false);
});

test('reports progress in bytes over all entries', async () => {
  writeFiles(dependencies, { 'one.txt': LARGE_CONTENT, 'two.txt': '12345' });
  const onProgress = jest.fn<void, [Progress]>();

  await runTransfer(dependencies, 'copy', ['one.txt', 'two.txt'], 'card', { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 256_000, totalCount: 300_005 },
    { completedCount: 300_000, totalCount: 300_005 },
    { completedCount: 300_005, totalCount: 300_005 },
  ]);
});

describe('a shortcut', () => {
  test.each([
    ['Documents', 'file:///storage/emulated/0/Documents/A/B/a%20b.txt'],
    ['card', 'file:///storage/1A2B-3C4D/A/B/a%20b.txt'],
  ])('follows its file when a directory above it moves to %s', async (destinationPath, expectedTarget) => {
    writeFiles(dependencies, { 'A/B/a b.txt': '1' });
    const shortcut = await insertFileShortcut(dependencies, 'A/B/a b.txt');

    await runTransfer(dependencies, 'move', ['A'], destinationPath);

    expect((await reloadItem(dependencies, shortcut)).target).toBe(expectedTarget);
  });

  test('follows its file although a later entry fails', async () => {
    writeFiles(dependencies, { 'a.txt': '1', 'b.txt': LARGE_CONTENT });
    const shortcut = await insertFileShortcut(dependencies, 'a.txt');
    dependencies.fileSystem.setFreeBytes(10);

    await expect(runTransfer(dependencies, 'move', ['a.txt', 'b.txt'], 'card')).rejects.toBeInstanceOf(
      StorageFullError,
    );

    expect((await reloadItem(dependencies, shortcut)).target).toBe('file:///storage/1A2B-3C4D/a.txt');
  });

  test('stays on the original after a copy', async () => {
    writeFiles(dependencies, { 'a.txt': '1' });
    const shortcut = await insertFileShortcut(dependencies, 'a.txt');

    await runTransfer(dependencies, 'copy', ['a.txt'], 'card');

    expect((await reloadItem(dependencies, shortcut)).target).toBe('file:///storage/emulated/0/a.txt');
  });
});

test('moves a file inside a granted tree without the storage permission', async () => {
  writeFiles(dependencies, { 'Documents/A/a.txt': '1' });
  const { deviceStorage, documentPicker } = dependencies;
  deviceStorage.setPermission('denied');
  const destinationUri = (await documentPicker.pickDirectory())?.uri ?? '';
  const entries = await deviceStorage.listDirectory(`${destinationUri}/document/primary%3ADocuments%2FA`);

  await transferEntries(dependencies, { mode: 'move', entries, destinationUri, resolveConflict: jest.fn() });

  expect(readFiles(dependencies)).toEqual({ 'Documents/a.txt': '1' });
});
