import type { AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { useIsSelected } from '@/components/selection/selection-store';
import type { ListedItem } from '@/database/select-folder-contents';
import { describeItem } from '@/domain/describe-item';
import { formatCount } from '@/domain/format';
import { useBrowserStore } from '@/state/browser-store';
import { useBadgeCount } from '@/state/use-badge-count';
import { useFileNotice } from '@/state/use-file-notice';
import { usePlaylistNotice } from '@/state/use-playlist-notice';
import type { TouchableProps } from '@/ui/touchable';

import { LONG_PRESS_DELAY_MS, useCellContext } from './cell-context';

export type CellProps = { item: ListedItem; index: number; canReorder: boolean };

export type CellMarks = { isSelected: boolean; isCut: boolean; badgeCount: number };

type Cell = {
  subtitle: string;
  /** Why the item needs attention, for example "Not installed". */
  notice: string | null;
  marks: CellMarks;
  isSelected: boolean;
  /** A search result that was jumped to, or the folder that a drag would drop into. */
  isOutlined: boolean;
  touchableProps: TouchableProps;
};

// The equivalents of a drag for TalkBack and Switch Access.
const BASIC_ACTIONS = [
  { name: 'longpress', label: 'Select' },
  { name: 'moveToFolder', label: 'Move to a folder' },
  { name: 'openMenu', label: 'More options' },
];
const REORDER_ACTIONS = [
  ...BASIC_ACTIONS,
  { name: 'moveEarlier', label: 'Move earlier' },
  { name: 'moveLater', label: 'Move later' },
];

/** The state and behavior that tiles, icons and rows share. */
export function useCell({ item, index, canReorder }: CellProps): Cell {
  const { selectionStore, dragStore, getCommands } = useCellContext();
  const isSelected = useIsSelected(selectionStore, item.id);
  const browserStore = useBrowserStore();
  const isCut = useStore(browserStore, ({ clipboard }) => clipboard?.mode === 'cut' && clipboard.itemIds.has(item.id));
  const isHighlighted = useStore(browserStore, (state) => state.highlightedItemId === item.id);
  const isDropTarget = useStore(dragStore, ({ drag }) => drag?.position.folderId === item.id);
  const badgeCount = useBadgeCount(item);
  const fileNotice = useFileNotice(item);
  const playlistNotice = usePlaylistNotice(item);
  const notice = fileNotice ?? playlistNotice ?? (item.isInstalled === false ? describeItem(item) : null);
  const subtitle = notice ?? describeItem(item);

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const commands = getCommands();
    const handlers: Record<string, () => void> = {
      longpress: () => commands.selectItem(item.id),
      moveToFolder: () => commands.openMovePicker(item.id),
      openMenu: () => commands.openMenu(item.id),
      moveEarlier: () => commands.shiftItem(index, -1),
      moveLater: () => commands.shiftItem(index, 1),
    };
    handlers[nativeEvent.actionName]?.();
  }

  return {
    subtitle,
    notice,
    marks: { isSelected, isCut, badgeCount },
    isSelected,
    isOutlined: isHighlighted || isDropTarget,
    touchableProps: {
      label: [item.name, subtitle, badgeCount > 0 && formatCount(badgeCount, 'notification')]
        .filter(Boolean)
        .join(', '),
      accessibilityState: { selected: isSelected },
      accessibilityActions: canReorder ? REORDER_ACTIONS : BASIC_ACTIONS,
      onAccessibilityAction: runAccessibilityAction,
      delayLongPress: LONG_PRESS_DELAY_MS,
      onPress: () => getCommands().pressItem(item),
      onLongPress: () => getCommands().selectItem(item.id),
    },
  };
}
