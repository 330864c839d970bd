import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LabeledAction } from './button';
import { Text } from './text';
import { useTheme } from './theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from './tokens';
import { Touchable } from './touchable';

const TIMEOUT_MS = 5_000;
const TIMEOUT_WITH_ACTION_MS = 10_000;
/** Clears the tallest bottom bar. */
const BOTTOM_OFFSET = 92;
const MIN_HEIGHT = 52;
/** The space above the screen's bottom inset that a list leaves, so that its last row can scroll above a snackbar. */
export const SNACKBAR_CLEARANCE = BOTTOM_OFFSET + MIN_HEIGHT + SPACING.sm;

export type SnackbarMessage = { text: string; action?: LabeledAction };

const SnackbarContext = createContext<(message: SnackbarMessage) => void>(() => {
  throw new Error('useSnackbar requires a SnackbarProvider ancestor');
});

/** Returns a function that shows a message. A new message replaces the current one, and outlives its screen. */
export function useSnackbar(): (message: SnackbarMessage) => void {
  return use(SnackbarContext);
}

function Snackbar({ message, onDismiss }: { message: SnackbarMessage; onDismiss: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { text, action } = message;
  return (
    <KeyboardStickyView style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="alert" aria-live="polite" style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}>
        <Text color="onInverseSurface" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            stateLayerColor={colors.inversePrimary}
            style={styles.action}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="label" color="inversePrimary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (message === null) {
      return;
    }
    const timer = setTimeout(() => setMessage(null), message.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && <Snackbar message={message} onDismiss={() => setMessage(null)} />}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: 560,
    minHeight: MIN_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.icon,
    flexDirection: 'row',
    alignItems: 'center',
  },
  text: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.md, fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: SPACING.md,
    justifyContent: 'center',
  },
});
