import type { ReactNode } from 'react';

import { selectItem } from '@/database/select-items';
import { summarizeSubtrees } from '@/database/select-subtrees';
import { formatCount } from '@/domain/format';
import { TRASH_RETENTION_DAYS } from '@/domain/trash';
import type { SqlReader } from '@/ports/sql-database';
import { trashItems } from '@/services/organize/trash-items';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';
import { ConfirmDialog } from '@/ui/dialog';

import { ErrorText } from '../inline-error';

async function describeDeletion(reader: SqlReader, itemIds: string[]): Promise<{ title: string; message: string }> {
  const { itemCount, descendantCount, storedFileCount } = await summarizeSubtrees(reader, itemIds);
  const [firstId = ''] = itemIds;
  const onlyItem = itemIds.length === 1 ? await selectItem(reader, firstId) : null;
  const sentences = [
    descendantCount > 0 && `This includes ${formatCount(descendantCount, 'item')} inside.`,
    storedFileCount > 0
      ? `${formatCount(storedFileCount, 'file')} stored in this app ${storedFileCount === 1 ? 'goes' : 'go'} too, and you may have no other copy.`
      : 'Your apps and files are not touched.',
    `Trash keeps deleted items for ${TRASH_RETENTION_DAYS} days.`,
  ];
  return {
    title: onlyItem === null ? `Delete ${formatCount(itemCount, 'item')}?` : `Delete “${onlyItem.name}”?`,
    message: sentences.filter(Boolean).join(' '),
  };
}

type DeleteItemsDialogProps = { itemIds: string[]; onDeleted: () => void; onClose: () => void };

export function DeleteItemsDialog({ itemIds, onDeleted, onClose }: DeleteItemsDialogProps): ReactNode {
  const showUndoSnackbar = useUndoSnackbar();
  const descriptionQuery = useDatabaseQuery(
    ['deletion', itemIds.join()],
    (reader) => describeDeletion(reader, itemIds),
    {
      gcTime: 0,
    },
  );
  const deletion = useServiceMutation(trashItems, {
    showsErrorInline: true,
    onSuccess({ itemCount, undoSteps }) {
      onClose();
      onDeleted();
      showUndoSnackbar(`${formatCount(itemCount, 'item')} moved to Trash`, undoSteps);
    },
  });
  if (descriptionQuery.isPending) {
    return null;
  }
  const error = deletion.error ?? descriptionQuery.error;
  return (
    <ConfirmDialog
      isDanger
      title="Delete?"
      {...descriptionQuery.data}
      confirmLabel="Delete"
      isBusy={deletion.isPending}
      onConfirm={() => deletion.run({ itemIds })}
      onClose={onClose}
    >
      {error && <ErrorText error={error} />}
    </ConfirmDialog>
  );
}
