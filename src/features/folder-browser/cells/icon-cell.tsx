import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/item-icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { CellOutline, CornerMark } from './cell-parts';
import { useCell, type CellProps } from './use-cell';

export function IconCell(props: CellProps): ReactNode {
  const { item } = props;
  const { colors } = useTheme();
  const { notice, marks, isSelected, isOutlined, touchableProps } = useCell(props);
  return (
    <Touchable
      {...touchableProps}
      style={[styles.cell, styles.shape, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.icon}>
        <ItemIcon item={item} size={56} />
        <CornerMark {...marks} style={isSelected ? styles.check : styles.badge} />
      </View>
      <Text
        variant="caption"
        isCentered
        numberOfLines={notice === null ? 2 : 1}
        style={[styles.label, item.nameColor !== null && { color: item.nameColor }]}
      >
        {item.name}
      </Text>
      {notice !== null && (
        <Text variant="smallCaption" color="textSecondary" numberOfLines={1} style={styles.label}>
          {notice}
        </Text>
      )}
      {isOutlined && <CellOutline shape={styles.shape} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    marginHorizontal: 1,
    marginTop: 5,
    marginBottom: 5,
    paddingTop: 9,
    paddingHorizontal: 2,
    alignItems: 'center',
  },
  shape: { borderRadius: 18 },
  icon: { marginBottom: 5 },
  label: { maxWidth: '100%' },
  badge: { top: -3, right: -5 },
  check: { top: -6, right: -9 },
});
