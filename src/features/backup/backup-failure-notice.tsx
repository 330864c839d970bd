import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useBackupFailureStore } from '@/state/backup-failure-store';
import { useSnackbar } from '@/ui/snackbar';

const BACKUP_PATH = '/backup';

/** Announces the first failure of a launch, since nobody visits Backup & Transfer to look for one. */
export function BackupFailureNotice(): null {
  const failureStore = useBackupFailureStore();
  const showSnackbar = useSnackbar();
  const isBannerVisible = usePathname() === BACKUP_PATH;

  useEffect(() => {
    if (isBannerVisible) {
      return;
    }
    const action = { label: 'Details', onPress: () => router.push(BACKUP_PATH) };
    return failureStore.subscribe((failures, previousFailures) => {
      if (failures.dailyBackup !== null && previousFailures.dailyBackup === null) {
        showSnackbar({ text: 'Automatic backup failed', action });
      } else if (failures.weeklyExport !== null && previousFailures.weeklyExport === null) {
        showSnackbar({ text: 'Weekly export failed', action });
      }
    });
  }, [failureStore, isBannerVisible, showSnackbar]);

  return null;
}
