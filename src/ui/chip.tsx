import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from './tokens';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Omit it for a chip that only triggers an action. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            { backgroundColor: isSelected ? colors.primary : colors.surface },
            pressed && styles.pressed,
          ]}
        >
          {shownIcon && <Icon name={shownIcon} size={18} color={colors[contentColor]} />}
          <Text variant="label" color={contentColor} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** A line of chips that scrolls to the screen's edges. Its parent has the screen margin as padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  pressed: { opacity: 0.7 },
  label: { maxWidth: 220 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
