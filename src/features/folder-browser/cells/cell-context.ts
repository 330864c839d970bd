import type { SelectionStore } from '@/components/selection/selection-store';
import type { ListedItem } from '@/database/select-folder-contents';
import { createRequiredContext } from '@/state/create-required-context';

import type { DragStore } from '../drag/drag-store';

export const LONG_PRESS_DELAY_MS = 280;

/** What a cell can ask of its folder. */
export type CellCommands = {
  pressItem: (item: ListedItem) => void;
  selectItem: (itemId: string) => void;
  openMenu: (itemId: string) => void;
  openMovePicker: (itemId: string) => void;
  /** Swaps the item at `index` with its neighbor. */
  shiftItem: (index: number, direction: -1 | 1) => void;
};

/** Its identity never changes, so it re-renders no cell. */
type CellContextValue = {
  selectionStore: SelectionStore;
  dragStore: DragStore;
  getCommands: () => CellCommands;
};

export const [CellContext, useCellContext] = createRequiredContext<CellContextValue>('Cell');
