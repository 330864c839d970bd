import type { ReactNode } from 'react';

import { ActionBar } from '@/ui/action-bar';

import type { EntryOverlay } from '../actions/entry-overlay';
import type { PendingTransfer } from '../actions/use-transfer';

type EntryActionBarProps = {
  onOpenOverlay: (kind: EntryOverlay['kind']) => void;
  onTransfer: (mode: PendingTransfer['mode']) => void;
};

export function EntryActionBar({ onOpenOverlay, onTransfer }: EntryActionBarProps): ReactNode {
  return (
    <ActionBar
      actions={[
        { label: 'Shortcut', icon: 'link-variant-plus', onPress: () => onOpenOverlay('shortcut') },
        { label: 'Copy to…', icon: 'content-copy', onPress: () => onTransfer('copy') },
        { label: 'Move to…', icon: 'folder-move-outline', onPress: () => onTransfer('move') },
        { label: 'Delete', icon: 'trash-can-outline', onPress: () => onOpenOverlay('delete') },
        { label: 'More', icon: 'dots-horizontal', onPress: () => onOpenOverlay('menu') },
      ]}
    />
  );
}
