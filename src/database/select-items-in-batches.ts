import type { Item } from '@/domain/item';
import { splitIntoBatches, throwIfCancelled } from '@/domain/long-task';
import type { SqlReader } from '@/ports/sql-database';

import { selectItemsByIds } from './select-items';

const BATCH_SIZE = 500;

/** `selectItemsByIds` for any number of ids. Each batch is parsed in its own JavaScript task. */
export async function selectItemsInBatches(
  reader: SqlReader,
  itemIds: readonly string[],
  signal?: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  for (const batch of splitIntoBatches(itemIds, BATCH_SIZE)) {
    throwIfCancelled(signal);
    items.push(...(await selectItemsByIds(reader, batch)));
  }
  return items;
}
