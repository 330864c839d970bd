import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/format';
import { copyItems } from '@/services/organize/copy-items';
import { moveItems } from '@/services/organize/move-items';
import { useBrowserStore, type Clipboard } from '@/state/browser-store';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme-context';
import { BOTTOM_BAR_HEIGHT, RADIUS, SPACING } from '@/ui/tokens';

export function PasteBar({ clipboard, folderId }: { clipboard: Clipboard; folderId: string }): ReactNode {
  const { colors } = useTheme();
  const browserStore = useBrowserStore();
  const showUndoSnackbar = useUndoSnackbar();
  const clearClipboard = (): void => browserStore.setState({ clipboard: null });
  const paste = useServiceMutation(clipboard.mode === 'copy' ? copyItems : moveItems, {
    onSuccess({ itemCount, undoSteps }) {
      clearClipboard();
      showUndoSnackbar(`${formatCount(itemCount, 'item')} pasted`, undoSteps);
    },
  });
  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <IconButton icon="close" label="Cancel paste" color={colors.onPrimaryContainer} onPress={clearClipboard} />
      <Text
        variant="secondary"
        color="onPrimaryContainer"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.summary}
      >
        {`${formatCount(clipboard.itemIds.size, 'item')} ${clipboard.mode === 'copy' ? 'copied' : 'cut'}`}
      </Text>
      <Button
        isCompact
        icon="content-paste"
        label="Paste"
        isBusy={paste.isPending}
        onPress={() => paste.run({ itemIds: [...clipboard.itemIds], destinationId: folderId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: BOTTOM_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
  },
  summary: { flex: 1, fontSize: 14 },
});
