import { useState, type ReactNode } from 'react';

import { useBackHandler } from '@/state/use-back-handler';
import { ConfirmDialog } from '@/ui/dialog';
import { navigateBack } from '@/ui/screen';

/** Asks before an editor with unsaved changes closes. Pass `requestClose` to its Close button and render `dialog`. */
export function useDiscardGuard(
  hasChanges: boolean,
  close: () => void = navigateBack,
): { requestClose: () => void; dialog: ReactNode } {
  const [isAsking, setAsking] = useState(false);
  const requestClose = hasChanges ? () => setAsking(true) : close;
  useBackHandler(hasChanges ? requestClose : null);
  const dialog = isAsking && (
    <ConfirmDialog
      isDanger
      title="Discard changes?"
      message="Your changes haven't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onClose={() => setAsking(false)}
      onConfirm={() => {
        setAsking(false);
        close();
      }}
    />
  );
  return { requestClose, dialog };
}
