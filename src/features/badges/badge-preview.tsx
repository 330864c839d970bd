import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/ui/count-badge';
import type { IconName } from '@/ui/icon';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { Panel } from '@/ui/section';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

const EXAMPLES: { name: string; icon: IconName; color: string; count: number }[] = [
  { name: 'Chat', icon: 'chat', color: ACCENT_COLORS.green, count: 3 },
  { name: 'Mail', icon: 'email', color: ACCENT_COLORS.amber, count: 4 },
  { name: 'Their folder', icon: 'folder', color: ACCENT_COLORS.blue, count: 7 },
];

/** An illustration of badges on two apps and their sum on a folder. */
export function BadgePreview(): ReactNode {
  return (
    <Panel style={styles.panel}>
      <View aria-hidden style={styles.examples}>
        {EXAMPLES.map(({ name, icon, color, count }) => (
          <View key={name} style={styles.example}>
            <View>
              <IconTile icon={icon} color={color} size={60} />
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </View>
            <Text variant="caption" isCentered>
              {name}
            </Text>
          </View>
        ))}
      </View>
      <Text color="textSecondary" isCentered>
        See how many notifications are waiting, on each app and added up on its folder.
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.xl, gap: SPACING.lg },
  examples: { flexDirection: 'row', justifyContent: 'center' },
  example: { width: 92, alignItems: 'center', gap: 6 },
  badge: { position: 'absolute', top: -5, right: -5 },
});
