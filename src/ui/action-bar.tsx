import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, SCREEN_MARGIN, SPACING } from './tokens';
import { Touchable } from './touchable';

export type BarAction = { label: string; icon: IconName; onPress: () => void; isDisabled?: boolean };

/** The bar of actions on a selection, at the bottom of a screen. It has its own margins. */
export function ActionBar({ actions }: { actions: BarAction[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="toolbar"
      aria-label="Selection actions"
      style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
    >
      {actions.map(({ label, icon, onPress, isDisabled }) => (
        <Touchable
          key={label}
          label={label}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          stateLayerColor={colors.onInverseSurface}
          style={styles.action}
        >
          <Icon name={icon} size={22} color={colors.onInverseSurface} />
          <Text variant="caption" color="onInverseSurface" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: SCREEN_MARGIN,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
  },
  action: {
    flex: 1,
    minHeight: 64,
    borderRadius: RADIUS.panel,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
