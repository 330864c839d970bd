import type { ReactNode } from 'react';

import type { CustomFont } from '@/domain/settings';
import { removeCustomFont } from '@/services/appearance/custom-fonts';
import { useServiceMutation } from '@/state/use-service-mutation';
import { ConfirmDialog } from '@/ui/dialog';

import { ErrorText } from '../inline-error';

type RemoveFontDialogProps = { font: CustomFont; onRemoved: () => void; onClose: () => void };

export function RemoveFontDialog({ font, onRemoved, onClose }: RemoveFontDialogProps): ReactNode {
  const removal = useServiceMutation(removeCustomFont, {
    showsErrorInline: true,
    onSuccess() {
      onClose();
      onRemoved();
    },
  });
  return (
    <ConfirmDialog
      isDanger
      title={`Remove ${font.name}?`}
      message="Everything that uses it goes back to the standard font. Your original file stays where it is."
      confirmLabel="Remove"
      isBusy={removal.isPending}
      onConfirm={() => removal.run(font.reference)}
      onClose={onClose}
    >
      {removal.error && <ErrorText error={removal.error} />}
    </ConfirmDialog>
  );
}
