import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { BOTTOM_BAR_HEIGHT, RADIUS, SPACING } from '@/ui/tokens';

import type { Transfer } from './use-transfer';

/** `destinationUri` is `null` where nothing can be written. */
type TransferBarProps = { transfer: Transfer; destinationUri: string | null };

export function TransferBar({
  transfer: { pending, finishTransfer, clearTransfer },
  destinationUri,
}: TransferBarProps): ReactNode {
  const { colors } = useTheme();
  if (pending === null) {
    return null;
  }
  const itemCountLabel = formatCount(pending.entries.length, 'item');
  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <IconButton
        icon="close"
        label={`Cancel ${pending.mode}`}
        color={colors.onPrimaryContainer}
        onPress={clearTransfer}
      />
      <Text
        variant="label"
        color="onPrimaryContainer"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.summary}
      >
        {destinationUri === null ? `Choose where to ${pending.mode} ${itemCountLabel}` : itemCountLabel}
      </Text>
      {destinationUri !== null && (
        <Button
          isCompact
          label={pending.mode === 'copy' ? 'Copy here' : 'Move here'}
          onPress={() => finishTransfer(destinationUri)}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: BOTTOM_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: { flex: 1 },
  button: { flexShrink: 1 },
});
