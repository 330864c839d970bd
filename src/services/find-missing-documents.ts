import { selectFileTargets } from '@/database/file-shortcuts';
import { selectItemsByIds } from '@/database/select-items';
import type { MissingReason } from '@/domain/files/file-errors';
import { isOnUnmountedVolume } from '@/domain/files/storage-location';
import type { Item } from '@/domain/item';
import { createYieldPoint, splitIntoBatches, type LongTaskOptions } from '@/domain/long-task';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import type { Dependencies } from '@/ports/dependencies';

const BATCH_SIZE = 100;

type FileDependencies = Pick<Dependencies, 'appFiles' | 'deviceStorage'>;

export type MissingDocument = { item: Item; reason: MissingReason };

/** Returns a function that tells why a target cannot be opened, or `null` when it can. */
export async function createTargetChecker({
  appFiles,
  deviceStorage,
}: FileDependencies): Promise<(target: string) => Promise<MissingReason | null>> {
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

/** The document and file shortcuts that cannot be opened, by name. */
export async function findMissingDocuments(
  dependencies: FileDependencies & Pick<Dependencies, 'database'>,
  { signal, onProgress }: LongTaskOptions = {},
): Promise<MissingDocument[]> {
  const yieldIfDue = createYieldPoint(signal);
  const checkTarget = await createTargetChecker(dependencies);
  const shortcuts = await selectFileTargets(dependencies.database);
  const missingDocuments: MissingDocument[] = [];
  let completedCount = 0;
  for (const batch of splitIntoBatches(shortcuts, BATCH_SIZE)) {
    const reasonsById = new Map(
      await Promise.all(batch.map(async ({ id, target }) => [id, await checkTarget(target)] as const)),
    );
    const missingIds = batch.map(({ id }) => id).filter((id) => reasonsById.get(id) !== null);
    for (const item of await selectItemsByIds(dependencies.database, missingIds)) {
      missingDocuments.push({ item, reason: reasonsById.get(item.id) ?? 'notFound' });
    }
    completedCount += batch.length;
    onProgress?.({ completedCount, totalCount: shortcuts.length });
    await yieldIfDue();
  }
  return missingDocuments;
}
