import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorScheme } from '@/domain/home-screen/home-screen-theme';
import type { CellLayout, WidgetAction, WidgetCell, WidgetGrid } from '@/domain/home-screen/widget-snapshot';
import { Text } from '@/ui/text';
import { RADIUS, SPACING } from '@/ui/tokens';

import { LauncherIconView } from './launcher-icon-view';
import { WALLPAPER_TEXT_SHADOW } from './wallpaper';
import { WidgetTouchArea } from './widget-touch-area';

// These sizes follow the layouts in modules/home-screen.
const CELL_METRICS: Record<CellLayout, { height: number; iconSize: number; fontSize: number }> = {
  stacked: { height: 70, iconSize: 44, fontSize: 11 },
  inline: { height: 48, iconSize: 36, fontSize: 13 },
  inlineCompact: { height: 40, iconSize: 24, fontSize: 11 },
};
const MISSING_TARGET_OPACITY = 0.45;

type GridProps = {
  grid: WidgetGrid;
  scheme: ColorScheme;
  /** `itemLink` is what opens when a cell's action fails. */
  onAction?: (action: WidgetAction, itemLink?: string) => void;
};

function CellView({ cell, grid, scheme, onAction }: GridProps & { cell: WidgetCell }): ReactNode {
  const { iconSize, fontSize } = CELL_METRICS[grid.cellLayout];
  const isStacked = grid.cellLayout === 'stacked';
  return (
    <WidgetTouchArea
      label={cell.notice === null ? cell.label : `${cell.label}, ${cell.notice}`}
      onPress={onAction && (() => onAction(cell.action, cell.itemLink))}
      style={[styles.cell, !isStacked && styles.inlineCell]}
    >
      <View style={cell.notice !== null && { opacity: MISSING_TARGET_OPACITY }}>
        <LauncherIconView icon={cell.icon} size={iconSize} scheme={scheme} />
      </View>
      <Text
        variant="caption"
        numberOfLines={1}
        allowFontScaling={false}
        isCentered={isStacked}
        style={[
          isStacked ? styles.stackedLabel : styles.inlineLabel,
          grid.hasTextShadow && WALLPAPER_TEXT_SHADOW,
          { fontSize, color: cell.labelColor[scheme] },
        ]}
      >
        {cell.label}
      </Text>
    </WidgetTouchArea>
  );
}

export function WidgetGridView(props: GridProps): ReactNode {
  const { grid, scheme, onAction } = props;
  const { title, columnCount, rowCount, cells } = grid;
  const cellHeight = CELL_METRICS[grid.cellLayout].height;
  return (
    <>
      <WidgetTouchArea
        label={`Open ${title.text}`}
        onPress={onAction && (() => onAction({ kind: 'link', url: title.link }))}
        style={styles.title}
      >
        <Text
          variant="rowTitle"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.titleText, grid.hasTextShadow && WALLPAPER_TEXT_SHADOW, { color: title.color[scheme] }]}
        >
          {title.text}
        </Text>
      </WidgetTouchArea>
      <View style={[styles.cells, { height: rowCount * cellHeight }]}>
        {cells.map((cell, index) => (
          <View
            key={cell.itemLink}
            style={{
              position: 'absolute',
              top: Math.floor(index / columnCount) * cellHeight,
              left: `${((index % columnCount) / columnCount) * 100}%`,
              width: `${100 / columnCount}%`,
              height: cellHeight,
            }}
          >
            <CellView {...props} cell={cell} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { height: 32, paddingHorizontal: SPACING.sm, justifyContent: 'center', borderRadius: RADIUS.icon },
  titleText: { fontSize: 14 },
  cells: { alignSelf: 'stretch' },
  cell: { flex: 1, padding: 2, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS.icon },
  inlineCell: { flexDirection: 'row', paddingLeft: SPACING.xs, gap: 6 },
  stackedLabel: { alignSelf: 'stretch' },
  inlineLabel: { flex: 1 },
});
