import { requireNativeModule } from 'expo';

import { FileNotFoundError, StorageFullError } from '@/domain/errors';
import { AppFileHashError } from '@/ports/app-files';

import { createAndroidFilePorts } from './android-file-ports';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeFileIo } from '../../dev/fakes/fake-file-io';
import { createFakeFileSystem } from '../../dev/fakes/fake-file-system';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const DOCUMENT_URI = 'content://cloud.example/document/1';
const ABC_BYTES = Uint8Array.of(97, 98, 99);
const ABC_REFERENCE = 'appfile:900150983cd24fb0d6963f7d28e17f72.txt';
const ABC_URI = 'file:///data/user/0/app.homeorganizer/files/app-files/900150983cd24fb0d6963f7d28e17f72.txt';

function createPorts() {
  const fileSystem = createFakeFileSystem();
  const nativeModule = createFakeFileIo({ fileSystem, clock: createFakeClock() });
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  return { ...createAndroidFilePorts(), fileSystem, nativeModule };
}

function rejectWithCode(code: string) {
  return () => Promise.reject(Object.assign(new Error('native failure'), { code }));
}

test('names an imported file by its content and lower-case extension', async () => {
  const { appFiles, fileSystem } = createPorts();
  fileSystem.writeFile(DOCUMENT_URI, 'abc');

  expect(await appFiles.importFile(DOCUMENT_URI, 'TXT')).toEqual({ reference: ABC_REFERENCE, sizeBytes: 3 });
});

test('keeps one file in app-files for equal content that is stored concurrently', async () => {
  const { appFiles, fileSystem } = createPorts();

  await Promise.all([appFiles.writeBytes(ABC_BYTES, 'txt'), appFiles.writeBytes(ABC_BYTES, 'txt')]);

  expect(fileSystem.listUris()).toEqual([ABC_URI]);
});

test('reports a full disk', async () => {
  const { appFiles, nativeModule } = createPorts();
  nativeModule.writeBytes = rejectWithCode('ERR_STORAGE_FULL');

  await expect(appFiles.writeBytes(ABC_BYTES, 'txt')).rejects.toBeInstanceOf(StorageFullError);
});

test('leaves no partial file on a full disk', async () => {
  const { appFiles, fileSystem, nativeModule } = createPorts();
  nativeModule.writeBytes = rejectWithCode('ERR_STORAGE_FULL');

  await Promise.allSettled([appFiles.writeBytes(ABC_BYTES, 'txt')]);

  expect(fileSystem.listUris()).toEqual([]);
});

test('rejects content of another hash', async () => {
  const { appFiles } = createPorts();
  await appFiles.writeBytes(ABC_BYTES, 'txt');

  await expect(appFiles.restoreFile(ABC_REFERENCE, [Uint8Array.of(1)])).rejects.toBeInstanceOf(AppFileHashError);
});

test('does not overwrite a file with content of another hash', async () => {
  const { appFiles, fileSystem } = createPorts();
  await appFiles.writeBytes(ABC_BYTES, 'txt');

  await Promise.allSettled([appFiles.restoreFile(ABC_REFERENCE, [Uint8Array.of(1)])]);

  expect(fileSystem.readFile(ABC_URI).bytes).toEqual(ABC_BYTES);
});

test('reports a missing document', async () => {
  const { fileStreams, nativeModule } = createPorts();
  nativeModule.openReader = rejectWithCode('ERR_FILE_NOT_FOUND');

  await expect(fileStreams.openReader(DOCUMENT_URI)).rejects.toBeInstanceOf(FileNotFoundError);
});

test('requests no more bytes than the file has left', async () => {
  const { fileStreams, fileSystem, nativeModule } = createPorts();
  const readBytes = jest.spyOn(nativeModule, 'readBytes');
  fileSystem.writeFile(DOCUMENT_URI, 'abc');

  await (await fileStreams.openReader(DOCUMENT_URI)).readBytes(1, 2_000_000_000);

  expect(readBytes).toHaveBeenCalledWith(1, 1, 2);
});

test('deleting an absent document succeeds', async () => {
  const { fileStreams, nativeModule } = createPorts();
  nativeModule.deleteFile = rejectWithCode('ERR_FILE_NOT_FOUND');

  await expect(fileStreams.deleteFile(DOCUMENT_URI)).resolves.toBeUndefined();
});
