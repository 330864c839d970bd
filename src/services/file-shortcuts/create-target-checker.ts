import type { MissingReason } from '@/domain/files/file-errors';
import { isOnUnmountedVolume } from '@/domain/files/storage-location';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import type { Dependencies } from '@/ports/dependencies';

/** Returns a function that tells why a target cannot be opened, or `null` when it can. */
export async function createTargetChecker({
  appFiles,
  deviceStorage,
}: Pick<Dependencies, 'appFiles' | 'deviceStorage'>): Promise<(target: string) => Promise<MissingReason | null>> {
  const [volumes, hasPermission] = await Promise.all([deviceStorage.listVolumes(), deviceStorage.hasPermission()]);
  return async (target) => {
    if (isAppFileReference(target)) {
      return (await appFiles.hasFile(target)) ? null : 'notFound';
    }
    if (isOnUnmountedVolume(target, volumes)) {
      return 'cardRemoved';
    }
    if (target.startsWith('file:') && !hasPermission) {
      return 'permissionDenied';
    }
    return (await deviceStorage.getEntry(target)) === null ? 'notFound' : null;
  };
}
