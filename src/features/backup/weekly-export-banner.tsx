import type { ReactNode } from 'react';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import type { Settings } from '@/domain/settings';
import { Banner } from '@/ui/banner';

import { formatDate } from './format-backup';
import { useDirectoryName, useWeeklyExportTask } from './use-weekly-export';

export function WeeklyExportBanner({ settings }: { settings: Settings }): ReactNode {
  const { weeklyExportDirectoryUri: directoryUri, weeklyExportFailedAt: failedAt } = settings;
  const isDirectoryLost = useDirectoryName(directoryUri, failedAt) === null;
  const exportTask = useWeeklyExportTask();
  if (failedAt === null) {
    return null;
  }
  return (
    <>
      <Banner
        isError
        icon="alert-circle-outline"
        title={`Weekly export failed on ${formatDate(failedAt)}`}
        message={
          isDirectoryLost
            ? "The app can't reach the export folder any more."
            : "The file couldn't be saved. Check that the export folder has free space."
        }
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
