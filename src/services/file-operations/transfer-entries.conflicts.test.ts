import { StorageFullError } from '@/domain/errors';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { LARGE_CONTENT, runTransfer } from '@test/support/file-transfers';
import { readFiles, writeFiles } from '@test/support/files';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('a name conflict', () => {
  const answerWith = (choice: 'keepBoth' | 'replace' | 'skip', appliesToAll = false) =>
    jest.fn(async () => ({ choice, appliesToAll }));

  test.each([
    ['keepBoth', { 'Documents/A.txt': 'old', 'Documents/a (1).txt': 'new' }],
    ['replace', { 'Documents/a.txt': 'new' }],
    ['skip', { 'Documents/A.txt': 'old', 'a.txt': 'new' }],
  ] as const)('is settled by %s, whatever the letter case', async (choice, expectedFiles) => {
    writeFiles(dependencies, { 'a.txt': 'new', 'Documents/A.txt': 'old' });

    await runTransfer(dependencies, 'move', ['a.txt'], 'Documents', { resolveConflict: answerWith(choice) });

    expect(readFiles(dependencies)).toEqual(expectedFiles);
  });

  test('asks once when the answer applies to all', async () => {
    writeFiles(dependencies, { 'a.txt': '', 'b.txt': '', 'card/a.txt': '', 'card/b.txt': '' });
    const resolveConflict = answerWith('skip', true);

    await runTransfer(dependencies, 'copy', ['a.txt', 'b.txt'], 'card', { resolveConflict });

    expect(resolveConflict).toHaveBeenCalledTimes(1);
  });

  test('counts every entry that one answer skips', async () => {
    writeFiles(dependencies, { 'a.txt': '', 'b.txt': '', 'card/a.txt': '', 'card/b.txt': '' });
    const resolveConflict = answerWith('skip', true);

    const result = await runTransfer(dependencies, 'copy', ['a.txt', 'b.txt'], 'card', { resolveConflict });

    expect(result).toEqual({ transferredCount: 0, skippedCount: 2 });
  });

  test('merges a directory into the one that it replaces', async () => {
    writeFiles(dependencies, { 'A/a.txt': 'new', 'card/A/a.txt': 'old', 'card/A/b.txt': 'kept' });

    await runTransfer(dependencies, 'move', ['A'], 'card', { resolveConflict: answerWith('replace') });

    expect(readFiles(dependencies)).toEqual({ 'card/A/a.txt': 'new', 'card/A/b.txt': 'kept' });
  });

  test('never replaces a directory that contains the source', async () => {
    writeFiles(dependencies, { 'A/X/X/a.txt': 'outer', 'A/X/X/X/a.txt': 'inner' });

    await runTransfer(dependencies, 'move', ['A/X/X'], 'A', { resolveConflict: answerWith('replace') });

    expect(readFiles(dependencies)).toEqual({ 'A/X (1)/a.txt': 'outer', 'A/X (1)/X/a.txt': 'inner' });
  });

  test('never replaces a directory with a file', async () => {
    writeFiles(dependencies, { A: 'file', 'card/A/a.txt': 'kept' });

    await runTransfer(dependencies, 'move', ['A'], 'card', { resolveConflict: answerWith('replace') });

    expect(readFiles(dependencies)).toEqual({ 'card/A (1)': 'file', 'card/A/a.txt': 'kept' });
  });

  test.each([
    ['copy', { 'Documents/a.txt': '1', 'Documents/a (1).txt': '1' }],
    ['move', { 'Documents/a.txt': '1' }],
  ] as const)('needs no answer for a %s into the same directory', async (mode, expectedFiles) => {
    writeFiles(dependencies, { 'Documents/a.txt': '1' });

    await runTransfer(dependencies, mode, ['Documents/a.txt'], 'Documents');

    expect(readFiles(dependencies)).toEqual(expectedFiles);
  });

  test('keeps the old file when its replacement fails', async () => {
    writeFiles(dependencies, { 'a.txt': LARGE_CONTENT, 'card/a.txt': 'old' });
    dependencies.fileSystem.setFreeBytes(280_000);

    const copy = runTransfer(dependencies, 'copy', ['a.txt'], 'card', { resolveConflict: answerWith('replace') });

    await expect(copy).rejects.toBeInstanceOf(StorageFullError);
    expect(readFiles(dependencies)['card/a.txt']).toBe('old');
  });
});
