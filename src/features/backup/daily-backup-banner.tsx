import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useBackupFailureStore } from '@/state/backup-failure-store';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { Banner } from '@/ui/banner';

import { formatDate } from './format-backup';

/** "Backup now", directly below it, is the way to try again. */
export function DailyBackupBanner(): ReactNode {
  const failure = useStore(useBackupFailureStore(), (failures) => failures.dailyBackup);
  return (
    failure && (
      <Banner
        isError
        icon="alert-circle-outline"
        title={`Automatic backup failed on ${formatDate(failure.failedAt)}`}
        message={getErrorMessage(failure.error)}
      />
    )
  );
}
