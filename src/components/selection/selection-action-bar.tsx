import type { ReactNode } from 'react';

import { ActionBar } from '@/ui/action-bar';

import { clearSelection, getSelectedIds, type SelectionStore } from './selection-store';
import { useItemActions } from '../item-actions/use-item-actions';

type SelectionActionBarProps = {
  store: SelectionStore;
  /** Where "Move to…" starts and "New folder from selection" creates its folder. */
  folderId: string;
  /** Moved and pasted items keep this order. */
  shownItems?: readonly { id: string }[];
};

export function SelectionActionBar({ store, folderId, shownItems = [] }: SelectionActionBarProps): ReactNode {
  const { actions, overlay } = useItemActions({ folderId, onDone: () => clearSelection(store) });
  const getItemIds = (): string[] => getSelectedIds(store, shownItems);
  return (
    <>
      <ActionBar
        actions={[
          { label: 'Copy', icon: 'content-copy', onPress: () => actions.copyItems(getItemIds()) },
          { label: 'Cut', icon: 'content-cut', onPress: () => actions.cutItems(getItemIds()) },
          { label: 'Move to…', icon: 'folder-move-outline', onPress: () => actions.openMovePicker(getItemIds()) },
          { label: 'Delete', icon: 'trash-can-outline', onPress: () => actions.openDeleteDialog(getItemIds()) },
          { label: 'More', icon: 'dots-horizontal', onPress: () => actions.openMenu(getItemIds()) },
        ]}
      />
      {overlay}
    </>
  );
}
