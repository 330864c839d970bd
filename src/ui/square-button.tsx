import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { useTheme } from './theme-context';
import { BOTTOM_BAR_HEIGHT } from './tokens';
import { Touchable } from './touchable';

type SquareButtonProps = { icon: IconName; label: string; onPress: () => void };

/** The main action at the end of a bottom bar. */
export function SquareButton({ icon, label, onPress }: SquareButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      stateLayerColor={colors.onPrimary}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} size={28} color={colors.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BOTTOM_BAR_HEIGHT,
    height: BOTTOM_BAR_HEIGHT,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
