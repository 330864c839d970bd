import { createFileDraft, type FileLink } from '@/domain/files/file-shortcut';
import type { UndoableResult } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';

import { appendItems, createInsertionUndoStep } from './append-items';

export type AddFileShortcutsRequest = { parentId: string; type: 'document' | 'file'; links: readonly FileLink[] };

export function addFileShortcuts(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { parentId, type, links }: AddFileShortcutsRequest,
): Promise<UndoableResult & { itemCount: number }> {
  const drafts = links.map((link) => createFileDraft(type, link));
  return dependencies.database.runTransaction(async (transaction) => {
    const items = await appendItems(dependencies, transaction, { parentId, drafts });
    return { itemCount: items.length, undoSteps: [createInsertionUndoStep(items)] };
  });
}
