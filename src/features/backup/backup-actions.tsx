import { useState, type ReactNode } from 'react';

import { deleteBackup } from '@/database/backups';
import type { LocalBackup } from '@/domain/backup/local-backup';
import { formatCount } from '@/domain/format';
import { useServiceMutation } from '@/state/use-service-mutation';
import { ConfirmDialog } from '@/ui/dialog';
import { ListRow } from '@/ui/list-row';
import { RowGroup } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { useSnackbar } from '@/ui/snackbar';

import { describeBackup, formatDateTime } from './format-backup';

type BackupActionsProps = { backup: LocalBackup; onRestore: (backupId: string) => void; onClose: () => void };

/** The sheet of one backup, and the confirmation of each action. */
export function BackupActions({ backup, onRestore, onClose }: BackupActionsProps): ReactNode {
  const [action, setAction] = useState<'restore' | 'delete' | null>(null);
  const showSnackbar = useSnackbar();
  const deletion = useServiceMutation(
    ({ database }, backupId: string) =>
      database.runTransaction((transaction) => deleteBackup(transaction, backupId), 'bookkeeping'),
    { onSuccess: () => showSnackbar({ text: 'Backup deleted' }) },
  );
  const date = formatDateTime(backup.createdAt);

  function confirmAction(runAction: (backupId: string) => void): void {
    runAction(backup.id);
    onClose();
  }

  if (action === 'restore') {
    return (
      <ConfirmDialog
        title="Restore this backup?"
        message={`Your library goes back to the ${formatCount(backup.itemCount, 'item')} it had on ${date}. The current layout is backed up first.`}
        confirmLabel="Restore"
        onConfirm={() => confirmAction(onRestore)}
        onClose={onClose}
      />
    );
  }
  if (action === 'delete') {
    return (
      <ConfirmDialog
        isDanger
        title="Delete this backup?"
        message={`The backup from ${date} is deleted for good. Your library stays as it is.`}
        confirmLabel="Delete"
        onConfirm={() => confirmAction(deletion.run)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={date} subtitle={describeBackup(backup)} onClose={onClose}>
      <RowGroup>
        <ListRow isDense icon="backup-restore" title="Restore" onPress={() => setAction('restore')} />
        <ListRow isDense isDanger icon="trash-can-outline" title="Delete" onPress={() => setAction('delete')} />
      </RowGroup>
    </Sheet>
  );
}
