import { selectSortableIds, selectSortDestinations } from '@/database/select-sort-candidates';
import type { Item } from '@/domain/item';
import { findByName } from '@/domain/search/find-by-name';
import { EmptySelectionError } from '@/domain/tree-errors';
import type { ItemPosition, SelectionResult } from '@/domain/undo-step';
import { parseTypedName } from '@/domain/validate-name';
import type { Dependencies } from '@/ports/dependencies';

import { appendItem, createInsertionUndoStep } from '../append-items';
import { moveItemsInTransaction } from '../organize/move-items';

type AcceptedGroup = {
  /** `null` stands for the subfolder called `name`, which is created when it is missing. */
  destinationId: string | null;
  name: string;
  itemIds: string[];
};

type SortRequest = { folderId: string; groups: AcceptedGroup[] };

/** Moves the accepted groups out of `folderId`. An item that has left that folder since the proposal is skipped. */
export function applySort(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { folderId, groups }: SortRequest,
): Promise<SelectionResult> {
  return dependencies.database.runTransaction(async (transaction) => {
    const looseIds = new Set(await selectSortableIds(transaction, [folderId]));
    const existingFolders = await selectSortDestinations(transaction, folderId);
    const createdFolders: Item[] = [];

    async function ensureFolder(name: string): Promise<string> {
      let folder = findByName([...existingFolders, ...createdFolders], name);
      if (folder === null) {
        const draft = { type: 'folder', name, source: 'ai' } as const;
        folder = await appendItem(dependencies, transaction, { parentId: folderId, draft });
        createdFolders.push(folder);
      }
      return folder.id;
    }

    const positionsByGroup: ItemPosition[][] = [];
    for (const group of groups) {
      const itemIds = group.itemIds.filter((itemId) => looseIds.has(itemId));
      if (itemIds.length > 0) {
        const destinationId = group.destinationId ?? (await ensureFolder(parseTypedName(group.name)));
        positionsByGroup.push(await moveItemsInTransaction(dependencies, transaction, { itemIds, destinationId }));
      }
    }
    const positions = positionsByGroup.flat();
    if (positions.length === 0) {
      throw new EmptySelectionError(groups.flatMap((group) => group.itemIds).length);
    }
    return {
      itemCount: positions.length,
      undoSteps: [{ kind: 'restorePositions', positions }, createInsertionUndoStep(createdFolders)],
    };
  });
}
