import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LabeledAction } from './button';
import { Text } from './text';
import { useTheme } from './theme-context';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useIsPhoneLandscape } from './use-is-phone-landscape';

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

const EdgeRequestContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** While the calling screen is focused and `isAtEdge` is true, the snackbar leaves no room for a bottom bar. */
export function useSnackbarAtEdge(isAtEdge: boolean): void {
  // A count, because the next screen can gain focus before the previous one loses it.
  const setRequestCount = use(EdgeRequestContext);
  useFocusEffect(
    useCallback(() => {
      if (!isAtEdge) {
        return;
      }
      setRequestCount((count) => count + 1);
      return () => setRequestCount((count) => count - 1);
    }, [isAtEdge, setRequestCount]),
  );
}

/** In landscape it lies over the screen's title, because at the bottom it would hide much of the content. */
function SnackbarFrame({ isAtEdge, children }: { isAtEdge: boolean; children: ReactNode }): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useIsPhoneLandscape() ? (
    <View style={[styles.frame, { top, left, right }]}>
      <View style={styles.topBar}>
        <View style={styles.overTitle}>{children}</View>
      </View>
    </View>
  ) : (
    <KeyboardStickyView style={[styles.frame, { bottom: bottom + (isAtEdge ? SCREEN_MARGIN : BOTTOM_OFFSET) }]}>
      <View style={styles.centered}>{children}</View>
    </KeyboardStickyView>
  );
}

function Snackbar({ message, onDismiss }: { message: SnackbarMessage; onDismiss: () => void }): ReactNode {
  const { colors } = useTheme();
  const { text, action } = message;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.snackbar, { backgroundColor: colors.inverseSurface, borderColor: colors.outline }]}
    >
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
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [edgeRequestCount, setEdgeRequestCount] = useState(0);

  useEffect(() => {
    if (message === null) {
      return;
    }
    const timer = setTimeout(() => setMessage(null), message.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      <EdgeRequestContext value={setEdgeRequestCount}>{children}</EdgeRequestContext>
      {message && (
        <SnackbarFrame isAtEdge={edgeRequestCount > 0}>
          <Snackbar message={message} onDismiss={() => setMessage(null)} />
        </SnackbarFrame>
      )}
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
  centered: { width: '100%', maxWidth: 560 },
  topBar: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, paddingTop: SPACING.xs, pointerEvents: 'box-none' },
  // It leaves the Back button and the actions uncovered.
  overTitle: { width: '48%', marginLeft: MIN_TOUCH_SIZE + SPACING.xs },
  snackbar: {
    minHeight: MIN_HEIGHT,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    // A folder's background can have the snackbar's own color.
    borderWidth: 1,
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
