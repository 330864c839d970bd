import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from './icon';
import { Illustration } from './illustration';
import { Text } from './text';
import { SPACING } from './tokens';
import { useIsPhoneLandscape } from './use-is-phone-landscape';
import { useIsShortWindow, useIsSmallWindow } from './use-is-short-window';

type EmptyStateProps = {
  /** A glyph for the standard illustration, or a custom illustration. */
  illustration: IconName | ReactElement;
  color?: string;
  title: string;
  message: string;
  /** Buttons, the primary one first. */
  children?: ReactNode;
};

/** Fills its parent. It serves empty, error, offline and result states alike. */
export function EmptyState({ illustration, color, title, message, children }: EmptyStateProps): ReactNode {
  const isLandscape = useIsPhoneLandscape();
  // At a large font scale, the illustration would push the message and the buttons out of view.
  const hasIllustration = !useIsShortWindow() || isLandscape;
  const isShrunk = useIsSmallWindow() && !isLandscape;
  const styles = isLandscape ? landscapeStyles : portraitStyles;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isShrunk && shrunkStyles.content]}
    >
      {hasIllustration && (
        <View style={isShrunk && shrunkStyles.illustration}>
          {typeof illustration === 'string' ? <Illustration icon={illustration} color={color} /> : illustration}
        </View>
      )}
      <View style={[styles.body, isShrunk && shrunkStyles.body]}>
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" variant="title" isCentered={!isLandscape}>
            {title}
          </Text>
          <Text color="textSecondary" isCentered={!isLandscape} style={styles.message}>
            {message}
          </Text>
        </View>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const portraitStyles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  body: { width: '100%', alignItems: 'center', gap: SPACING.xl },
  texts: { maxWidth: 360, gap: SPACING.sm },
  message: { fontSize: 15 },
  actions: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});

const shrunkStyles = StyleSheet.create({
  content: { paddingVertical: SPACING.sm, gap: SPACING.lg },
  // The margins give back the height that the scale leaves empty.
  illustration: { marginVertical: -SPACING.xl, transform: [{ scale: 0.7 }] },
  body: { gap: SPACING.lg },
});

const landscapeStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
  },
  body: { flexShrink: 1, maxWidth: 470, gap: SPACING.md },
  texts: { gap: SPACING.xs },
  message: { fontSize: 15 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
