import { formatCount } from '@/domain/format';
import { moveItems } from '@/services/move-items';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';

/** Returns a function that moves items and offers Undo. */
export function useMoveItems(onMoved?: () => void): (request: { itemIds: string[]; destinationId: string }) => void {
  const showUndo = useUndoSnackbar();
  return useServiceMutation(moveItems, {
    onSuccess({ itemCount, undoSteps }) {
      onMoved?.();
      showUndo(`${formatCount(itemCount, 'item')} moved`, undoSteps);
    },
  }).run;
}
