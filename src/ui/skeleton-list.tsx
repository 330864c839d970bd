import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './section';
import { useTheme } from './theme-context';
import { RADIUS, ROW_HEIGHT, SPACING } from './tokens';

const TITLE_WIDTHS = ['62%', '44%', '74%', '52%', '66%', '38%'] as const;

/** The loading state of a list of rows. */
export function SkeletonList(): ReactNode {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceHigh };
  return (
    <View role="progressbar" aria-label="Loading">
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={[styles.row, { backgroundColor: colors.surface }]}>
            <View style={[styles.icon, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill, { width }]} />
              <View style={[styles.line, styles.secondaryLine, fill]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: RADIUS.row,
  },
  icon: { width: 44, height: 44, borderRadius: 13 },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.pill },
  secondaryLine: { width: '28%', height: 10 },
});
