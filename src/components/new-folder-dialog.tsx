import type { ReactNode } from 'react';

import type { Item } from '@/domain/item';
import { createFolder } from '@/services/create-folder';
import { useServiceMutation } from '@/state/use-service-mutation';

import { NameDialog } from './name-dialog';

type NewFolderDialogProps = { parentId: string; onCreated: (folder: Item) => void; onClose: () => void };

export function NewFolderDialog({ parentId, onCreated, onClose }: NewFolderDialogProps): ReactNode {
  const creation = useServiceMutation(createFolder, { onSuccess: onCreated, showsErrorInline: true });
  return (
    <NameDialog
      title="New folder"
      confirmLabel="Create"
      isBusy={creation.isPending}
      saveError={creation.error}
      onConfirm={(name) => creation.run({ parentId, name })}
      onClose={onClose}
    />
  );
}
