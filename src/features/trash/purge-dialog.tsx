import type { ReactNode } from 'react';

import { ErrorBanner } from '@/components/inline-error';
import type { TrashEntry } from '@/domain/trash';
import { deleteTrashEntry, emptyTrash } from '@/services/organize/purge-trash';
import { useServiceMutation } from '@/state/use-service-mutation';
import { ConfirmDialog } from '@/ui/dialog';

import { describePermanentDeletion } from './describe-trash';
import { useTrashSummary } from './use-trash-summary';

type PurgeDialogProps = {
  /** `null` empties the whole Trash. */
  entry: TrashEntry | null;
  onClose: () => void;
};

export function PurgeDialog({ entry, onClose }: PurgeDialogProps): ReactNode {
  const summary = useTrashSummary(entry);
  const { run, isPending, error } = useServiceMutation(
    (dependencies) => (entry === null ? emptyTrash(dependencies) : deleteTrashEntry(dependencies, entry)),
    { onSuccess: onClose, showsErrorInline: true },
  );
  return (
    <ConfirmDialog
      isDanger
      title={entry === null ? 'Empty Trash?' : `Delete “${entry.name}” forever?`}
      message={summary ? describePermanentDeletion(summary) : "This can't be undone."}
      confirmLabel="Delete forever"
      isBusy={isPending}
      onConfirm={run}
      onClose={onClose}
    >
      {error && <ErrorBanner error={error} />}
    </ConfirmDialog>
  );
}
