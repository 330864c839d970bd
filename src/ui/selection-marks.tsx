import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, type IconName } from './icon';
import { useTheme } from './theme-context';
import { RADIUS } from './tokens';

// These marks only draw a state. The row or cell around one is the control.

export function CheckboxMark({ isChecked }: { isChecked: boolean | 'mixed' }): ReactNode {
  const { colors } = useTheme();
  if (isChecked === false) {
    return <Icon name="checkbox-blank-outline" color={colors.outline} />;
  }
  return <Icon name={isChecked === 'mixed' ? 'minus-box' : 'checkbox-marked'} color={colors.primary} />;
}

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Icon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} color={isChecked ? colors.primary : colors.outline} />
  );
}

/** Positions a mark on the icon of a list row, clear of a label such as "DOCX". */
export const ROW_MARK_POSITION = { position: 'absolute', top: -10, right: -11 } as const;

/** The round check on the corner of a selected icon or tile. */
export function SelectedMark({ icon = 'check' }: { icon?: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.selected, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
      <Icon name={icon} size={16} color={colors.onPrimary} />
    </View>
  );
}

export function SwitchMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isChecked
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { backgroundColor: colors.surfaceHigh, borderColor: colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isChecked ? colors.onPrimary : colors.outline,
            transform: [{ translateX: isChecked ? 22 : 2 }, { scale: isChecked ? 1 : 0.67 }],
            transitionProperty: 'transform',
            transitionDuration: 150,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selected: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { width: 52, height: 32, borderRadius: RADIUS.pill, borderWidth: 2, justifyContent: 'center' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
