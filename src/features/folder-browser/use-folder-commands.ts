import type { ReactNode } from 'react';

import { useItemActions } from '@/components/item-actions/use-item-actions';
import { useMoveItems } from '@/components/item-actions/use-move-items';
import {
  getSelectedIds,
  hasSelection,
  toggleSelection,
  type SelectionStore,
} from '@/components/selection/selection-store';
import type { FolderContents } from '@/database/select-folder-contents';
import { getItemAt } from '@/domain/item-window';
import { reorderItems } from '@/services/organize/reorder-items';
import { useOpenItem } from '@/state/use-open-item';
import { useErrorReporter, useServiceMutation } from '@/state/use-service-mutation';
import { playSelectHaptic } from '@/ui/haptics';

import type { CellCommands } from './cells/cell-context';
import type { DragEnvironment } from './drag/create-drag-controller';
import type { DragStore } from './drag/drag-store';
import { findSuccessorId } from './drag/drop-position';

type FolderCommands = CellCommands & Pick<DragEnvironment, 'moveItems' | 'reorderItems'>;

/** What taps, drags and accessibility actions do in a folder. Render `overlay`. */
export function useFolderCommands(
  contents: FolderContents,
  selectionStore: SelectionStore,
  dragStore: DragStore,
): { commands: FolderCommands; overlay: ReactNode } {
  const { folder, items } = contents;
  const openItem = useOpenItem();
  const reportError = useErrorReporter();
  const { actions, overlay } = useItemActions({ folderId: folder.id });
  const moveItems = useMoveItems();
  const reordering = useServiceMutation(reorderItems, {
    onError(error) {
      dragStore.setState({ drag: null });
      reportError(error);
    },
  });

  const commands: FolderCommands = {
    moveItems,
    reorderItems: (request) => reordering.run({ folderId: folder.id, ...request }),
    pressItem: (item) => (hasSelection(selectionStore) ? toggleSelection(selectionStore, item.id) : openItem(item)),
    selectItem(itemId) {
      if (!selectionStore.getState().selectedIds.has(itemId)) {
        playSelectHaptic();
        toggleSelection(selectionStore, itemId);
      }
    },
    openMenu: (itemId) =>
      hasSelection(selectionStore) ? toggleSelection(selectionStore, itemId) : actions.openMenu([itemId]),
    openMovePicker(itemId) {
      const selectedIds = getSelectedIds(selectionStore, items);
      actions.openMovePicker(selectedIds.includes(itemId) ? selectedIds : [itemId]);
    },
    shiftItem(index, direction) {
      const [item, neighbor] = [getItemAt(contents, index), getItemAt(contents, index + direction)];
      if (item && neighbor && (item.type === 'folder') === (neighbor.type === 'folder')) {
        const position = { sourceIndex: index, gapIndex: index + direction, folderId: null };
        const beforeItemId = findSuccessorId(position, { itemWindow: contents, item, draggedIds: new Set([item.id]) });
        commands.reorderItems({ itemIds: [item.id], beforeItemId });
      }
    },
  };
  return { commands, overlay };
}
