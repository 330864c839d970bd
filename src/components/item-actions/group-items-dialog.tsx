import type { ReactNode } from 'react';

import { groupItemsIntoFolder } from '@/services/organize/group-items-into-folder';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';

import { NameDialog } from '../name-dialog';

type GroupItemsDialogProps = { itemIds: string[]; parentId: string; onGrouped: () => void; onClose: () => void };

export function GroupItemsDialog({ itemIds, parentId, onGrouped, onClose }: GroupItemsDialogProps): ReactNode {
  const showUndoSnackbar = useUndoSnackbar();
  const grouping = useServiceMutation(groupItemsIntoFolder, {
    showsErrorInline: true,
    onSuccess({ folder, undoSteps }) {
      onClose();
      onGrouped();
      showUndoSnackbar(`Moved to “${folder.name}”`, undoSteps);
    },
  });
  return (
    <NameDialog
      title="New folder from selection"
      confirmLabel="Create"
      isBusy={grouping.isPending}
      saveError={grouping.error}
      onConfirm={(name) => grouping.run({ itemIds, parentId, name })}
      onClose={onClose}
    />
  );
}
