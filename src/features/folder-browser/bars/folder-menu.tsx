import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { createFolderMenuActions } from '@/components/item-actions/item-menu';
import type { Item } from '@/domain/item';
import { MenuSheet } from '@/ui/menu-sheet';

type FolderMenuProps = {
  folder: Item;
  hasItems: boolean;
  onSort: () => void;
  onSelectAll: () => void;
  onClose: () => void;
};

export function FolderMenu({ folder, hasItems, onSort, onSelectAll, onClose }: FolderMenuProps): ReactNode {
  const openRoute = (pathname: string) => () => router.push({ pathname, params: { folderId: folder.id } });
  return (
    <MenuSheet
      title={folder.name}
      onClose={onClose}
      actionGroups={[
        [
          hasItems && { label: 'Sort by', icon: 'sort-variant', onPress: onSort },
          hasItems && { label: 'AI sort', icon: 'auto-fix', onPress: openRoute('/ai-sort') },
          hasItems && { label: 'Select all', icon: 'select-all', onPress: onSelectAll },
          folder.parentId !== null && {
            label: 'Edit folder',
            icon: 'pencil-outline',
            onPress: () => router.push({ pathname: '/edit', params: { itemId: folder.id } }),
          },
          ...createFolderMenuActions(folder.id),
        ],
        [
          { label: 'Import', icon: 'tray-arrow-down', onPress: openRoute('/import') },
          { label: 'File Manager', icon: 'folder-search-outline', onPress: openRoute('/files') },
          { label: 'Trash', icon: 'trash-can-outline', onPress: () => router.push('/trash') },
          { label: 'Settings', icon: 'cog-outline', onPress: () => router.push('/settings') },
        ],
      ]}
    />
  );
}
