import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/ui/section';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';

const ICON_COUNTS = [5, 4, 3];

/** The loading state of an `ItemGroupList`. */
export function ItemGroupSkeleton(): ReactNode {
  const fill = { backgroundColor: useTheme().colors.surfaceHigh };
  return (
    <View role="progressbar" aria-label="Loading" style={styles.list}>
      {ICON_COUNTS.map((iconCount) => (
        <Panel key={iconCount}>
          <View style={[styles.title, fill]} />
          <View style={[styles.subtitle, fill]} />
          <View style={styles.icons}>
            {Array.from({ length: iconCount }, (_, index) => (
              <View key={index} style={[styles.icon, fill]} />
            ))}
          </View>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: SPACING.sm, overflow: 'hidden' },
  title: { width: '30%', height: 14, borderRadius: RADIUS.pill },
  subtitle: { width: '45%', height: 10, borderRadius: RADIUS.pill },
  icons: { marginTop: SPACING.sm, flexDirection: 'row', gap: 10 },
  icon: { width: 42, height: 42, borderRadius: RADIUS.pill },
});
