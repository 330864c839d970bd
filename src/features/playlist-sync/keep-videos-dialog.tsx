import { useState, type ReactNode } from 'react';

import { ErrorText } from '@/components/inline-error';
import { TRASH_RETENTION_DAYS } from '@/domain/trash';
import type { ServiceMutation } from '@/state/use-service-mutation';
import { RadioRow } from '@/ui/control-rows';
import { ConfirmDialog } from '@/ui/dialog';
import { RowGroup } from '@/ui/section';

type KeepVideosDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  /** False omits the question. */
  hasVideos: boolean;
  mutation: ServiceMutation<{ keepsVideos: boolean }, unknown>;
  onClose: () => void;
};

/** Confirms the end of a sync and asks what happens to its videos. */
export function KeepVideosDialog({ hasVideos, mutation, ...props }: KeepVideosDialogProps): ReactNode {
  const [keepsVideos, setKeepsVideos] = useState(true);
  return (
    <ConfirmDialog {...props} isBusy={mutation.isPending} onConfirm={() => mutation.run({ keepsVideos })}>
      {hasVideos && (
        <RowGroup>
          <RadioRow
            title="Keep the videos"
            subtitle="They become ordinary shortcuts"
            isChecked={keepsVideos}
            onPress={() => setKeepsVideos(true)}
          />
          <RadioRow
            title="Remove the videos"
            subtitle={`They stay in Trash for ${TRASH_RETENTION_DAYS} days`}
            isChecked={!keepsVideos}
            onPress={() => setKeepsVideos(false)}
          />
        </RowGroup>
      )}
      {mutation.error && <ErrorText error={mutation.error} />}
    </ConfirmDialog>
  );
}
