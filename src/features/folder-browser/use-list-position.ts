import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useStore } from 'zustand';

import type { FolderContents } from '@/database/select-folder-contents';
import { useBrowserStore } from '@/state/browser-store';

import type { FolderLayout, LayoutRow } from './layout/folder-layout';

const HIGHLIGHT_DURATION_MS = 2_500;

/** The first visible row's first item, and the distance by which that row is scrolled out. */
export type ScrollPosition = { itemIndex: number; offset: number };

type ListPositionOptions = {
  listRef: RefObject<FlashListRef<LayoutRow> | null>;
  contents: FolderContents;
  layout: FolderLayout;
  positionsByFolderId: Map<string, ScrollPosition>;
  loadAround: (folderId: string, itemIndex: number) => void;
};

type ListPosition = {
  onLoad: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** The offset of the last scroll event. FlashList's own value is unclamped after `scrollToIndex` near either end. */
  getScrollOffset: () => number;
};

function findRowIndex(layout: FolderLayout, itemIndex: number): number {
  return layout.rows.findLastIndex((row) => row.firstIndex <= itemIndex);
}

/** Restores a folder's scroll position and scrolls to a highlighted item. Pass the handlers to the list. */
export function useListPosition({
  listRef,
  contents,
  layout,
  positionsByFolderId,
  loadAround,
}: ListPositionOptions): ListPosition {
  const scrollOffsetRef = useRef(0);
  const browserStore = useBrowserStore();
  const highlightedItemId = useStore(browserStore, (state) => state.highlightedItemId);
  const [isLoaded, setLoaded] = useState(false);
  const folderId = contents.folder.id;
  const indexInWindow = contents.items.findIndex(({ id }) => id === highlightedItemId);
  const highlightedIndex = indexInWindow === -1 ? -1 : contents.firstIndex + indexInWindow;
  const highlightedRowIndex = highlightedIndex === -1 ? -1 : findRowIndex(layout, highlightedIndex);

  useEffect(() => {
    if (isLoaded && highlightedRowIndex !== -1) {
      loadAround(folderId, highlightedIndex);
      void listRef.current?.scrollToIndex({ index: highlightedRowIndex, viewPosition: 0.5, animated: false });
      const timer = setTimeout(() => browserStore.setState({ highlightedItemId: null }), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [browserStore, listRef, isLoaded, highlightedItemId, highlightedIndex, highlightedRowIndex, folderId, loadAround]);

  return {
    getScrollOffset: () => scrollOffsetRef.current,
    onLoad() {
      const position = positionsByFolderId.get(folderId);
      if (position !== undefined && highlightedItemId === null) {
        void listRef.current?.scrollToIndex({
          index: findRowIndex(layout, position.itemIndex),
          viewOffset: position.offset,
          animated: false,
        });
      }
      setLoaded(true);
    },
    onScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      const list = listRef.current;
      if (list !== null) {
        const rowIndex = Math.max(0, list.getFirstVisibleIndex());
        const offset = scrollOffsetRef.current - list.getFirstItemOffset() - (list.getLayout(rowIndex)?.y ?? 0);
        const itemIndex = layout.rows[rowIndex]?.firstIndex ?? 0;
        positionsByFolderId.set(folderId, { itemIndex, offset });
        loadAround(folderId, itemIndex);
      }
    },
  };
}
