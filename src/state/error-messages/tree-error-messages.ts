import { CyclicMoveError, EmptySelectionError, NothingToUndoError } from '@/domain/tree-errors';

export function getTreeErrorMessage(error: unknown): string | null {
  if (error instanceof CyclicMoveError) return "Can't move a folder into itself.";
  if (error instanceof EmptySelectionError) return 'These items no longer exist.';
  if (error instanceof NothingToUndoError) return "Can't undo, because the items or their folder have changed since.";
  return null;
}
