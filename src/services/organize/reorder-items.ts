import { updateSortIndexes } from '@/database/positions';
import { selectChildIds } from '@/database/select-children';
import type { Dependencies } from '@/ports/dependencies';

type ReorderRequest = {
  folderId: string;
  itemIds: readonly string[];
  /** `null`, or an id that is not in the folder, stands for the end. */
  beforeItemId: string | null;
};

/** Changes the manual order of a folder. The items of `itemIds` keep their order relative to each other. */
export function reorderItems(
  { database }: Pick<Dependencies, 'database'>,
  { folderId, itemIds, beforeItemId }: ReorderRequest,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const childIds = await selectChildIds(transaction, { id: folderId, folderStyle: null });
    const movedIds = new Set(itemIds);
    const isStationary = (id: string): boolean => !movedIds.has(id);
    const beforeIndex = childIds.findIndex((id) => id === beforeItemId);
    const splitIndex = beforeIndex === -1 ? childIds.length : beforeIndex;
    await updateSortIndexes(transaction, [
      ...childIds.slice(0, splitIndex).filter(isStationary),
      ...childIds.filter((id) => movedIds.has(id)),
      ...childIds.slice(splitIndex).filter(isStationary),
    ]);
  });
}
