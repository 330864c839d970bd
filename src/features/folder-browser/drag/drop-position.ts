import type { Item } from '@/domain/item';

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
  items: readonly Pick<Item, 'id' | 'type'>[];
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
  { items, draggedIds, canReorder }: DragContext,
): DropPosition {
  const { sourceIndex, gapIndex } = position;
  // The inverse shift gives the item that is drawn under the finger.
  const hitItem = items[getShiftedIndex(hit.index, { ...position, sourceIndex: gapIndex, gapIndex: sourceIndex })];
  if (hitItem === undefined || hit.index === gapIndex) {
    return { ...position, folderId: null };
  }
  const isFolderHit = hitItem.type === 'folder';
  const isReorderable = canReorder && isFolderHit === (items[sourceIndex]?.type === 'folder');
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
  { items, draggedIds }: Omit<DragContext, 'canReorder'>,
): string | null {
  const isFolderDragged = items[sourceIndex]?.type === 'folder';
  const successor = items
    .slice(gapIndex > sourceIndex ? gapIndex + 1 : gapIndex)
    .find((item) => !draggedIds.has(item.id));
  return successor !== undefined && (successor.type === 'folder') === isFolderDragged ? successor.id : null;
}
