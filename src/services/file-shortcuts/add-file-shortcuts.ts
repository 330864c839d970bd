import { selectChildFileTargets } from '@/database/file-shortcuts';
import { createFileDraft, type FileLink } from '@/domain/files/file-shortcut';
import type { Item } from '@/domain/item';
import type { UndoableResult } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';

import { appendItems, createInsertionUndoStep } from '../append-items';

type AddFileShortcutsRequest = { parentId: string; type: 'document' | 'file'; links: readonly FileLink[] };
type AddFileShortcutsResult = UndoableResult & { addedItems: Item[]; skippedCount: number };

/** Appends a shortcut for each of `links` to `parentId`, and skips those that have one in that folder. */
export function addFileShortcuts(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { parentId, type, links }: AddFileShortcutsRequest,
): Promise<AddFileShortcutsResult> {
  return dependencies.database.runTransaction(async (transaction) => {
    const presentTargets = new Set(await selectChildFileTargets(transaction, parentId));
    const drafts = links.filter((link) => !presentTargets.has(link.target)).map((link) => createFileDraft(type, link));
    const addedItems = await appendItems(dependencies, transaction, { parentId, drafts });
    return {
      addedItems,
      skippedCount: links.length - addedItems.length,
      undoSteps: addedItems.length === 0 ? [] : [createInsertionUndoStep(addedItems)],
    };
  });
}
