import { CancelledError, StorageFullError } from '@/domain/errors';
import {
  CopyVerificationError,
  FileAccessError,
  RecursiveTransferError,
  VolumeUnmountedError,
} from '@/domain/files/file-errors';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { LARGE_CONTENT, runTransfer } from '@test/support/file-transfers';
import { getUri, readFiles, writeFiles } from '@test/support/files';

import { discardAbandonedFiles } from './partial-files';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

describe('a fault', () => {
  test.each(['A', 'A/B'])(
    'rejects a directory copied into %s, which is itself or inside it',
    async (destinationPath) => {
      writeFiles(dependencies, { 'A/B/a.txt': '1' });

      await expect(runTransfer(dependencies, 'copy', ['A'], destinationPath)).rejects.toBeInstanceOf(
        RecursiveTransferError,
      );
    },
  );

  test('reports a disk that fills mid-move', async () => {
    writeFiles(dependencies, { 'A/a.txt': '1', 'A/b.txt': LARGE_CONTENT });
    dependencies.fileSystem.setFreeBytes(280_000);

    await expect(runTransfer(dependencies, 'move', ['A'], 'card')).rejects.toBeInstanceOf(StorageFullError);
  });

  test('keeps the whole source and nothing else when the disk fills mid-move', async () => {
    writeFiles(dependencies, { 'A/a.txt': '1', 'A/b.txt': LARGE_CONTENT });
    dependencies.fileSystem.setFreeBytes(280_000);

    await Promise.allSettled([runTransfer(dependencies, 'move', ['A'], 'card')]);

    expect(readFiles(dependencies)).toEqual({ 'A/a.txt': '1', 'A/b.txt': LARGE_CONTENT });
  });

  test('rejects a copy that exceeds the free space', async () => {
    writeFiles(dependencies, { 'a.txt': '1', 'b.txt': '12345' });
    dependencies.fileSystem.setFreeBytes(3);

    await expect(runTransfer(dependencies, 'copy', ['a.txt', 'b.txt'], 'Documents')).rejects.toBeInstanceOf(
      StorageFullError,
    );
  });

  test('writes nothing of a copy that exceeds the free space', async () => {
    writeFiles(dependencies, { 'a.txt': '1', 'b.txt': '12345' });
    dependencies.fileSystem.setFreeBytes(3);

    await Promise.allSettled([runTransfer(dependencies, 'copy', ['a.txt', 'b.txt'], 'Documents')]);

    expect(readFiles(dependencies)).toEqual({ 'a.txt': '1', 'b.txt': '12345' });
  });

  test('reports a source card that is removed mid-move', async () => {
    writeFiles(dependencies, { 'card/a.txt': LARGE_CONTENT });
    dependencies.deviceStorage.setChunkListener(() => dependencies.fileSystem.setCardInserted(false));

    await expect(runTransfer(dependencies, 'move', ['card/a.txt'], 'Documents')).rejects.toBeInstanceOf(
      VolumeUnmountedError,
    );
  });

  test('leaves no partial file when the source card is removed mid-move', async () => {
    writeFiles(dependencies, { 'card/a.txt': LARGE_CONTENT });
    dependencies.deviceStorage.setChunkListener(() => dependencies.fileSystem.setCardInserted(false));

    await Promise.allSettled([runTransfer(dependencies, 'move', ['card/a.txt'], 'Documents')]);

    expect(readFiles(dependencies)).toEqual({ 'card/a.txt': LARGE_CONTENT });
  });

  test('reports a destination card that is removed mid-move', async () => {
    writeFiles(dependencies, { 'a.txt': LARGE_CONTENT });
    dependencies.deviceStorage.setChunkListener(() => dependencies.fileSystem.setCardInserted(false));
    await expect(runTransfer(dependencies, 'move', ['a.txt'], 'card')).rejects.toBeInstanceOf(VolumeUnmountedError);
  });

  test('deletes the partial file when the destination card returns', async () => {
    writeFiles(dependencies, { 'a.txt': LARGE_CONTENT });
    dependencies.deviceStorage.setChunkListener(() => dependencies.fileSystem.setCardInserted(false));
    await Promise.allSettled([runTransfer(dependencies, 'move', ['a.txt'], 'card')]);

    dependencies.fileSystem.setCardInserted(true);
    await discardAbandonedFiles(dependencies, [{ id: 'primary' }]);

    expect(readFiles(dependencies)).toEqual({ 'a.txt': LARGE_CONTENT });
  });

  test('reports a corrupt copy', async () => {
    writeFiles(dependencies, { 'a.txt': 'abc' });
    dependencies.deviceStorage.setChunkListener((uri) => dependencies.fileSystem.writeFile(uri, 'abd'));

    await expect(runTransfer(dependencies, 'move', ['a.txt'], 'card')).rejects.toBeInstanceOf(CopyVerificationError);
  });

  test('keeps the source when the copy is corrupt', async () => {
    writeFiles(dependencies, { 'a.txt': 'abc' });
    dependencies.deviceStorage.setChunkListener((uri) => dependencies.fileSystem.writeFile(uri, 'abd'));

    await Promise.allSettled([runTransfer(dependencies, 'move', ['a.txt'], 'card')]);

    expect(readFiles(dependencies)).toEqual({ 'a.txt': 'abc' });
  });

  test('rejects when it is cancelled', async () => {
    writeFiles(dependencies, { 'a.txt': LARGE_CONTENT });
    const controller = new AbortController();
    dependencies.deviceStorage.setChunkListener(() => controller.abort());

    await expect(
      runTransfer(dependencies, 'move', ['a.txt'], 'card', { signal: controller.signal }),
    ).rejects.toBeInstanceOf(CancelledError);
  });

  test('leaves no partial file after cancellation', async () => {
    writeFiles(dependencies, { 'a.txt': LARGE_CONTENT });
    const controller = new AbortController();
    dependencies.deviceStorage.setChunkListener(() => controller.abort());

    await Promise.allSettled([runTransfer(dependencies, 'move', ['a.txt'], 'card', { signal: controller.signal })]);

    expect(readFiles(dependencies)).toEqual({ 'a.txt': LARGE_CONTENT });
  });

  test('reports an unreadable subdirectory', async () => {
    writeFiles(dependencies, { 'A/a.txt': '1', 'A/B/b.txt': '2' });
    dependencies.deviceStorage.protectEntry(getUri('A/B'));

    await expect(runTransfer(dependencies, 'move', ['A'], 'card')).rejects.toBeInstanceOf(FileAccessError);
  });

  test('copies nothing when a subdirectory is unreadable', async () => {
    writeFiles(dependencies, { 'A/a.txt': '1', 'A/B/b.txt': '2' });
    dependencies.deviceStorage.protectEntry(getUri('A/B'));

    await Promise.allSettled([runTransfer(dependencies, 'move', ['A'], 'card')]);

    expect(readFiles(dependencies)).toEqual({ 'A/a.txt': '1', 'A/B/b.txt': '2' });
  });
});
