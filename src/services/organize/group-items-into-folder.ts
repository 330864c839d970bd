import type { Item } from '@/domain/item';
import { EmptySelectionError } from '@/domain/tree-errors';
import type { SelectionResult } from '@/domain/undo-step';
import { parseTypedName } from '@/domain/validate-name';
import type { Dependencies } from '@/ports/dependencies';

import { moveItemsInTransaction } from './move-items';
import { appendItem, createInsertionUndoStep } from '../append-items';

/** Creates folder `name` in `parentId` and moves `itemIds` into it. */
export function groupItemsIntoFolder(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { itemIds, parentId, name }: { itemIds: readonly string[]; parentId: string; name: string },
): Promise<SelectionResult & { folder: Item }> {
  return dependencies.database.runTransaction(async (transaction) => {
    const draft = { type: 'folder', name: parseTypedName(name) } as const;
    const folder = await appendItem(dependencies, transaction, { parentId, draft });
    const positions = await moveItemsInTransaction(dependencies, transaction, { itemIds, destinationId: folder.id });
    if (positions.length === 0) {
      throw new EmptySelectionError(itemIds.length);
    }
    return {
      folder,
      itemCount: positions.length,
      undoSteps: [{ kind: 'restorePositions', positions }, createInsertionUndoStep([folder])],
    };
  });
}
