import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, ROW_GAP, SPACING } from './tokens';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="primary" style={styles.title}>
      {children}
    </Text>
  );
}

/** Joins static rows into one rounded group. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

export function Panel({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.panel, { backgroundColor: colors.surface }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  group: { gap: ROW_GAP, borderRadius: RADIUS.panel, overflow: 'hidden' },
  panel: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.panel },
});
