import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

import {
  clearSelection,
  getSelectedIds,
  hasSelection,
  type SelectionStore,
} from '@/components/selection/selection-store';
import type { ListedItem } from '@/database/select-folder-contents';
import { getItemAt, type ItemWindow } from '@/domain/item-window';
import { playDropHaptic } from '@/ui/haptics';
import { SCREEN_MARGIN } from '@/ui/tokens';

import type { Drag, DragStore } from './drag-store';
import { findSuccessorId, updateDropPosition } from './drop-position';
import { findCell, type FolderLayout, type LayoutRow, type Point } from '../layout/folder-layout';

const MIN_DRAG_DISTANCE = 8;
const AUTO_SCROLL_ZONE_HEIGHT = 64;
const MAX_SCROLL_STEP = 18;

/** The current render's values. The controller reads them anew at every event. */
export type DragEnvironment = {
  listRef: RefObject<FlashListRef<LayoutRow> | null>;
  getScrollOffset: () => number;
  layout: FolderLayout;
  itemWindow: ItemWindow<ListedItem>;
  canReorder: boolean;
  selectItem: (itemId: string) => void;
  moveItems: (request: { itemIds: string[]; destinationId: string }) => void;
  reorderItems: (request: { itemIds: string[]; beforeItemId: string | null }) => void;
};

/** Points are relative to the list's viewport. */
export type DragController = {
  startGesture: (point: Point) => void;
  moveGesture: (point: Point) => void;
  endGesture: (isCompleted: boolean) => void;
};

function convertToLayoutPoint({ listRef, getScrollOffset, layout }: DragEnvironment, point: Point): Point {
  const list = listRef.current;
  // The list estimates the heights of rows that it has skipped, so a visible row serves as the common reference.
  const rowIndex = Math.max(0, list?.getFirstVisibleIndex() ?? 0);
  const rowOffset = (list?.getFirstItemOffset() ?? 0) + (list?.getLayout(rowIndex)?.y ?? 0);
  const scrollOffset = getScrollOffset();
  return { x: point.x - SCREEN_MARGIN, y: point.y + scrollOffset - rowOffset + (layout.rows[rowIndex]?.top ?? 0) };
}

function scrollNearEdge(list: FlashListRef<LayoutRow>, scrollOffset: number, y: number): void {
  const bottomDepth = y - (list.getWindowSize().height - AUTO_SCROLL_ZONE_HEIGHT);
  const depth = Math.max(0, bottomDepth) - Math.max(0, AUTO_SCROLL_ZONE_HEIGHT - y);
  if (depth !== 0) {
    const step = MAX_SCROLL_STEP * Math.max(-1, Math.min(1, depth / AUTO_SCROLL_ZONE_HEIGHT));
    list.scrollToOffset({ offset: Math.max(0, scrollOffset + step), animated: false });
  }
}

export function createDragController(
  dragStore: DragStore,
  selectionStore: SelectionStore,
  getEnvironment: () => DragEnvironment,
): DragController {
  let gesture: { item: ListedItem; sourceIndex: number; startPoint: Point; point: Point } | null = null;
  let frameId: number | null = null;

  function trackFinger(): void {
    const environment = getEnvironment();
    const { itemWindow, layout, canReorder } = environment;
    const hit = gesture && findCell(layout, convertToLayoutPoint(environment, gesture.point));
    if (gesture === null || hit === null) {
      return;
    }
    const { item, sourceIndex } = gesture;
    const { drag } = dragStore.getState();
    const draggedIds = selectionStore.getState().selectedIds;
    const previous = drag?.isDropped === false ? drag.position : { sourceIndex, gapIndex: sourceIndex, folderId: null };
    const position = updateDropPosition(previous, hit, { itemWindow, item, draggedIds, canReorder });
    if (
      drag?.itemWindow !== itemWindow ||
      drag.isDropped ||
      position.gapIndex !== previous.gapIndex ||
      position.folderId !== previous.folderId
    ) {
      dragStore.setState({ drag: { item, draggedIds, position, itemWindow, isDropped: false } });
    }
  }

  function runFrame(): void {
    const { listRef, getScrollOffset } = getEnvironment();
    const list = listRef.current;
    if (list !== null && gesture !== null) {
      scrollNearEdge(list, getScrollOffset(), gesture.point.y);
    }
    trackFinger();
    frameId = requestAnimationFrame(runFrame);
  }

  function dropItems(drag: Drag): void {
    const { moveItems, reorderItems } = getEnvironment();
    const { position } = drag;
    const itemIds = getSelectedIds(selectionStore, drag.itemWindow.items);
    if (position.folderId !== null) {
      dragStore.setState({ drag: null });
      moveItems({ itemIds, destinationId: position.folderId });
    } else if (position.gapIndex !== position.sourceIndex) {
      dragStore.setState({ drag: { ...drag, isDropped: true } });
      reorderItems({ itemIds, beforeItemId: findSuccessorId(position, drag) });
    } else {
      dragStore.setState({ drag: null });
      return;
    }
    playDropHaptic();
    clearSelection(selectionStore);
  }

  return {
    startGesture(point) {
      const environment = getEnvironment();
      const hit = findCell(environment.layout, convertToLayoutPoint(environment, point));
      const item = hit?.isInside ? getItemAt(environment.itemWindow, hit.index) : undefined;
      if (hit !== null && item !== undefined) {
        environment.selectItem(item.id);
        gesture = { item, sourceIndex: hit.index, startPoint: point, point };
      }
    },
    moveGesture(point) {
      if (gesture === null) {
        return;
      }
      gesture.point = point;
      const distance = Math.hypot(point.x - gesture.startPoint.x, point.y - gesture.startPoint.y);
      if (frameId === null && distance >= MIN_DRAG_DISTANCE) {
        runFrame();
      }
    },
    endGesture(isCompleted) {
      if (frameId !== null) {
        cancelAnimationFrame(frameId);
        trackFinger();
        const { drag } = dragStore.getState();
        if (drag !== null && isCompleted && hasSelection(selectionStore)) {
          dropItems(drag);
        } else {
          dragStore.setState({ drag: null });
        }
      }
      frameId = null;
      gesture = null;
    },
  };
}
