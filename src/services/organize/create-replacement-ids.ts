import { createYieldPoint, splitIntoBatches } from '@/domain/long-task';
import type { IdGenerator } from '@/ports/id-generator';

/** Each id is one synchronous native call. */
const BATCH_SIZE = 200;

/** A new id for each of `items`, by its current id. */
export async function createReplacementIds(
  idGenerator: IdGenerator,
  items: readonly { id: string }[],
): Promise<Map<string, string>> {
  const yieldIfDue = createYieldPoint();
  const replacementIds = new Map<string, string>();
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    batch.forEach(({ id }) => replacementIds.set(id, idGenerator.createId()));
    await yieldIfDue();
  }
  return replacementIds;
}
