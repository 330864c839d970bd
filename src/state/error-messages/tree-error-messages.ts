import {
  CyclicMoveError,
  EmptySelectionError,
  NothingToUndoError,
  TrashEntryNotFoundError,
} from '@/domain/tree-errors';

export function getTreeErrorMessage(error: unknown): string | null {
  if (error instanceof CyclicMoveError) return "Can't move a folder into itself.";
  if (error instanceof EmptySelectionError) return 'These items no longer exist.';
  if (error instanceof NothingToUndoError) return "Can't undo, because the items or their folder have changed since.";
  if (error instanceof TrashEntryNotFoundError) return 'This item is no longer in Trash.';
  return null;
}
