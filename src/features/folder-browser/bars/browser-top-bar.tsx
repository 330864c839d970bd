import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Breadcrumb } from '@/components/breadcrumb';
import { setSelection, useHasSelection, type SelectionStore } from '@/components/selection/selection-store';
import { SelectionTopBar } from '@/components/selection/selection-top-bar';
import { selectChildIds } from '@/database/select-children';
import type { FolderContents } from '@/database/select-folder-contents';
import type { SortMode, ViewMode } from '@/domain/folder-style';
import { setFolderView } from '@/services/set-folder-view';
import { useShowFolder } from '@/state/browser-store';
import { useBackHandler } from '@/state/use-back-handler';
import { useServiceMutation } from '@/state/use-service-mutation';
import { ChoiceSheet, type Choice } from '@/ui/choice-sheet';
import { IconButton } from '@/ui/icon-button';
import { TopBar } from '@/ui/screen';

import { FolderMenu } from './folder-menu';

const SORT_CHOICES: Choice<SortMode>[] = [
  { value: 'manual', label: 'Manual', description: 'Hold and drag to reorder', icon: 'gesture-tap-hold' },
  { value: 'name', label: 'Name', icon: 'sort-alphabetical-ascending' },
  { value: 'newest', label: 'Newest', icon: 'clock-plus-outline' },
  { value: 'recentlyOpened', label: 'Recently opened', icon: 'history' },
];

type NavigationBarProps = { contents: FolderContents; viewMode: ViewMode; onSelectAll: () => void };

function NavigationBar({ contents: { folder, path, items }, viewMode, onSelectAll }: NavigationBarProps): ReactNode {
  const showFolder = useShowFolder();
  const viewChange = useServiceMutation(setFolderView);
  const [openSheet, setOpenSheet] = useState<'menu' | 'sort' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { parentId } = folder;
  const showParent = parentId === null ? null : () => showFolder(parentId);
  useBackHandler(showParent);

  return (
    <TopBar>
      {showParent && <IconButton icon="arrow-left" label="Back" onPress={showParent} />}
      {showParent ? <Breadcrumb path={path} onSelect={showFolder} /> : <View style={{ flex: 1 }} />}
      {items.length > 0 && (
        <IconButton
          icon={viewMode === 'grid' ? 'format-list-bulleted' : 'view-grid-outline'}
          label={viewMode === 'grid' ? 'Show as list' : 'Show as grid'}
          onPress={() => viewChange.run({ folderId: folder.id, viewMode: viewMode === 'grid' ? 'list' : 'grid' })}
        />
      )}
      <IconButton icon="dots-vertical" label="Menu" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <FolderMenu
          folder={folder}
          hasItems={items.length > 0}
          onSort={() => setOpenSheet('sort')}
          onSelectAll={onSelectAll}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <ChoiceSheet
          title="Sort by"
          choices={SORT_CHOICES}
          value={folder.folderStyle?.sortMode ?? 'manual'}
          onChange={(sortMode) => viewChange.run({ folderId: folder.id, sortMode })}
          onClose={closeSheet}
        />
      )}
    </TopBar>
  );
}

type BrowserTopBarProps = { contents: FolderContents; viewMode: ViewMode; selectionStore: SelectionStore };

export function BrowserTopBar({ contents, viewMode, selectionStore }: BrowserTopBarProps): ReactNode {
  const { run: selectAll } = useServiceMutation(({ database }) => selectChildIds(database, contents.folder), {
    onSuccess: (itemIds) => setSelection(selectionStore, itemIds),
  });
  return useHasSelection(selectionStore) ? (
    <SelectionTopBar store={selectionStore} onSelectAll={selectAll} />
  ) : (
    <NavigationBar contents={contents} viewMode={viewMode} onSelectAll={selectAll} />
  );
}
