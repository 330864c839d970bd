import type { Item } from '@/domain/item';
import { splitIntoBatches } from '@/domain/long-task';
import type { ItemPosition } from '@/domain/undo-step';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { WITH_BATCH } from './json-batch';
import { listJsonFields, selectJsonArray, selectJsonObjects } from './select-json-array';
import { createSelectionParameters, WITH_SUBTREES } from './select-subtrees';

const BATCH_SIZE = 2_000;

const POSITION_COLUMN_NAMES = [
  'id',
  'parentId',
  'sortIndex',
  'source',
  'sourceRef',
  'updatedAt',
] as const satisfies (keyof ItemPosition)[];

const POSITION_FIELDS = listJsonFields([...POSITION_COLUMN_NAMES, 'type']);

const UPDATE_POSITIONS_SQL = `${WITH_BATCH} UPDATE items
  SET ${POSITION_COLUMN_NAMES.slice(1)
    .map((name) => `${name} = batch.value ->> '${name}'`)
    .join(', ')}
  FROM batch WHERE items.id = batch.value ->> 'id'`;

/** In the order of `itemIds`, without ids that do not exist or that lie inside another selected folder. */
export function selectTopLevelPositions(
  reader: SqlReader,
  itemIds: readonly string[],
): Promise<(ItemPosition & Pick<Item, 'type'>)[]> {
  const sql = `${WITH_SUBTREES}
    SELECT items.* FROM topLevelItems CROSS JOIN items ON items.rowid = itemRowId ORDER BY selectionIndex`;
  return selectJsonObjects(reader, { fields: POSITION_FIELDS, sql }, createSelectionParameters(itemIds));
}

/** Those of `folderIds` that exist outside the subtrees of `itemIds`. Moving any of the items there makes no cycle. */
export function selectFolderIdsOutsideSubtrees(
  reader: SqlReader,
  { folderIds, itemIds }: { folderIds: readonly (string | null)[]; itemIds: readonly string[] },
): Promise<string[]> {
  return selectJsonArray(
    reader,
    `${WITH_SUBTREES}
     SELECT json_group_array(items.id) AS json
     FROM json_each($folderIds) AS candidate CROSS JOIN items ON items.id = candidate.value
     WHERE items.type = 'folder' AND items.id NOT IN enclosedFolders`,
    { ...createSelectionParameters(itemIds), folderIds: JSON.stringify([...new Set(folderIds)]) },
  );
}

/** Resolves to the number of updated items. The caller guarantees that each parent exists and that no cycle results. */
export async function updatePositions(
  transaction: SqlTransaction,
  positions: readonly ItemPosition[],
): Promise<number> {
  let updatedCount = 0;
  for (const batch of splitIntoBatches(positions, BATCH_SIZE)) {
    updatedCount += await transaction.execute(UPDATE_POSITIONS_SQL, { rows: JSON.stringify(batch) });
  }
  return updatedCount;
}

/** Sets each item's `sortIndex` to its index in `orderedIds`. */
export async function updateSortIndexes(transaction: SqlTransaction, orderedIds: readonly string[]): Promise<void> {
  await transaction.execute(
    `UPDATE items SET sortIndex = ordered.key FROM json_each($orderedIds) AS ordered
     WHERE items.id = ordered.value AND sortIndex <> ordered.key`,
    { orderedIds: JSON.stringify(orderedIds) },
  );
}
