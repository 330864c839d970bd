import type { ReactNode } from 'react';

import { useRefreshStorage } from '@/state/storage-queries';

import { DeleteEntriesDialog } from './delete-entries-dialog';
import { DetailsSheet } from './details-sheet';
import { EntryMenu } from './entry-menu';
import type { EntryOverlayProps } from './entry-overlay';
import { RenameDialog } from './name-dialogs';
import { ShortcutPicker } from './shortcut-picker';

export function EntryOverlays(props: EntryOverlayProps): ReactNode {
  const { overlay, directoryUri, location, onChange, onFinished } = props;
  const refreshStorage = useRefreshStorage();
  const [entry] = overlay.entries;
  const closeOverlay = (): void => onChange(null);

  function finishChange(): void {
    closeOverlay();
    onFinished();
    void refreshStorage();
  }

  if (entry === undefined) {
    return null;
  }
  switch (overlay.kind) {
    case 'menu':
      return <EntryMenu {...props} />;
    case 'shortcut':
      return <ShortcutPicker {...props} />;
    case 'delete':
      return <DeleteEntriesDialog entries={overlay.entries} onFinished={finishChange} onClose={closeOverlay} />;
    case 'rename':
      return <RenameDialog directoryUri={directoryUri} entry={entry} onRenamed={finishChange} onClose={closeOverlay} />;
    case 'details':
      return <DetailsSheet entry={entry} location={location} onClose={closeOverlay} />;
  }
}
