import type { ReactNode } from 'react';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import type { Settings } from '@/domain/settings';
import { disableWeeklyExport } from '@/services/backup/weekly-export';
import { useServiceMutation } from '@/state/use-service-mutation';
import { SwitchRow } from '@/ui/control-rows';

import { formatDate } from './format-backup';
import { ProRow } from './pro-row';
import { useProAction } from './use-pro-action';
import { useDirectoryName, useWeeklyExportTask } from './use-weekly-export';

const ROW_PROPS = { icon: 'calendar-export-outline', title: 'Weekly export' } as const;
const DISABLED_SUBTITLE = 'A .zip in a folder you choose';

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
    return <ProRow {...ROW_PROPS} subtitle={DISABLED_SUBTITLE} onPress={enableExport} />;
  }
  return (
    <>
      <SwitchRow
        {...ROW_PROPS}
        subtitle={isEnabled ? describeSchedule(settings, directoryName) : DISABLED_SUBTITLE}
        isChecked={isEnabled}
        onChange={(isChecked) => (isChecked ? enableExport() : disabling.run())}
      />
      <TaskProgressDialog task={exportTask} title="Exporting" />
    </>
  );
}
