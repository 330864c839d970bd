import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import type { BookmarkFolder } from '@/domain/bookmarks/build-bookmark-tree';
import {
  getCheckboxStates,
  markSubtrees,
  setSubtreeSelected,
  sumOverSubtrees,
  type FolderSelection,
} from '@/domain/bookmarks/folder-selection';
import { getRowPosition } from '@/ui/list-row';

import { FolderTreeRow } from './folder-tree-row';

type FolderTreeProps = {
  folders: BookmarkFolder[];
  newLinkCounts: number[];
  selection: FolderSelection;
  onSelectionChange: (selection: FolderSelection) => void;
  /** The header, which scrolls with the tree. */
  children: ReactNode;
};

/** The file's folders. A row's counts and checkbox cover its whole subtree. */
export function FolderTree({
  folders,
  newLinkCounts,
  selection,
  onSelectionChange,
  children,
}: FolderTreeProps): ReactNode {
  const [collapsedIndexes, setCollapsedIndexes] = useState<(number | null)[]>([]);
  const linkTotals = useMemo(() => sumOverSubtrees(folders, (folder) => folder.linkCount), [folders]);
  const newLinkTotals = useMemo(
    () => sumOverSubtrees(folders, ({ index }) => newLinkCounts[index] ?? 0),
    [folders, newLinkCounts],
  );
  const checkboxStates = useMemo(() => getCheckboxStates(folders, selection), [folders, selection]);
  const visibleFolders = useMemo(() => {
    const isHidden = markSubtrees(folders, ({ parentIndex }) => collapsedIndexes.includes(parentIndex));
    return folders.filter(({ index }) => !isHidden[index]);
  }, [folders, collapsedIndexes]);

  function setExpanded(folderIndex: number, isExpanded: boolean): void {
    setCollapsedIndexes((indexes) =>
      isExpanded ? indexes.filter((index) => index !== folderIndex) : [...indexes, folderIndex],
    );
  }

  return (
    <FlashList
      data={visibleFolders}
      keyExtractor={(folder) => String(folder.index)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<>{children}</>}
      renderItem={({ item: folder, index: rowIndex }) => (
        <FolderTreeRow
          folder={folder}
          linkCount={linkTotals[folder.index] ?? 0}
          newLinkCount={newLinkTotals[folder.index] ?? 0}
          hasSubfolders={folders[folder.index + 1]?.parentIndex === folder.index}
          isExpanded={!collapsedIndexes.includes(folder.index)}
          isChecked={checkboxStates[folder.index] ?? false}
          position={getRowPosition(rowIndex, visibleFolders.length)}
          onExpandedChange={(isExpanded) => setExpanded(folder.index, isExpanded)}
          onChange={(isSelected) =>
            onSelectionChange(setSubtreeSelected(folders, selection, { folderIndex: folder.index, isSelected }))
          }
        />
      )}
    />
  );
}
