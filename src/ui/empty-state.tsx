import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { IconName } from './icon';
import { Illustration } from './illustration';
import { Text } from './text';
import { SPACING } from './tokens';
import { useIsShortWindow } from './use-is-short-window';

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
  // In a short window, the illustration would push the message and the buttons out of view.
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {!isShortWindow &&
        (typeof illustration === 'string' ? <Illustration icon={illustration} color={color} /> : illustration)}
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  texts: { maxWidth: 360, gap: SPACING.sm },
  message: { fontSize: 15 },
  actions: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
