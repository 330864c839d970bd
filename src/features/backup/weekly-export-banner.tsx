import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import type { Settings } from '@/domain/settings';
import { useBackupFailureStore } from '@/state/backup-failure-store';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import { Banner } from '@/ui/banner';

import { formatDate } from './format-backup';
import { useDirectoryName, useWeeklyExportTask } from './use-weekly-export';

export function WeeklyExportBanner({ settings }: { settings: Settings }): ReactNode {
  const failure = useStore(useBackupFailureStore(), (failures) => failures.weeklyExport);
  const directoryUri = settings.weeklyExportDirectoryUri;
  const failedAt = settings.weeklyExportFailedAt ?? failure?.failedAt ?? null;
  const isDirectoryLost = useDirectoryName(directoryUri, failedAt) === null;
  const exportTask = useWeeklyExportTask();
  if (failedAt === null || directoryUri === null) {
    return null;
  }
  const cause = failure === null ? "The file couldn't be saved." : getErrorMessage(failure.error);
  return (
    <>
      <Banner
        isError
        icon="alert-circle-outline"
        title={`Weekly export failed on ${formatDate(failedAt)}`}
        message={isDirectoryLost ? "The app can't reach the export folder any more." : cause}
        action={
          isDirectoryLost
            ? { label: 'Choose a folder', onPress: () => exportTask.run(null) }
            : { label: 'Try again', onPress: () => exportTask.run(directoryUri) }
        }
      />
      <TaskProgressDialog task={exportTask} title="Exporting" />
    </>
  );
}
