import { selectFileTargets } from '@/database/file-shortcuts';
import { selectItemsByIds } from '@/database/select-items';
import type { MissingReason } from '@/domain/files/file-errors';
import type { Item } from '@/domain/item';
import { createYieldPoint, splitIntoBatches, type LongTaskOptions } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';

import { createTargetChecker } from './create-target-checker';

const BATCH_SIZE = 100;

export type MissingDocument = { item: Item; reason: MissingReason };

/** The document and file shortcuts that cannot be opened, by name. */
export async function findMissingDocuments(
  dependencies: Pick<Dependencies, 'appFiles' | 'database' | 'deviceStorage'>,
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
