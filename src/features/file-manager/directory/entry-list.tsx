import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { FileEntry } from '@/domain/files/file-entry';
import { useSetting } from '@/state/use-settings';
import { getRowPosition } from '@/ui/list-row';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/ui/tokens';

import { EntryRow, EntryTile, type EntryHandlers } from './entry-cells';

const MIN_TILE_WIDTH = 116;

type EntryListProps = EntryHandlers & {
  entries: FileEntry[];
  header: ReactElement | null;
  initialOffset: number;
  onScroll: (offset: number) => void;
};

export function EntryList({ entries, header, initialOffset, onScroll, ...handlers }: EntryListProps): ReactNode {
  const listRef = useRef<FlashListRef<FileEntry>>(null);
  const isGrid = useSetting('fileManagerView') === 'grid';
  const { width, fontScale } = useWindowDimensions();
  // Larger text gets fewer, wider columns.
  const tileWidth = MIN_TILE_WIDTH * Math.max(1, (1 + fontScale) / 2);
  const columnCount = isGrid ? Math.max(2, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / tileWidth)) : 1;
  return (
    <FlashList
      key={columnCount}
      ref={listRef}
      data={entries}
      numColumns={columnCount}
      keyExtractor={(entry) => entry.uri}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new order or filter must not scroll to follow the entry that was first on screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={isGrid ? styles.grid : styles.list}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={isGrid ? styles.gridHeader : styles.listHeader}
      onLoad={() => listRef.current?.scrollToOffset({ offset: initialOffset, animated: false })}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
      renderItem={({ item: entry, index }) =>
        isGrid ? (
          <EntryTile entry={entry} {...handlers} />
        ) : (
          <EntryRow entry={entry} position={getRowPosition(index, entries.length)} {...handlers} />
        )
      }
    />
  );
}

// A tile has its own margin, and the header spans the screen.
const GRID_MARGIN = SCREEN_MARGIN - SPACING.xs;

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
  listHeader: { marginHorizontal: -SCREEN_MARGIN },
  grid: { paddingHorizontal: GRID_MARGIN },
  gridHeader: { marginHorizontal: -GRID_MARGIN },
});
