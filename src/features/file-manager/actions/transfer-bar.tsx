import type { ReactNode } from 'react';

import { formatCount } from '@/domain/format';
import { Button } from '@/ui/button';
import { ClipboardBar } from '@/ui/clipboard-bar';

import type { Transfer } from './use-transfer';

/** `destinationUri` is `null` where nothing can be written. */
type TransferBarProps = { transfer: Transfer; destinationUri: string | null };

export function TransferBar({
  transfer: { pending, finishTransfer, clearTransfer },
  destinationUri,
}: TransferBarProps): ReactNode {
  if (pending === null) {
    return null;
  }
  const itemCountLabel = formatCount(pending.entries.length, 'item');
  return (
    <ClipboardBar
      summary={destinationUri === null ? `Choose where to ${pending.mode} ${itemCountLabel}` : itemCountLabel}
      cancelLabel={`Cancel ${pending.mode}`}
      onCancel={clearTransfer}
    >
      {destinationUri !== null && (
        <Button
          isCompact
          label={pending.mode === 'copy' ? 'Copy here' : 'Move here'}
          onPress={() => finishTransfer(destinationUri)}
        />
      )}
    </ClipboardBar>
  );
}
