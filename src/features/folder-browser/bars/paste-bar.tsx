import type { ReactNode } from 'react';

import { formatCount } from '@/domain/format';
import { copyItems } from '@/services/organize/copy-items';
import { moveItems } from '@/services/organize/move-items';
import { useBrowserStore, type Clipboard } from '@/state/browser-store';
import { useServiceMutation } from '@/state/use-service-mutation';
import { useUndoSnackbar } from '@/state/use-undo-snackbar';
import { Button } from '@/ui/button';
import { ClipboardBar } from '@/ui/clipboard-bar';

export function PasteBar({ clipboard, folderId }: { clipboard: Clipboard; folderId: string }): ReactNode {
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
    <ClipboardBar
      summary={`${formatCount(clipboard.itemIds.size, 'item')} ${clipboard.mode === 'copy' ? 'copied' : 'cut'}`}
      cancelLabel="Cancel paste"
      onCancel={clearClipboard}
    >
      <Button
        isCompact
        icon="content-paste"
        label="Paste"
        isBusy={paste.isPending}
        onPress={() => paste.run({ itemIds: [...clipboard.itemIds], destinationId: folderId })}
      />
    </ClipboardBar>
  );
}
