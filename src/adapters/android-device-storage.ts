import { PermissionsAndroid, Platform } from 'react-native';

import { throwIfCancelled } from '@/domain/long-task';
import type { CopyOptions, DeviceStorage } from '@/ports/device-storage';

import { ANDROID_11_API_LEVEL } from './android-api-levels';
import { translateStorageErrors } from './translate-storage-errors';
import { requireDeviceStorageModule } from '../../modules/device-storage/device-storage-module';

export function createAndroidDeviceStorage(): DeviceStorage {
  const storage = requireDeviceStorageModule();
  let lastTaskId = 0;

  async function runTask<Result>(
    startTask: (taskId: number) => Promise<Result>,
    { signal, onProgress }: CopyOptions = {},
  ): Promise<Result> {
    throwIfCancelled(signal);
    const taskId = ++lastTaskId;
    const cancelTask = (): void => storage.cancelTask(taskId);
    const subscription = storage.addListener('onProgress', (progress) => {
      if (progress.taskId === taskId) {
        onProgress?.(progress.readBytes);
      }
    });
    signal?.addEventListener('abort', cancelTask);
    try {
      return await startTask(taskId);
    } finally {
      signal?.removeEventListener('abort', cancelTask);
      subscription.remove();
    }
  }

  return {
    hasPermission: () => storage.hasPermission(),
    async requestPermission() {
      if (Number(Platform.Version) < ANDROID_11_API_LEVEL) {
        const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PermissionsAndroid.PERMISSIONS;
        await PermissionsAndroid.requestMultiple([READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE]);
      }
    },
    openPermissionSettings: () => storage.openPermissionSettings(),
    listVolumes: () => storage.listVolumes(),
    subscribeToVolumeChanges(listener) {
      const subscription = storage.addListener('onVolumesChange', () => listener());
      return () => subscription.remove();
    },
    listDirectory: (uri) => translateStorageErrors(uri, storage.listDirectory(uri)),
    // Providers report a deleted document with exceptions of every kind.
    getEntry: (uri) => storage.getEntry(uri).catch(() => null),
    createDirectory: (uri, name) => translateStorageErrors(uri, storage.createEntry(uri, name, true)),
    createFile: (uri, name) => translateStorageErrors(uri, storage.createEntry(uri, name, false)),
    copyContent: (sourceUri, destinationUri, options) =>
      translateStorageErrors(
        sourceUri,
        runTask((taskId) => storage.copyContent(taskId, sourceUri, destinationUri), options),
      ),
    computeChecksum: (uri, options) =>
      translateStorageErrors(
        uri,
        runTask((taskId) => storage.computeChecksum(taskId, uri), options),
      ),
    renameEntry: (uri, name) => translateStorageErrors(uri, storage.renameEntry(uri, name)),
    async moveEntry(uri, directoryUri, name) {
      const hasPaths = uri.startsWith('file:') && directoryUri.startsWith('file:');
      return hasPaths ? translateStorageErrors(uri, storage.moveFile(uri, directoryUri, name)) : null;
    },
    deleteEntry: (uri) => translateStorageErrors(uri, storage.deleteEntry(uri)),
    // expo-image downsamples a local picture to the size of its view, and draws a frame of a local video.
    getThumbnailUri: ({ uri, mimeType }) => (/^(?:image|video)\//.test(mimeType ?? '') ? uri : null),
  };
}
