import { createStore, type StoreApi } from 'zustand';

import type { ListedItem } from '@/database/select-folder-contents';
import type { ItemWindow } from '@/domain/item-window';

import type { DropPosition } from './drop-position';

export type Drag = {
  item: ListedItem;
  draggedIds: ReadonlySet<string>;
  position: DropPosition;
  /** The list that `position` indexes. Cells of a newer list ignore the drag, so a saved reorder never flickers. */
  itemWindow: ItemWindow<ListedItem>;
  isDropped: boolean;
};

export type DragStore = StoreApi<{ drag: Drag | null }>;

export function createDragStore(): DragStore {
  return createStore<{ drag: Drag | null }>(() => ({ drag: null }));
}
