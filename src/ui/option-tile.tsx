import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, SPACING } from './tokens';

const RING_WIDTH = 2;
const RING_GAP = 2;

type OptionTileProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** The number of tiles that share one line of the `OptionGrid`. */
  columnCount: number;
  /** The picture of the option. It fills the tile. */
  children: ReactNode;
};

/** A radio button that shows what it selects. */
export function OptionTile({ label, isSelected, onPress, columnCount, children }: OptionTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, { width: `${100 / columnCount}%` }, pressed && styles.pressed]}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.primary : 'transparent' }]}>
        <View style={[styles.picture, { backgroundColor: colors.surface }]}>{children}</View>
      </View>
      <Text variant="caption" color={isSelected ? 'primary' : 'text'} isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Pressable>
  );
}

export function OptionGrid({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -(RING_WIDTH + RING_GAP), flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  tile: { gap: 2 },
  pressed: { opacity: 0.7 },
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderRadius: RADIUS.icon + RING_WIDTH + RING_GAP },
  picture: {
    height: 68,
    borderRadius: RADIUS.icon,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
