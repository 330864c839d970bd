import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Footer } from './footer';
import { Overlay } from './overlay';
import { Text } from './text';
import { useTheme } from './theme-context';
import { RADIUS, SCREEN_MARGIN, SPACING } from './tokens';
import { useIsPhoneLandscape } from './use-is-phone-landscape';

const ENTRANCE_OFFSET = 120;
const DISMISS_DISTANCE = 96;
const MAX_SHEET_WIDTH = 640;

type SheetProps = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Buttons that stay visible below the content, above the keyboard. In landscape they move beside the title. */
  footer?: ReactNode;
  /** A banner that stays in view below the content. */
  notice?: ReactNode;
  /** Fills the screen's height and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
  children: ReactNode;
};

/** A bottom sheet. It is open while it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, notice, isFullHeight, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsPhoneLandscape();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dismissGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.frame}>
        <Animated.View
          onLayout={() => offset.set(withTiming(0, { duration: 200 }))}
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { backgroundColor: colors.overlay, paddingBottom: insets.bottom + SPACING.md },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, isLandscape && styles.compactHandle, { backgroundColor: colors.outline }]} />
              <View style={styles.headerRow}>
                <View style={styles.titles}>
                  <Text role="heading" variant="title" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="secondary" color="textSecondary" numberOfLines={3}>
                      {subtitle}
                    </Text>
                  )}
                </View>
                {isLandscape && footer}
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[styles.fill, styles.content]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          <Footer notice={notice} buttons={footer} style={styles.footer} />
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingTop: SPACING.lg,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1, paddingHorizontal: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginTop: SPACING.md,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  compactHandle: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
  footer: { paddingBottom: 0 },
});
