import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ThemeColors } from './create-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme-context';
import { BOTTOM_BAR_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useIsPhoneLandscape } from './use-is-phone-landscape';

const VARIANTS = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  text: { container: null, content: 'primary' },
  danger: { container: 'error', content: 'onError' },
  dangerText: { container: null, content: 'error' },
} satisfies Record<string, { container: keyof ThemeColors | null; content: keyof ThemeColors }>;

export type LabeledAction = { label: string; onPress: () => void };

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For top bars, dialogs and rows. In landscape, every button is compact. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const isSmall = useIsPhoneLandscape() || isCompact;
  const { container, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={isBusy ? undefined : () => onPress()}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      stateLayerColor={colors[content]}
      style={[styles.button, isSmall && styles.compact, container && { backgroundColor: colors[container] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={colors[content]} />
      )}
      <Text variant={isSmall ? 'label' : 'button'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BOTTOM_BAR_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
