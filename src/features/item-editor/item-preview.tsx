import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/item-icon';
import { describeItem } from '@/domain/describe-item';
import type { Item } from '@/domain/item';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

export function ItemPreview({ item }: { item: Item }): ReactNode {
  return (
    <View aria-hidden style={styles.preview}>
      <ItemIcon item={item} size={72} />
      <View style={styles.previewTexts}>
        <Text variant="title" numberOfLines={2} style={item.nameColor !== null && { color: item.nameColor }}>
          {item.name.trim() || 'No name yet'}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {describeItem(item)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    padding: SPACING.sm,
    paddingBottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
  },
  previewTexts: { flex: 1 },
});
