import type { FileEntry } from '@/domain/files/file-entry';

import type { PendingTransfer } from './use-transfer';

/** An open sheet or dialog, with the entries that it acts on. */
export type EntryOverlay = {
  kind: 'menu' | 'shortcut' | 'delete' | 'rename' | 'details';
  entries: readonly FileEntry[];
};

export type EntryOverlayProps = {
  overlay: EntryOverlay;
  directoryUri: string;
  location: string;
  onChange: (overlay: EntryOverlay | null) => void;
  onTransfer: (transfer: PendingTransfer) => void;
  /** An action has used the entries, so their selection ends. */
  onFinished: () => void;
};
