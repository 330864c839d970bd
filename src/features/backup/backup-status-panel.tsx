import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskProgressDialog } from '@/components/task-progress-dialog';
import type { LocalBackup } from '@/domain/backup/local-backup';
import { formatCount } from '@/domain/format';
import { createManualBackup } from '@/services/backup/create-local-backup';
import { useBackupFailureStore } from '@/state/backup-failure-store';
import { useLongTask } from '@/state/use-long-task';
import { Button } from '@/ui/button';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import { Panel } from '@/ui/section';
import { useSnackbar } from '@/ui/snackbar';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { formatDateTime } from './format-backup';

export function BackupStatusPanel({ lastBackup }: { lastBackup: LocalBackup | undefined }): ReactNode {
  const showSnackbar = useSnackbar();
  const failureStore = useBackupFailureStore();
  const backupTask = useLongTask((dependencies, _request: void, options) => createManualBackup(dependencies, options), {
    onSuccess({ itemCount }) {
      failureStore.setState({ dailyBackup: null });
      showSnackbar({ text: `Backed up ${formatCount(itemCount, 'item')}` });
    },
  });
  return (
    <Panel style={styles.panel}>
      <View style={styles.status}>
        <IconTile
          size={56}
          icon={lastBackup ? 'shield-check-outline' : 'shield-outline'}
          color={lastBackup ? ACCENT_COLORS.green : ACCENT_COLORS.amber}
        />
        <View style={styles.texts}>
          <Text variant="title">{lastBackup ? 'Last backup' : 'No backup yet'}</Text>
          <Text variant="secondary" color="textSecondary">
            {lastBackup ? formatDateTime(lastBackup.createdAt) : 'Changes are also backed up daily.'}
          </Text>
        </View>
      </View>
      <Button label="Backup now" icon="content-save-outline" onPress={backupTask.run} />
      <TaskProgressDialog task={backupTask} title="Backing up" />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
