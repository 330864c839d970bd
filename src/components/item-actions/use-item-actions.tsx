import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useBrowserStore, useShowFolder, type Clipboard } from '@/state/browser-store';
import { useDocumentActions } from '@/state/use-document-actions';

import { DeleteItemsDialog } from './delete-items-dialog';
import { GroupItemsDialog } from './group-items-dialog';
import type { ItemActions } from './item-actions';
import { ItemMenu } from './item-menu';
import { useMoveItems } from './use-move-items';
import { FolderPicker } from '../folder-picker/folder-picker';

type OpenOverlay = { kind: 'menu' | 'move' | 'delete' | 'group'; itemIds: string[] };

type ItemActionOptions = {
  folderId: string;
  /** Set for a selection, to end it when an action completes. */
  onDone?: () => void;
};

/** The actions, and the sheet or dialog that one of them has opened. Render `overlay`. */
export function useItemActions({ folderId, onDone }: ItemActionOptions): { actions: ItemActions; overlay: ReactNode } {
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay | null>(null);
  const browserStore = useBrowserStore();
  const showFolder = useShowFolder();
  const { shareItems, saveToDevice } = useDocumentActions();
  const finishAction = (): void => onDone?.();
  const closeOverlay = (): void => setOpenOverlay(null);
  const moveItems = useMoveItems(finishAction);

  function fillClipboard(mode: Clipboard['mode'], itemIds: string[]): void {
    browserStore.setState({ clipboard: { mode, itemIds: new Set(itemIds) } });
    finishAction();
    // The Paste bar is in the Folder Browser.
    showFolder(browserStore.getState().folderId);
  }

  const actions: ItemActions = {
    copyItems: (itemIds) => fillClipboard('copy', itemIds),
    cutItems: (itemIds) => fillClipboard('cut', itemIds),
    shareItems,
    saveToDevice,
    openMenu: (itemIds) => setOpenOverlay({ kind: 'menu', itemIds }),
    openMovePicker: (itemIds) => setOpenOverlay({ kind: 'move', itemIds }),
    openDeleteDialog: (itemIds) => setOpenOverlay({ kind: 'delete', itemIds }),
    openGroupDialog: (itemIds) => setOpenOverlay({ kind: 'group', itemIds }),
    openEditor(itemId) {
      finishAction();
      router.push({ pathname: '/edit', params: { itemId } });
    },
  };

  function renderOverlay({ kind, itemIds }: OpenOverlay): ReactNode {
    switch (kind) {
      case 'menu':
        return (
          <ItemMenu itemIds={itemIds} actions={actions} isForSelection={onDone !== undefined} onClose={closeOverlay} />
        );
      case 'move':
        return (
          <FolderPicker
            title="Move to…"
            confirmLabel="Move here"
            initialFolderId={folderId}
            onPick={(destinationId) => moveItems({ itemIds, destinationId })}
            onClose={closeOverlay}
          />
        );
      case 'delete':
        return <DeleteItemsDialog itemIds={itemIds} onDeleted={finishAction} onClose={closeOverlay} />;
      case 'group':
        return (
          <GroupItemsDialog itemIds={itemIds} parentId={folderId} onGrouped={finishAction} onClose={closeOverlay} />
        );
    }
  }

  return { actions, overlay: openOverlay && renderOverlay(openOverlay) };
}
