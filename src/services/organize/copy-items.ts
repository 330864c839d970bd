import { insertCopies, selectSubtreeNodes, type TreeNode } from '@/database/clone-rows';
import { requireFolder, selectNextSortIndex } from '@/database/select-items';
import { assertLibraryCapacity } from '@/database/write-items';
import { RootFolderError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { EmptySelectionError } from '@/domain/tree-errors';
import type { SelectionResult } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';

import { createReplacementIds } from './create-replacement-ids';
import type { TransferRequest } from './move-items';
import { createInsertionUndoStep } from '../append-items';

/**
 * Copies the subtrees of `itemIds`, in that order, to the end of `destinationId`. They are read before the first
 * insertion, so a folder copied into itself yields one finite copy. Ids that no longer exist are skipped.
 */
export function copyItems(
  { database, clock, idGenerator }: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { itemIds, destinationId }: TransferRequest,
): Promise<SelectionResult> {
  return database.runTransaction(async (transaction) => {
    if (itemIds.includes(ROOT_FOLDER_ID)) {
      throw new RootFolderError('copy');
    }
    await requireFolder(transaction, destinationId);
    const originals = await selectSubtreeNodes(transaction, itemIds);
    if (originals.length === 0) {
      throw new EmptySelectionError(itemIds.length);
    }
    // Each id is a native call, so an oversized copy is refused before they are created.
    await assertLibraryCapacity(transaction, originals.length);
    const copyIds = await createReplacementIds(idGenerator, originals);
    const firstSortIndex = await selectNextSortIndex(transaction, destinationId);
    // Top-level items come first, and only they have a parent that is not copied.
    const copies = originals.map(({ rowId, id, parentId, sortIndex }, index): TreeNode => ({
      rowId,
      id: copyIds.get(id) as string,
      parentId: copyIds.get(parentId) ?? destinationId,
      sortIndex: copyIds.has(parentId) ? sortIndex : firstSortIndex + index,
    }));
    await insertCopies(transaction, copies, clock.getTime());
    return {
      itemCount: copies.filter((copy) => copy.parentId === destinationId).length,
      undoSteps: [createInsertionUndoStep(copies)],
    };
  });
}
