import { insertTrashedRows, type TreeNode } from '@/database/clone-rows';
import { selectNextSortIndex } from '@/database/select-items';
import { deleteTrashedRows, selectTrashedNodes, type TrashScope } from '@/database/trash';
import { ItemNotFoundError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { TrashEntryKey } from '@/domain/trash';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlTransaction } from '@/ports/sql-database';

import { createReplacementIds } from './create-replacement-ids';

export type RestoredItem = Pick<TreeNode, 'id' | 'parentId'>;

/**
 * Returns each entry of `scope` to its original position, or to the end of the root when its folder is gone. An id
 * that is in the tree again, as after a Replace import, is replaced. Resolves to the restored rows, parents first.
 */
export async function restoreTrashedRows(
  { idGenerator }: Pick<Dependencies, 'idGenerator'>,
  transaction: SqlTransaction,
  scope: TrashScope,
): Promise<RestoredItem[]> {
  const trashedNodes = await selectTrashedNodes(transaction, scope);
  const replacementIds = await createReplacementIds(
    idGenerator,
    trashedNodes.filter((node) => node.isIdTaken),
  );
  const getRestoredId = (id: string): string => replacementIds.get(id) ?? id;
  const firstRootSortIndex = await selectNextSortIndex(transaction, ROOT_FOLDER_ID);
  const nodes = trashedNodes.map(
    ({ rowId, id, parentId, sortIndex, isTrashRoot, hasParentInTree }, index): TreeNode => {
      const isOrphan = isTrashRoot && !hasParentInTree;
      return {
        rowId,
        id: getRestoredId(id),
        parentId: isOrphan ? ROOT_FOLDER_ID : getRestoredId(parentId),
        sortIndex: isOrphan ? firstRootSortIndex + index : sortIndex,
      };
    },
  );
  await insertTrashedRows(transaction, nodes);
  await deleteTrashedRows(transaction, scope);
  return nodes;
}

/** Restores one entry with its subtree, and resolves to its id and folder in the tree. */
export function restoreFromTrash(
  dependencies: Pick<Dependencies, 'database' | 'idGenerator'>,
  { deletionId, trashRootId }: TrashEntryKey,
): Promise<RestoredItem> {
  return dependencies.database.runTransaction(async (transaction) => {
    const [restoredItem] = await restoreTrashedRows(dependencies, transaction, { deletionId, trashRootId });
    if (restoredItem === undefined) {
      throw new ItemNotFoundError(trashRootId);
    }
    return { id: restoredItem.id, parentId: restoredItem.parentId };
  });
}
