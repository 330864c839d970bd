import type { ReactNode } from 'react';

import { FolderPicker } from '@/components/folder-picker/folder-picker';
import { createFileLink } from '@/domain/files/file-shortcut';
import { addFileShortcuts } from '@/services/file-shortcuts/add-file-shortcuts';
import { describeAddition } from '@/state/describe-addition';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';

import type { EntryOverlayProps } from './entry-overlay';

export function ShortcutPicker({ overlay: { entries }, onChange, onFinished }: EntryOverlayProps): ReactNode {
  const showUndoSnackbar = useUndoSnackbar();
  const addition = useServiceMutation(addFileShortcuts, {
    onSuccess({ addedItems, skippedCount, undoSteps }) {
      onFinished();
      showUndoSnackbar(describeAddition('shortcut', addedItems.length, skippedCount), undoSteps);
    },
  });
  return (
    <FolderPicker
      title="Add shortcut to folder"
      confirmLabel="Add here"
      initialFolderId={useFolderIdParam()}
      onPick={(parentId) => addition.run({ parentId, type: 'file', links: entries.map(createFileLink) })}
      onClose={() => onChange(null)}
    />
  );
}
