import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CountBadge } from '@/ui/count-badge';
import { SelectedMark } from '@/ui/selection-marks';
import { useTheme } from '@/ui/theme-context';

import type { CellMarks } from './use-cell';

/** The most important mark of an item: selected, cut, or its badge. */
export function CornerMark({
  isSelected,
  isCut,
  badgeCount,
  style,
}: CellMarks & { style: StyleProp<ViewStyle> }): ReactNode {
  if (isSelected || isCut) {
    return (
      <View style={[styles.corner, style]}>
        <SelectedMark icon={isSelected ? 'check' : 'content-cut'} />
      </View>
    );
  }
  return (
    badgeCount > 0 && (
      <View style={[styles.corner, style]}>
        <CountBadge count={badgeCount} />
      </View>
    )
  );
}

/** A ring inside the cell's edge, which takes no space. */
export function CellOutline({ shape }: { shape: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return <View style={[shape, styles.outline, { borderColor: colors.primary }]} />;
}

const styles = StyleSheet.create({
  corner: { position: 'absolute' },
  outline: { position: 'absolute', inset: 0, marginBottom: 0, borderWidth: 3, pointerEvents: 'none' },
});
