import { deleteInsertedItems } from '@/database/delete-inserted-items';
import { deletePlaylistLinks } from '@/database/playlist-links';
import { selectFolderIdsOutsideSubtrees, updatePositions } from '@/database/positions';
import { updateSettings } from '@/database/settings';
import { NothingToUndoError } from '@/domain/tree-errors';
import type { ItemPosition, UndoStep } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlTransaction } from '@/ports/sql-database';

import { restoreTrashedRows } from './organize/restore-from-trash';

/** An item stays where it is when its previous folder is gone, or now lies inside one of the moved items. */
async function restorePositions(transaction: SqlTransaction, positions: readonly ItemPosition[]): Promise<number> {
  const safeParentIds = new Set<string | null>(
    await selectFolderIdsOutsideSubtrees(transaction, {
      folderIds: positions.map((position) => position.parentId),
      itemIds: positions.map((position) => position.id),
    }),
  );
  return updatePositions(
    transaction,
    positions.filter((position) => safeParentIds.has(position.parentId)),
  );
}

/** Resolves to the number of changed items, links or settings. */
async function applyUndoStep(
  dependencies: Pick<Dependencies, 'idGenerator'>,
  transaction: SqlTransaction,
  step: UndoStep,
): Promise<number> {
  switch (step.kind) {
    case 'restoreDeletion':
      return (await restoreTrashedRows(dependencies, transaction, { deletionId: step.deletionId })).length;
    case 'restorePositions':
      return restorePositions(transaction, step.positions);
    case 'removeInsertedItems':
      return deleteInsertedItems(transaction, step.itemIds);
    case 'removePlaylistLinks':
      await deletePlaylistLinks(transaction, step.folderIds);
      return step.folderIds.length;
    case 'restoreSettings':
      await updateSettings(transaction, step.settings);
      return Object.keys(step.settings).length;
  }
}

/** Reverts as much of `undoSteps` as later changes allow, in one transaction. Rejects when none of it applies. */
export function undoChanges(
  dependencies: Pick<Dependencies, 'database' | 'idGenerator'>,
  undoSteps: readonly UndoStep[],
): Promise<void> {
  return dependencies.database.runTransaction(async (transaction) => {
    let changeCount = 0;
    for (const step of undoSteps) {
      changeCount += await applyUndoStep(dependencies, transaction, step);
    }
    if (changeCount === 0) {
      throw new NothingToUndoError(undoSteps.length);
    }
  });
}
