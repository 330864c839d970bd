import { PermissionsAndroid, Platform } from 'react-native';

import { CancelledError, FileNotFoundError, StorageFullError } from '@/domain/errors';
import { FileAccessError, FileExistsError } from '@/domain/files/file-errors';

import { createAndroidDeviceStorage } from './android-device-storage';

const mockNativeModule = {
  addListener: jest.fn(),
  cancelTask: jest.fn(),
  copyContent: jest.fn(),
  getEntry: jest.fn(),
  listDirectory: jest.fn(),
  moveFile: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

function setApiLevel(apiLevel: number) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.resetAllMocks();
  mockNativeModule.addListener.mockReturnValue({ remove: jest.fn() });
});

test.each([
  ['ERR_FILE_NOT_FOUND', FileNotFoundError],
  ['ERR_ACCESS_DENIED', FileAccessError],
  ['ERR_FILE_EXISTS', FileExistsError],
  ['ERR_STORAGE_FULL', StorageFullError],
  ['ERR_CANCELLED', CancelledError],
])('translates %s', async (code, expectedClass) => {
  mockNativeModule.listDirectory.mockRejectedValue({ code });

  await expect(createAndroidDeviceStorage().listDirectory('file:///sdcard')).rejects.toBeInstanceOf(expectedClass);
});

test('treats any failure to describe an entry as its absence', async () => {
  mockNativeModule.getEntry.mockRejectedValue({ code: 'ERR_FILE_IO' });

  expect(await createAndroidDeviceStorage().getEntry('content://cloud.example/document/1')).toBeNull();
});

test('reports the progress of its own copy only', async () => {
  const onProgress = jest.fn();
  const copy = createAndroidDeviceStorage().copyContent('file:///a', 'file:///b', { onProgress });
  const [[, emitProgress]] = mockNativeModule.addListener.mock.calls;

  emitProgress({ taskId: 1, readBytes: 10 });
  emitProgress({ taskId: 2, readBytes: 99 });
  await copy;

  expect(onProgress.mock.calls).toEqual([[10]]);
});

test('cancels the native copy when the signal aborts', async () => {
  const controller = new AbortController();
  const copy = createAndroidDeviceStorage().copyContent('file:///a', 'file:///b', { signal: controller.signal });

  controller.abort();
  await copy;

  expect(mockNativeModule.cancelTask).toHaveBeenCalledWith(1);
});

test('does not move a document by path', async () => {
  expect(await createAndroidDeviceStorage().moveEntry('content://a/document/1', 'file:///sdcard', 'b')).toBeNull();
});

test.each([
  [29, 1],
  [30, 0],
])('at API level %d, shows the runtime prompt %d times', async (apiLevel, expectedCallCount) => {
  setApiLevel(apiLevel);
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();

  await createAndroidDeviceStorage().requestPermission();

  expect(requestMultiple).toHaveBeenCalledTimes(expectedCallCount);
});
