import { insertTrashedRows, type TreeNode } from '@/database/clone-rows';
import { requireFolder } from '@/database/select-items';
import { deleteTrashedRows, selectTrashedNodes, selectUnusedSortIndex } from '@/database/trash';
import { ROOT_FOLDER_ID, type Item } from '@/domain/item';
import type { TrashScope } from '@/domain/trash';
import { TrashEntryNotFoundError } from '@/domain/tree-errors';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlTransaction } from '@/ports/sql-database';

import { createReplacementIds } from './create-replacement-ids';

/**
 * Returns each entry of `scope` to its original position, to the end of its folder when that position is taken, or to
 * the end of the root when the folder is gone. An id that is in the tree again, as after a Replace import, is replaced.
 * Resolves to the restored rows, parents first.
 */
export async function restoreTrashedRows(
  { idGenerator }: Pick<Dependencies, 'idGenerator'>,
  transaction: SqlTransaction,
  scope: TrashScope,
): Promise<TreeNode[]> {
  const trashedNodes = await selectTrashedNodes(transaction, scope);
  const replacementIds = await createReplacementIds(
    idGenerator,
    trashedNodes.filter((node) => node.isIdTaken),
  );
  const getRestoredId = (id: string): string => replacementIds.get(id) ?? id;
  const unusedSortIndex = await selectUnusedSortIndex(transaction);
  const nodes = trashedNodes.map((node, index): TreeNode => {
    const isOrphan = node.isTrashRoot && !node.hasParentInTree;
    const isDisplaced = isOrphan || (node.isTrashRoot && node.isPositionTaken);
    return {
      rowId: node.rowId,
      id: getRestoredId(node.id),
      parentId: isOrphan ? ROOT_FOLDER_ID : getRestoredId(node.parentId),
      sortIndex: isDisplaced ? unusedSortIndex + index : node.sortIndex,
    };
  });
  await insertTrashedRows(transaction, nodes);
  await deleteTrashedRows(transaction, scope);
  return nodes;
}

/** Resolves to the id of the first restored item, and the folder that now holds it. */
export function restoreFromTrash(
  dependencies: Pick<Dependencies, 'database' | 'idGenerator'>,
  scope: TrashScope,
): Promise<{ itemId: string; folder: Item }> {
  return dependencies.database.runTransaction(async (transaction) => {
    const [firstNode] = await restoreTrashedRows(dependencies, transaction, scope);
    if (firstNode === undefined) {
      throw new TrashEntryNotFoundError(scope.deletionId);
    }
    return { itemId: firstNode.id, folder: await requireFolder(transaction, firstNode.parentId) };
  });
}
