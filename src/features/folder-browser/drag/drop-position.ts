import type { Item } from '@/domain/item';
import { getItemAt, type ItemWindow } from '@/domain/item-window';

import type { CellHit } from '../layout/folder-layout';

/** The share of a folder's cell, at each end, that reorders instead of dropping into the folder. */
const EDGE_FRACTION = 0.22;

export type DropPosition = {
  sourceIndex: number;
  /** The index that the dragged item would get. The items between it and `sourceIndex` shift by one. */
  gapIndex: number;
  /** The folder that would receive the dragged items. It takes precedence over `gapIndex`. */
  folderId: string | null;
};

type DragContext = {
  itemWindow: ItemWindow<Pick<Item, 'id' | 'type'>>;
  /** The item under the finger, which auto-scroll may have left outside `itemWindow`. */
  item: Pick<Item, 'type'>;
  draggedIds: ReadonlySet<string>;
  canReorder: boolean;
};

/** Where the item at `index` is drawn during a drag. */
export function getShiftedIndex(index: number, { sourceIndex, gapIndex }: DropPosition): number {
  if (index === sourceIndex) {
    return gapIndex;
  }
  if (index > sourceIndex && index <= gapIndex) {
    return index - 1;
  }
  return index < sourceIndex && index >= gapIndex ? index + 1 : index;
}

/** The position after the finger has moved to `hit`. */
export function updateDropPosition(
  position: DropPosition,
  hit: CellHit,
  { itemWindow, item, draggedIds, canReorder }: DragContext,
): DropPosition {
  const { sourceIndex, gapIndex } = position;
  // The inverse shift gives the item that is drawn under the finger.
  const hitItem = getItemAt(
    itemWindow,
    getShiftedIndex(hit.index, { ...position, sourceIndex: gapIndex, gapIndex: sourceIndex }),
  );
  if (hitItem === undefined || hit.index === gapIndex) {
    return { ...position, folderId: null };
  }
  const isFolderHit = hitItem.type === 'folder';
  const isReorderable = canReorder && isFolderHit === (item.type === 'folder');
  const isOverCenter = hit.fraction > EDGE_FRACTION && hit.fraction < 1 - EDGE_FRACTION;
  if (isFolderHit && hit.isInside && !draggedIds.has(hitItem.id) && (isOverCenter || !isReorderable)) {
    return { ...position, folderId: hitItem.id };
  }
  if (!isReorderable) {
    return { ...position, folderId: null };
  }
  // A folder stays in place until the finger has crossed it, or its center could never be reached.
  const direction = Math.sign(hit.index - gapIndex);
  const isCrossed = !isFolderHit || direction > 0 === hit.fraction > 0.5;
  return { sourceIndex, gapIndex: isCrossed ? hit.index : hit.index - direction, folderId: null };
}

/** The item that the dragged items go in front of, or `null` for the end of their group. */
export function findSuccessorId(
  { sourceIndex, gapIndex }: DropPosition,
  { itemWindow, item, draggedIds }: Omit<DragContext, 'canReorder'>,
): string | null {
  const isFolderDragged = item.type === 'folder';
  const nextIndex = gapIndex > sourceIndex ? gapIndex + 1 : gapIndex;
  const successor = itemWindow.items
    .slice(Math.max(0, nextIndex - itemWindow.firstIndex))
    .find(({ id }) => !draggedIds.has(id));
  return successor !== undefined && (successor.type === 'folder') === isFolderDragged ? successor.id : null;
}
