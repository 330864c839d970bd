import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useTheme } from './theme-context';
import { BOTTOM_BAR_HEIGHT, RADIUS, SPACING } from './tokens';

type ClipboardBarProps = {
  summary: string;
  cancelLabel: string;
  onCancel: () => void;
  /** A compact button that finishes the copy or move. */
  children?: ReactNode;
};

/** Stays at the bottom of a screen while the user navigates to the destination of a copy or move. */
export function ClipboardBar({ summary, cancelLabel, onCancel, children }: ClipboardBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <IconButton icon="close" label={cancelLabel} color={colors.onPrimaryContainer} onPress={onCancel} />
      <Text
        variant="label"
        color="onPrimaryContainer"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.summary}
      >
        {summary}
      </Text>
      <View style={styles.button}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexShrink: 1,
    width: '100%',
    minHeight: BOTTOM_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: { flex: 1 },
  button: { flexShrink: 1 },
});
