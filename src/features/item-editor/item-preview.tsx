import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/item-icon';
import { describeItem } from '@/domain/describe-item';
import type { Item } from '@/domain/item';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { RADIUS, SPACING } from '@/ui/tokens';
import { useIsPhoneLandscape } from '@/ui/use-is-phone-landscape';

export function ItemPreview({ item }: { item: Item }): ReactNode {
  const { colors } = useTheme();
  const isLandscape = useIsPhoneLandscape();
  return (
    <View aria-hidden style={isLandscape ? [styles.panel, { backgroundColor: colors.surface }] : styles.row}>
      <ItemIcon item={item} size={72} />
      <View style={styles.texts}>
        <Text
          variant="title"
          isCentered={isLandscape}
          numberOfLines={2}
          style={item.nameColor !== null && { color: item.nameColor }}
        >
          {item.name.trim() || 'No name yet'}
        </Text>
        <Text variant="secondary" color="textSecondary" isCentered={isLandscape} numberOfLines={1}>
          {describeItem(item)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.sm, paddingBottom: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  panel: { padding: SPACING.xxl, borderRadius: RADIUS.panel, alignItems: 'center', gap: SPACING.md },
  texts: { flexShrink: 1, maxWidth: '100%' },
});
