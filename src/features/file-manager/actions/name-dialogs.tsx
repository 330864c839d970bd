import type { ReactNode } from 'react';

import { NameDialog } from '@/components/name-dialog';
import type { FileEntry } from '@/domain/files/file-entry';
import { getBaseName, validateFileName } from '@/domain/files/file-names';
import { createDirectory, renameEntry } from '@/services/file-operations/name-entries';
import { useRefreshStorage } from '@/state/storage-queries';
import { useServiceMutation } from '@/state/use-service-mutation';

type DialogProps = { directoryUri: string; onClose: () => void };

export function NewDirectoryDialog({ directoryUri, onClose }: DialogProps): ReactNode {
  const refreshStorage = useRefreshStorage();
  const creation = useServiceMutation(createDirectory, {
    showsErrorInline: true,
    onSuccess() {
      void refreshStorage();
      onClose();
    },
  });
  return (
    <NameDialog
      title="New folder"
      confirmLabel="Create"
      getValidationError={validateFileName}
      saveError={creation.error}
      isBusy={creation.isPending}
      onConfirm={(name) => creation.run({ directoryUri, name })}
      onClose={onClose}
    />
  );
}

export function RenameDialog({
  directoryUri,
  entry,
  onRenamed,
  onClose,
}: DialogProps & { entry: FileEntry; onRenamed: () => void }): ReactNode {
  const renaming = useServiceMutation(renameEntry, { showsErrorInline: true, onSuccess: onRenamed });
  return (
    <NameDialog
      title="Rename"
      confirmLabel="Rename"
      initialName={entry.name}
      selectedLength={getBaseName(entry).length}
      getValidationError={validateFileName}
      saveError={renaming.error}
      isBusy={renaming.isPending}
      onConfirm={(name) => renaming.run({ directoryUri, entry, name })}
      onClose={onClose}
    />
  );
}
