import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SelectionStore } from '@/components/selection/selection-store';
import type { FolderContents } from '@/database/select-folder-contents';
import type { ViewMode } from '@/domain/folder-style';
import { useLatest } from '@/state/use-latest';
import { SNACKBAR_CLEARANCE } from '@/ui/snackbar';
import { BOTTOM_BAR_HEIGHT, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/ui/tokens';

import { CellContext } from './cells/cell-context';
import { CellRow, RowContainer } from './cells/cell-row';
import { createDragController } from './drag/create-drag-controller';
import { DragArea } from './drag/drag-area';
import { createDragStore } from './drag/drag-store';
import { createFolderLayout, type FolderLayout, type LayoutRow } from './layout/folder-layout';
import { useFolderCommands } from './use-folder-commands';
import { useListPosition, type ScrollPosition } from './use-list-position';

// Rows are positions, not items, so the list must not follow one when the order changes.
const FIXED_SCROLL_POSITION = { disabled: true };

/**
 * `measuredWidth` is 0 before the first layout, and the window's width stands in. That is only an estimate: in
 * landscape, KeyboardProvider narrows the app by the navigation bar, which then is no longer an inset.
 */
function useFolderLayout(
  { folderCount, shortcutCount, firstIndex, items }: FolderContents,
  viewMode: ViewMode,
  measuredWidth: number,
): FolderLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listWidth = measuredWidth || Math.min(windowWidth - insets.left - insets.right, MAX_CONTENT_WIDTH);
  const width = listWidth - 2 * SCREEN_MARGIN;
  // The list doubles its length as the user scrolls, so a huge folder opens as fast as a small one.
  const itemCount = Math.min(folderCount + shortcutCount, 2 ** Math.ceil(Math.log2(firstIndex + items.length + 1)));
  return useMemo(
    () => createFolderLayout({ viewMode, folderCount: Math.min(folderCount, itemCount), itemCount, width, fontScale }),
    [viewMode, folderCount, itemCount, width, fontScale],
  );
}

type FolderListProps = {
  contents: FolderContents;
  viewMode: ViewMode;
  header: ReactElement;
  selectionStore: SelectionStore;
  positionsByFolderId: Map<string, ScrollPosition>;
  loadAround: (folderId: string, itemIndex: number) => void;
};

export function FolderList({
  contents,
  viewMode,
  header,
  selectionStore,
  positionsByFolderId,
  loadAround,
}: FolderListProps): ReactNode {
  const canReorder = contents.folder.folderStyle?.sortMode === 'manual';
  const listRef = useRef<FlashListRef<LayoutRow>>(null);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const layout = useFolderLayout(contents, viewMode, measuredWidth);
  const { getScrollOffset, ...positionHandlers } = useListPosition({
    listRef,
    contents,
    layout,
    positionsByFolderId,
    loadAround,
  });

  const [dragStore] = useState(createDragStore);
  const { commands, overlay } = useFolderCommands(contents, selectionStore, dragStore);
  const getCommands = useLatest(commands);
  const getDragEnvironment = useLatest({
    ...commands,
    listRef,
    getScrollOffset,
    layout,
    itemWindow: contents,
    canReorder,
  });
  const [dragController] = useState(() => createDragController(dragStore, selectionStore, getDragEnvironment));
  const [cellContext] = useState({ selectionStore, dragStore, getCommands });

  const renderRow = useCallback(
    ({ item: row }: { item: LayoutRow }) => <CellRow row={row} itemWindow={contents} canReorder={canReorder} />,
    [contents, canReorder],
  );

  return (
    <CellContext value={cellContext}>
      <DragArea controller={dragController} dragStore={dragStore}>
        <FlashList
          {...positionHandlers}
          ref={listRef}
          data={layout.rows}
          renderItem={renderRow}
          getItemType={(row) => row.section.kind}
          CellRendererComponent={RowContainer}
          ListHeaderComponent={header}
          maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
          onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
          contentContainerStyle={styles.content}
        />
      </DragArea>
      {overlay}
    </CellContext>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SNACKBAR_CLEARANCE - BOTTOM_BAR_HEIGHT - 2 * SCREEN_MARGIN,
  },
});
