import type { ReactNode } from 'react';

import { FolderPicker } from '@/components/folder-picker/folder-picker';
import { describeEntry, formatSelection } from '@/domain/files/describe-entry';
import type { FileEntry } from '@/domain/files/file-entry';
import { createFileLink } from '@/domain/files/file-shortcut';
import { addFileShortcuts } from '@/services/file-shortcuts/add-file-shortcuts';
import { shareFiles } from '@/services/share/share-items';
import { describeAddition } from '@/state/describe-addition';
import { useRefreshStorage } from '@/state/storage-queries';
import { useFolderIdParam } from '@/state/use-folder-id-param';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';
import { MenuSheet } from '@/ui/menu-sheet';

import { DeleteDialog } from './delete-dialog';
import { DetailsSheet } from './details-sheet';
import { RenameDialog } from './name-dialogs';
import type { PendingTransfer } from './use-transfer';

/** An open sheet or dialog, with the entries that it acts on. */
export type EntryOverlay = {
  kind: 'menu' | 'shortcut' | 'delete' | 'rename' | 'details';
  entries: readonly FileEntry[];
};

type EntryOverlaysProps = {
  overlay: EntryOverlay;
  directoryUri: string;
  location: string;
  onChange: (overlay: EntryOverlay | null) => void;
  onTransfer: (transfer: PendingTransfer) => void;
  /** An action has used the entries, so their selection ends. */
  onFinished: () => void;
};

function EntryMenu({ overlay: { entries }, onChange, onTransfer, onFinished }: EntryOverlaysProps): ReactNode {
  const share = useServiceMutation(shareFiles, { onSuccess: onFinished });
  const singleEntry = entries.length === 1 ? entries[0] : undefined;
  const createHandler = (kind: EntryOverlay['kind']) => () => onChange({ kind, entries });
  return (
    <MenuSheet
      title={singleEntry?.name ?? formatSelection(entries)}
      subtitle={singleEntry && describeEntry(singleEntry)}
      onClose={() => onChange(null)}
      actionGroups={[
        [
          { label: 'Add shortcut to folder…', icon: 'link-variant-plus', onPress: createHandler('shortcut') },
          !entries.some((entry) => entry.isDirectory) && {
            label: 'Share',
            icon: 'share-variant-outline',
            onPress: () => share.run(entries),
          },
        ],
        [
          { label: 'Copy to…', icon: 'content-copy', onPress: () => onTransfer({ mode: 'copy', entries }) },
          { label: 'Move to…', icon: 'folder-move-outline', onPress: () => onTransfer({ mode: 'move', entries }) },
          singleEntry !== undefined && { label: 'Rename', icon: 'pencil-outline', onPress: createHandler('rename') },
          singleEntry !== undefined && {
            label: 'Details',
            icon: 'information-outline',
            onPress: createHandler('details'),
          },
        ],
        [{ label: 'Delete', icon: 'trash-can-outline', isDanger: true, onPress: createHandler('delete') }],
      ]}
    />
  );
}

function ShortcutPicker({ overlay: { entries }, onChange, onFinished }: EntryOverlaysProps): ReactNode {
  const showUndo = useUndoSnackbar();
  const addition = useServiceMutation(addFileShortcuts, {
    onSuccess({ addedItems, skippedCount, undoSteps }) {
      onFinished();
      showUndo(describeAddition('shortcut', addedItems.length, skippedCount), undoSteps);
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

export function EntryOverlays(props: EntryOverlaysProps): ReactNode {
  const { overlay, directoryUri, location, onChange, onFinished } = props;
  const refreshStorage = useRefreshStorage();
  const [entry] = overlay.entries;
  const closeOverlay = (): void => onChange(null);

  function finishChange(): void {
    closeOverlay();
    onFinished();
    void refreshStorage();
  }

  if (entry === undefined) {
    return null;
  }
  switch (overlay.kind) {
    case 'menu':
      return <EntryMenu {...props} />;
    case 'shortcut':
      return <ShortcutPicker {...props} />;
    case 'delete':
      return <DeleteDialog entries={overlay.entries} onFinished={finishChange} onClose={closeOverlay} />;
    case 'rename':
      return <RenameDialog directoryUri={directoryUri} entry={entry} onRenamed={finishChange} onClose={closeOverlay} />;
    case 'details':
      return <DetailsSheet entry={entry} location={location} onClose={closeOverlay} />;
  }
}
