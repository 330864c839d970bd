import { moveSubtreesToTrash } from '@/database/trash';
import { EmptySelectionError } from '@/domain/tree-errors';
import type { SelectionResult } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';

/** Moves the subtrees of `itemIds` to Trash. Ids that no longer exist are skipped. */
export function trashItems(
  { database, clock, idGenerator }: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { itemIds }: { itemIds: readonly string[] },
): Promise<SelectionResult> {
  return database.runTransaction(async (transaction) => {
    const deletionId = idGenerator.createId();
    const itemCount = await moveSubtreesToTrash(transaction, { itemIds, deletionId, deletedAt: clock.getTime() });
    if (itemCount === 0) {
      throw new EmptySelectionError(itemIds.length);
    }
    return { itemCount, undoSteps: [{ kind: 'restoreDeletion', deletionId }] };
  });
}
