import type { ReactNode } from 'react';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import { formatCount } from '@/domain/format';
import type { Settings } from '@/domain/settings';
import { exportBookmarks, exportLayout } from '@/services/backup/export-layout';
import { useLongTask } from '@/state/use-long-task';
import { RowGroup } from '@/ui/section';
import { useSnackbar } from '@/ui/snackbar';

import { describeExport } from './describe-export';
import { ProRow } from './pro-row';
import { useProAction } from './use-pro-action';
import { WeeklyExportRow } from './weekly-export-row';

export function TransferRows({ settings, onImport }: { settings: Settings; onImport: () => void }): ReactNode {
  const showSnackbar = useSnackbar();
  const layoutExport = useLongTask((dependencies, _request: void, options) => exportLayout(dependencies, options), {
    onSuccess: (result) => result && showSnackbar({ text: describeExport(result) }),
  });
  const bookmarkExport = useLongTask(
    (dependencies, _request: void, options) => exportBookmarks(dependencies, options),
    { onSuccess: (result) => result && showSnackbar({ text: `Exported ${formatCount(result.linkCount, 'link')}` }) },
  );
  const startLayoutExport = useProAction(layoutExport.run);
  const startBookmarkExport = useProAction(bookmarkExport.run);
  return (
    <RowGroup title="Transfer">
      <ProRow
        icon="tray-arrow-up"
        title="Export"
        subtitle="Your whole layout in one .zip"
        onPress={startLayoutExport}
      />
      <ProRow icon="tray-arrow-down" title="Import" subtitle="Replace or merge from a .zip" onPress={onImport} />
      <ProRow
        icon="bookmark-multiple-outline"
        title="Export bookmarks"
        subtitle="Your links, as a file for any browser"
        onPress={startBookmarkExport}
      />
      <WeeklyExportRow settings={settings} />
      <TaskProgressDialog task={layoutExport} title="Exporting" />
      <TaskProgressDialog task={bookmarkExport} title="Exporting bookmarks" />
    </RowGroup>
  );
}
