import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePendingText } from '@/state/use-service-mutation';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/ui/tokens';

/** Most changes finish sooner, and a notice would only flicker. */
const DELAY_MS = 400;

function DelayedNotice({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isShown && (
      <View
        role="alert"
        aria-live="polite"
        style={[styles.notice, { top: insets.top + SPACING.sm, backgroundColor: colors.inverseSurface }]}
      >
        <ActivityIndicator aria-hidden color={colors.inversePrimary} />
        <Text variant="label" color="onInverseSurface">
          {text}
        </Text>
      </View>
    )
  );
}

/** Shows, above every screen, that a slow change is still running. */
export function PendingNotice(): ReactNode {
  const text = usePendingText();
  return text !== undefined && <DelayedNotice text={text} />;
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    pointerEvents: 'none',
  },
});
