import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CountBadge } from '@/ui/count-badge';
import { SelectedMark } from '@/ui/selection-marks';
import { useTheme } from '@/ui/theme-context';

type CornerMarkProps = { isSelected: boolean; badgeCount: number; style: StyleProp<ViewStyle> };

/** The check of a selected item, otherwise its badge. */
export function CornerMark({ isSelected, badgeCount, style }: CornerMarkProps): ReactNode {
  if (!isSelected && badgeCount === 0) {
    return null;
  }
  return (
    <View style={[styles.corner, style]}>{isSelected ? <SelectedMark /> : <CountBadge count={badgeCount} />}</View>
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
