import { RootFolderError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { TrashScope } from '@/domain/trash';
import type { SqlParameters, SqlReader, SqlTransaction } from '@/ports/sql-database';

import { TREE_NODE_COLUMNS, TREE_NODE_FIELDS, type TreeNode } from './clone-rows';
import { STORED_COLUMN_NAMES } from './item-row';
import { listJsonFields, selectJsonObjects } from './select-json-array';
import { createSelectionParameters, WITH_SUBTREES } from './select-subtrees';

type TrashedNode = TreeNode & {
  /** 1 when the tree holds an item with this id again. */
  isIdTaken: number;
  /** 1 for the deleted item itself, 0 for its descendants. */
  isTrashRoot: number;
  /** 1 when `parentId` is a folder in the tree. */
  hasParentInTree: number;
  /** 1 when another item now has this `parentId` and `sortIndex`. */
  isPositionTaken: number;
};

export function createScopeFilter({
  deletionId,
  trashRootId,
}: TrashScope): [condition: string, parameters: SqlParameters] {
  return trashRootId === undefined
    ? ['deletionId = $deletionId', { deletionId }]
    : ['deletionId = $deletionId AND trashRootId = $trashRootId', { deletionId, trashRootId }];
}

/** Moves `itemIds` and their descendants out of the tree. Resolves to the number of top-level items that existed. */
export async function moveSubtreesToTrash(
  transaction: SqlTransaction,
  { itemIds, deletionId, deletedAt }: { itemIds: readonly string[]; deletionId: string; deletedAt: number },
): Promise<number> {
  if (itemIds.includes(ROOT_FOLDER_ID)) {
    throw new RootFolderError('delete');
  }
  await transaction.execute(
    `${WITH_SUBTREES}
     INSERT INTO trashedItems (deletionId, trashRootId, deletedAt, ${STORED_COLUMN_NAMES.join(', ')})
     SELECT $deletionId, rootId, $deletedAt, ${STORED_COLUMN_NAMES.map((name) => `items.${name}`).join(', ')}
     FROM subtrees CROSS JOIN items ON items.rowid = itemRowId`,
    { ...createSelectionParameters(itemIds), deletionId, deletedAt },
  );
  await transaction.execute(
    'DELETE FROM items WHERE id IN (SELECT id FROM trashedItems WHERE deletionId = $deletionId)',
    { deletionId },
  );
  const [row] = await transaction.selectRows<{ itemCount: number }>(
    'SELECT count(*) AS itemCount FROM trashedItems WHERE deletionId = $deletionId AND id = trashRootId',
    { deletionId },
  );
  return row?.itemCount ?? 0;
}

/** In the order in which they were deleted, parents first. */
export function selectTrashedNodes(reader: SqlReader, scope: TrashScope): Promise<TrashedNode[]> {
  const [condition, parameters] = createScopeFilter(scope);
  const sql = `SELECT ${TREE_NODE_COLUMNS},
      original.id = trashRootId AS isTrashRoot,
      EXISTS (SELECT 1 FROM items WHERE items.id = original.id) AS isIdTaken,
      EXISTS (SELECT 1 FROM items WHERE items.id = original.parentId AND items.type = 'folder') AS hasParentInTree,
      EXISTS (
        SELECT 1 FROM items WHERE items.parentId = original.parentId
          AND (items.type <> 'folder') = (original.type <> 'folder') AND items.sortIndex = original.sortIndex
      ) AS isPositionTaken
    FROM trashedItems AS original WHERE ${condition} ORDER BY original.rowid`;
  const flagFields = listJsonFields(['isTrashRoot', 'isIdTaken', 'hasParentInTree', 'isPositionTaken']);
  return selectJsonObjects(reader, { fields: `${TREE_NODE_FIELDS}, ${flagFields}`, sql }, parameters);
}

/** A `sortIndex` above that of every item, in the tree or in Trash. It is the end of any folder. */
export async function selectUnusedSortIndex(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ sortIndex: number }>(
    `SELECT max(sortIndex) + 1 AS sortIndex
     FROM (SELECT sortIndex FROM items UNION ALL SELECT sortIndex FROM trashedItems)`,
  );
  return row?.sortIndex ?? 0;
}

export async function deleteTrashedRows(transaction: SqlTransaction, scope: TrashScope): Promise<void> {
  const [condition, parameters] = createScopeFilter(scope);
  await transaction.execute(`DELETE FROM trashedItems WHERE ${condition}`, parameters);
}

export async function deleteAllTrashedRows(transaction: SqlTransaction): Promise<void> {
  await transaction.execute('DELETE FROM trashedItems');
}

/** Resolves to the number of deleted rows. It reads only the index of entries when none has expired. */
export function deleteTrashedRowsUpTo(transaction: SqlTransaction, latestDeletedAt: number): Promise<number> {
  return transaction.execute(
    `DELETE FROM trashedItems WHERE deletionId IN (
       SELECT deletionId FROM trashedItems WHERE id = trashRootId AND deletedAt <= $latestDeletedAt
     )`,
    { latestDeletedAt },
  );
}
