import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './theme-context';
import { DISABLED_OPACITY } from './tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'disabled'> & {
  /** What TalkBack reads. */
  label: string;
  isDisabled?: boolean;
  /** The color of the pressed state layer. It defaults to the text color. */
  stateLayerColor?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: it has a role, a label and press feedback. */
export function Touchable({
  label,
  role = 'button',
  // Android keeps a view's last disabled, busy or mixed state unless `disabled` and `busy` are explicit.
  isDisabled = false,
  'aria-busy': isBusy = false,
  stateLayerColor,
  style,
  children,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      style={[styles.container, style, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[styles.stateLayer, { backgroundColor: stateLayerColor ?? colors.text }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  stateLayer: { position: 'absolute', inset: 0, opacity: 0.12, pointerEvents: 'none' },
});
