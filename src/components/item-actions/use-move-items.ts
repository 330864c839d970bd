import { requireFolder } from '@/database/select-items';
import { formatCount } from '@/domain/format';
import { moveItems } from '@/services/organize/move-items';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';

type MoveRequest = { itemIds: string[]; destinationId: string };

/** Returns a function that moves items, names their destination and offers Undo. */
export function useMoveItems(onMoved?: () => void): (request: MoveRequest) => void {
  const showUndoSnackbar = useUndoSnackbar();
  return useServiceMutation(
    async (dependencies, request: MoveRequest) => ({
      destination: await requireFolder(dependencies.database, request.destinationId),
      ...(await moveItems(dependencies, request)),
    }),
    {
      pendingText: 'Moving…',
      onSuccess({ destination, itemCount, undoSteps }) {
        onMoved?.();
        showUndoSnackbar(`${formatCount(itemCount, 'item')} moved to “${destination.name}”`, undoSteps);
      },
    },
  ).run;
}
