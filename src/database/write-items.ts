import { LibraryLimitError } from '@/domain/errors';
import type { Item } from '@/domain/item';
import { MAX_LIBRARY_ITEM_COUNT } from '@/domain/limits';
import { splitIntoBatches, throwIfCancelled, type LongTaskOptions } from '@/domain/long-task';
import { InvalidTargetError, isValidTarget } from '@/domain/targets/is-valid-target';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { listStoredValues, STORED_COLUMN_NAMES } from './item-row';
import { WITH_BATCH } from './json-batch';
import { countItems } from './select-items';

/** Serializing one batch takes about 5 ms without a JIT. */
const BATCH_SIZE = 250;

const ROW_VALUES = STORED_COLUMN_NAMES.map((_, index) => `batch.value ->> ${index}`).join(', ');

const INSERT_SQL = `${WITH_BATCH} INSERT INTO items (${STORED_COLUMN_NAMES.join(', ')}) SELECT ${ROW_VALUES} FROM batch`;

const UPDATE_SQL = `${WITH_BATCH} UPDATE items SET (${STORED_COLUMN_NAMES.join(', ')}) = (${ROW_VALUES})
  FROM batch WHERE items.id = batch.value ->> 0`;

async function writeBatches(
  transaction: SqlTransaction,
  sql: string,
  items: readonly Item[],
  { signal, onProgress }: LongTaskOptions,
): Promise<void> {
  let completedCount = 0;
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
    throwIfCancelled(signal);
    const invalidItem = batch.find((item) => !isValidTarget(item.type, item.target));
    if (invalidItem !== undefined) {
      throw new InvalidTargetError(invalidItem.type, invalidItem.target);
    }
    await transaction.execute(sql, { rows: JSON.stringify(batch.map(listStoredValues)) });
    completedCount += batch.length;
    onProgress?.({ completedCount, totalCount: items.length });
  }
}

export async function assertLibraryCapacity(reader: SqlReader, addedItemCount: number): Promise<void> {
  const itemCount = (await countItems(reader)) + addedItemCount;
  if (itemCount > MAX_LIBRARY_ITEM_COUNT) {
    throw new LibraryLimitError(itemCount);
  }
}

/** Rejects an invalid target and a library above its limit. The caller guarantees that each parent exists. */
export async function insertItems(
  transaction: SqlTransaction,
  items: readonly Item[],
  options: LongTaskOptions = {},
): Promise<void> {
  if (items.length > 0) {
    await assertLibraryCapacity(transaction, items.length);
    await writeBatches(transaction, INSERT_SQL, items, options);
  }
}

/** Overwrites whole rows, so `items` must have been read in the same transaction. */
export function updateItems(transaction: SqlTransaction, items: readonly Item[]): Promise<void> {
  return writeBatches(transaction, UPDATE_SQL, items, {});
}

export async function updateOpenedAt(transaction: SqlTransaction, itemId: string, openedAt: number): Promise<void> {
  await transaction.execute('UPDATE items SET openedAt = $openedAt WHERE id = $itemId', { itemId, openedAt });
}
