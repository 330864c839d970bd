import { useQuery } from '@tanstack/react-query';

import type { ExportResult } from '@/services/backup/export-layout';
import { enableWeeklyExport, runWeeklyExport } from '@/services/backup/weekly-export';
import { findDirectoryName } from '@/services/file-operations/storage-roots';
import { useBackupFailureStore } from '@/state/backup-failure-store';
import { useDependencies } from '@/state/dependencies-context';
import { DEVICE_QUERY_KEY } from '@/state/query-client';
import { useLongTask, type LongTask } from '@/state/use-long-task';
import { useSnackbar } from '@/ui/snackbar';

import { describeExport } from './describe-export';

/** `null` when the directory is gone or its grant was lost, and `undefined` while that is unknown. */
export function useDirectoryName(directoryUri: string | null, failedAt: number | null): string | null | undefined {
  const { deviceStorage } = useDependencies();
  return useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'weeklyExportDirectory', directoryUri, failedAt],
    queryFn: async () => (directoryUri === null ? null : await findDirectoryName(deviceStorage, directoryUri)),
  }).data;
}

/** Exports to the given directory, or to one that the user picks when it is `null`. */
export function useWeeklyExportTask(): LongTask<string | null, ExportResult | null> {
  const showSnackbar = useSnackbar();
  const failureStore = useBackupFailureStore();
  return useLongTask(
    (dependencies, directoryUri: string | null, options) =>
      directoryUri === null
        ? enableWeeklyExport(dependencies, options)
        : runWeeklyExport(dependencies, directoryUri, options),
    {
      onSuccess(result) {
        if (result !== null) {
          failureStore.setState({ weeklyExport: null });
          showSnackbar({ text: describeExport(result) });
        }
      },
    },
  );
}
