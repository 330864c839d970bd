import { LibraryLimitError } from '@/domain/errors';
import type { Item } from '@/domain/item';
import { MAX_LIBRARY_ITEM_COUNT } from '@/domain/limits';
import { createYieldPoint, splitIntoBatches, type LongTaskOptions } from '@/domain/long-task';
import { InvalidTargetError, isValidTarget } from '@/domain/targets/is-valid-target';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { listStoredValues, STORED_COLUMN_NAMES } from './item-row';
import { WITH_BATCH } from './json-batch';
import { countItems } from './select-items';

const SLICE_SIZE = 100;
/** In characters of JSON. Each statement journals every index page that it changes, so a few large ones are faster. */
const MIN_BATCH_LENGTH = 1_000_000;

const ROW_VALUES = STORED_COLUMN_NAMES.map((_, index) => `batch.value ->> ${index}`).join(', ');

const INSERT_SQL = `${WITH_BATCH} INSERT INTO items (${STORED_COLUMN_NAMES.join(', ')}) SELECT ${ROW_VALUES} FROM batch`;

const UPDATE_SQL = `${WITH_BATCH} UPDATE items SET (${STORED_COLUMN_NAMES.join(', ')}) = (${ROW_VALUES})
  FROM batch WHERE items.id = batch.value ->> 0`;

function serializeItem(item: Item): string {
  if (!isValidTarget(item.type, item.target)) {
    throw new InvalidTargetError(item.type, item.target);
  }
  return JSON.stringify(listStoredValues(item));
}

async function writeBatches(
  transaction: SqlTransaction,
  sql: string,
  items: readonly Item[],
  { signal, onProgress }: LongTaskOptions,
): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);
  let rows = '';
  let completedCount = 0;
  for (const slice of splitIntoBatches(items, SLICE_SIZE)) {
    await yieldIfDue();
    rows += `${rows === '' ? '' : ','}${slice.map(serializeItem).join(',')}`;
    completedCount += slice.length;
    if (rows.length >= MIN_BATCH_LENGTH || completedCount === items.length) {
      await transaction.execute(sql, { rows: `[${rows}]` });
      rows = '';
    }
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
