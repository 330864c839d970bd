import type { ReactNode } from 'react';

import { formatSelection } from '@/domain/files/describe-entry';
import type { FileEntry } from '@/domain/files/file-entry';
import { formatCount } from '@/domain/format';
import { deleteEntries } from '@/services/file-operations/delete-entries';
import { useLongTask } from '@/state/use-long-task';
import { useErrorReporter } from '@/state/use-service-mutation';
import { ConfirmDialog } from '@/ui/dialog';
import { ProgressDialog } from '@/ui/progress';
import { useSnackbar } from '@/ui/snackbar';

type DeleteEntriesDialogProps = {
  entries: readonly FileEntry[];
  /** Also called after a failure or cancellation, by which time some entries may be gone. */
  onFinished: () => void;
  onClose: () => void;
};

export function DeleteEntriesDialog({ entries, onFinished, onClose }: DeleteEntriesDialogProps): ReactNode {
  const showSnackbar = useSnackbar();
  const reportError = useErrorReporter();
  const deletion = useLongTask(deleteEntries, {
    onSuccess() {
      onFinished();
      showSnackbar({ text: `${formatCount(entries.length, 'item')} deleted` });
    },
    onError(error) {
      onFinished();
      reportError(error);
    },
  });
  if (deletion.isPending) {
    return (
      <ProgressDialog
        title={`Deleting ${formatSelection(entries)}`}
        progress={deletion.progress}
        onCancel={deletion.cancel}
      />
    );
  }
  const scope = entries.some((entry) => entry.isDirectory) ? 'Everything inside is deleted too. ' : '';
  return (
    <ConfirmDialog
      isDanger
      title={`Delete ${formatSelection(entries)}?`}
      message={`${scope}Deleted files don't go to Trash, so this can't be undone.`}
      confirmLabel="Delete"
      onConfirm={() => deletion.run(entries)}
      onClose={onClose}
    />
  );
}
