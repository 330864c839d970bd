import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemIcon } from '@/components/item-icon';
import { IconButton } from '@/ui/icon-button';
import { getRowShape, type RowPosition } from '@/ui/list-row';
import { ROW_MARK_POSITION } from '@/ui/selection-marks';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useCellContext } from './cell-context';
import { CellOutline, CornerMark } from './cell-parts';
import { useCell, type CellProps } from './use-cell';

export function ItemRow({ position, ...props }: CellProps & { position: RowPosition }): ReactNode {
  const { item } = props;
  const { colors } = useTheme();
  const { getCommands } = useCellContext();
  const { subtitle, marks, isSelected, isOutlined, touchableProps } = useCell(props);
  const shape = getRowShape(position);
  return (
    <View style={[styles.row, shape, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}>
      <Touchable {...touchableProps} style={styles.body}>
        <View>
          <ItemIcon item={item} />
          <CornerMark {...marks} style={ROW_MARK_POSITION} />
        </View>
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={1} style={item.nameColor !== null && { color: item.nameColor }}>
            {item.name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${item.name}`}
        color={colors.textSecondary}
        onPress={() => getCommands().openMenu(item.id)}
      />
      {isOutlined && <CellOutline shape={shape} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingRight: SPACING.xs, flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  body: { flex: 1, alignSelf: 'stretch', paddingLeft: SPACING.lg, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 1 },
});
