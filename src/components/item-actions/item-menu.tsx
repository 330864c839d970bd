import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { describeItem } from '@/domain/describe-item';
import { formatCount } from '@/domain/format';
import type { Item } from '@/domain/item';
import { isAppFileReference } from '@/domain/targets/app-file-reference';
import { useItem } from '@/state/item-queries';
import { MenuSheet, type MenuAction } from '@/ui/menu-sheet';

import type { ItemActions } from './item-actions';

export function createFolderMenuActions(folderId: string): MenuAction[] {
  return [
    {
      label: 'Folder style',
      icon: 'palette-outline',
      onPress: () => router.push({ pathname: '/folder-style', params: { folderId } }),
    },
    {
      label: 'Add widget',
      icon: 'widgets-outline',
      onPress: () => router.push({ pathname: '/widget-config', params: { folderId } }),
    },
    {
      label: 'Add quick link',
      icon: 'cellphone-link',
      onPress: () => router.push({ pathname: '/quick-link', params: { folderId } }),
    },
  ];
}

function createSingleItemActions(item: Item, actions: ItemActions): (MenuAction | false)[] {
  return [
    { label: 'Edit', icon: 'pencil-outline', onPress: () => actions.openEditor(item.id) },
    ...(item.type === 'folder' ? createFolderMenuActions(item.id) : []),
    isAppFileReference(item.target) && {
      label: 'Save to device',
      icon: 'tray-arrow-down',
      onPress: () => actions.saveToDevice(item),
    },
  ];
}

type ItemMenuProps = {
  itemIds: string[];
  actions: ItemActions;
  /** The selection bar already shows Copy, Cut, Move and Delete. */
  isForSelection: boolean;
  onClose: () => void;
};

export function ItemMenu({ itemIds, actions, isForSelection, onClose }: ItemMenuProps): ReactNode {
  const firstItemQuery = useItem(itemIds[0] ?? '');
  if (firstItemQuery.isPending) {
    return null;
  }
  const onlyItem = itemIds.length === 1 ? firstItemQuery.data : null;
  const shareAction: MenuAction = {
    label: 'Share',
    icon: 'share-variant-outline',
    onPress: () => actions.shareItems(itemIds),
  };
  const selectionGroups: MenuAction[][] = [
    [
      {
        label: 'New folder from selection',
        icon: 'folder-plus-outline',
        onPress: () => actions.openGroupDialog(itemIds),
      },
      shareAction,
    ],
  ];
  const rowGroups: MenuAction[][] = [
    [
      { label: 'Copy', icon: 'content-copy', onPress: () => actions.copyItems(itemIds) },
      { label: 'Cut', icon: 'content-cut', onPress: () => actions.cutItems(itemIds) },
      { label: 'Move to…', icon: 'folder-move-outline', onPress: () => actions.openMovePicker(itemIds) },
      shareAction,
    ],
    [{ label: 'Delete', icon: 'trash-can-outline', isDanger: true, onPress: () => actions.openDeleteDialog(itemIds) }],
  ];
  return (
    <MenuSheet
      title={onlyItem ? onlyItem.name : formatCount(itemIds.length, 'item')}
      subtitle={onlyItem ? describeItem(onlyItem) : undefined}
      actionGroups={[
        onlyItem ? createSingleItemActions(onlyItem, actions) : [],
        ...(isForSelection ? selectionGroups : rowGroups),
      ]}
      onClose={onClose}
    />
  );
}
