import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import type { Settings } from '@/domain/settings';
import type { ExportResult } from '@/services/backup/export-layout';
import { disableWeeklyExport, enableWeeklyExport, runWeeklyExport } from '@/services/backup/weekly-export';
import { useDependencies } from '@/state/dependencies-context';
import { DEVICE_QUERY_KEY } from '@/state/query-client';
import { useLongTask, type LongTask } from '@/state/use-long-task';
import { useServiceMutation } from '@/state/use-service-mutation';
import { Banner } from '@/ui/banner';
import { SwitchRow } from '@/ui/control-rows';
import { useSnackbar } from '@/ui/snackbar';

import { describeExport } from './describe-export';
import { formatDate } from './format-backup';
import { ProRow } from './pro-row';
import { useProAction } from './use-pro-action';

const ROW_PROPS = { icon: 'calendar-export-outline', title: 'Weekly export' } as const;
const INVITATION = 'A .zip in a folder you choose';

/** `null` when the directory is gone or its grant was lost, and `undefined` while that is unknown. */
function useDirectoryName(directoryUri: string | null, failedAt: number | null): string | null | undefined {
  const { deviceStorage } = useDependencies();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'weeklyExportDirectory', directoryUri, failedAt],
    queryFn: async () => (directoryUri === null ? null : ((await deviceStorage.getEntry(directoryUri))?.name ?? null)),
  }).data;
}

/** Exports to the given directory, or to one that the user picks when it is `null`. */
function useWeeklyExportTask(): LongTask<string | null, ExportResult | null> {
  const showSnackbar = useSnackbar();
  return useLongTask(
    (dependencies, directoryUri: string | null, options) =>
      directoryUri === null
        ? enableWeeklyExport(dependencies, options)
        : runWeeklyExport(dependencies, directoryUri, options),
    { onSuccess: (result) => result && showSnackbar({ text: describeExport(result) }) },
  );
}

function describeSchedule({ isPro, weeklyExportedAt }: Settings, directoryName?: string | null): string {
  if (!isPro) {
    return 'Paused until Pro is unlocked again';
  }
  return [directoryName && `To ${directoryName}`, weeklyExportedAt && `Last saved ${formatDate(weeklyExportedAt)}`]
    .filter(Boolean)
    .join('\n');
}

export function WeeklyExportRow({ settings }: { settings: Settings }): ReactNode {
  const directoryName = useDirectoryName(settings.weeklyExportDirectoryUri, settings.weeklyExportFailedAt);
  const exportTask = useWeeklyExportTask();
  const enableExport = useProAction(() => exportTask.run(null));
  const disabling = useServiceMutation(disableWeeklyExport);
  const isEnabled = settings.weeklyExportDirectoryUri !== null;
  if (!isEnabled && !settings.isPro) {
    return <ProRow {...ROW_PROPS} subtitle={INVITATION} onPress={enableExport} />;
  }
  return (
    <>
      <SwitchRow
        {...ROW_PROPS}
        subtitle={isEnabled ? describeSchedule(settings, directoryName) : INVITATION}
        isChecked={isEnabled}
        onChange={(isChecked) => (isChecked ? enableExport() : disabling.run())}
      />
      <TaskProgressDialog task={exportTask} title="Exporting" />
    </>
  );
}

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
