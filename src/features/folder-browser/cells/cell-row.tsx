import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { ListedItem } from '@/database/select-folder-contents';
import { getItemAt, type ItemWindow } from '@/domain/item-window';
import { getRowPosition } from '@/ui/list-row';
import { useTheme } from '@/ui/theme-context';
import { RADIUS } from '@/ui/tokens';

import { useCellContext } from './cell-context';
import { FolderTile } from './folder-tile';
import { IconCell } from './icon-cell';
import { ItemRow } from './item-row';
import type { CellProps } from './use-cell';
import { getShiftedIndex } from '../drag/drop-position';
import { getCellOrigin, type LayoutRow, type Section } from '../layout/folder-layout';

const SHIFT_DURATION_MS = 160;
const DIMMED_OPACITY = 0.35;

/** Places one cell, and shifts it while a drag makes room. */
function PositionedCell({
  section,
  itemWindow,
  ...props
}: CellProps & { section: Section; itemWindow: ItemWindow<ListedItem> }): ReactNode {
  const { item, index } = props;
  const [shownIndex, isDragging, isDragged] = useStore(
    useCellContext().dragStore,
    useShallow(({ drag }): [number, boolean, boolean] =>
      drag?.itemWindow === itemWindow
        ? [getShiftedIndex(index, drag.position), true, !drag.isDropped && drag.draggedIds.has(item.id)]
        : [index, false, false],
    ),
  );
  const origin = getCellOrigin(section, index);
  const shownOrigin = getCellOrigin(section, shownIndex);
  return (
    <Animated.View
      style={{
        position: 'absolute',
        left: origin.x,
        width: section.cellWidth,
        height: section.cellHeight,
        opacity: isDragged ? DIMMED_OPACITY : 1,
        transform: [{ translateX: shownOrigin.x - origin.x }, { translateY: shownOrigin.y - origin.y }],
        transitionProperty: isDragging ? 'transform' : 'none',
        transitionDuration: SHIFT_DURATION_MS,
      }}
    >
      {section.kind === 'folderTile' && <FolderTile {...props} />}
      {section.kind === 'iconCell' && <IconCell {...props} />}
      {section.kind === 'listRow' && <ItemRow {...props} position={getRowPosition(shownIndex, section.itemCount)} />}
    </Animated.View>
  );
}

type CellRowProps = { row: LayoutRow; itemWindow: ItemWindow<ListedItem>; canReorder: boolean };

export function CellRow({ row, itemWindow, canReorder }: CellRowProps): ReactNode {
  const { colors } = useTheme();
  const { section, firstIndex, itemCount } = row;
  const panelStyle = [
    { backgroundColor: colors.surface },
    row.isFirst && styles.panelTop,
    row.isLast && styles.panelBottom,
  ];
  return (
    <View style={[{ height: section.cellHeight }, section.kind === 'iconCell' && panelStyle]}>
      {Array.from({ length: itemCount }, (_, columnIndex) => {
        const index = firstIndex + columnIndex;
        const item = getItemAt(itemWindow, index);
        // Keyed by column, so that a recycled row keeps its views.
        return (
          item && (
            <PositionedCell
              key={columnIndex}
              item={item}
              index={index}
              canReorder={canReorder}
              section={section}
              itemWindow={itemWindow}
            />
          )
        );
      })}
    </View>
  );
}

/** Stacks the list's rows against the drag, so that a cell that shifts into the next row is not covered by it. */
export function RowContainer({ index, style, ...props }: ViewProps & { index: number }): ReactNode {
  const zIndex = useStore(useCellContext().dragStore, ({ drag }) =>
    drag === null ? 0 : index * Math.sign(drag.position.gapIndex - drag.position.sourceIndex),
  );
  return <View {...props} style={[style, { zIndex }]} />;
}

const styles = StyleSheet.create({
  panelTop: { borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  panelBottom: { borderBottomLeftRadius: RADIUS.panel, borderBottomRightRadius: RADIUS.panel },
});
