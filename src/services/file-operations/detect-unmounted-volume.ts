import { VolumeUnmountedError } from '@/domain/files/file-errors';
import { isOnUnmountedVolume } from '@/domain/files/storage-location';
import type { DeviceStorage } from '@/ports/device-storage';

/** A removed card surfaces as any I/O error. This replaces that error when the volume of one of `uris` is gone. */
export async function detectUnmountedVolume<Result>(
  deviceStorage: DeviceStorage,
  uris: readonly string[],
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const volumes = await deviceStorage.listVolumes();
    const unmountedUri = uris.find((uri) => isOnUnmountedVolume(uri, volumes));
    throw unmountedUri === undefined ? error : new VolumeUnmountedError(unmountedUri);
  }
}
