import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { selectBackups } from '@/database/backups';
import { selectSettings } from '@/database/settings';
import type { LocalBackup } from '@/domain/backup/local-backup';
import type { Settings } from '@/domain/settings';
import { useDependencies } from '@/state/dependencies-context';
import { DATABASE_QUERY_KEY } from '@/state/query-client';
import { useDatabaseQuery } from '@/state/use-database-query';

const QUERY_NAME = 'backupStatus';

export type BackupStatus = { backups: LocalBackup[]; settings: Settings };

/** Backups and the weekly export are bookkeeping, so this hook subscribes to `bookkeeping` commits itself. */
export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const { database } = useDependencies();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      database.subscribeToCommits((scope) => {
        if (scope === 'bookkeeping') {
          void queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY, QUERY_NAME] });
        }
      }),
    [database, queryClient],
  );
  return useDatabaseQuery([QUERY_NAME], async (reader) => ({
    backups: await selectBackups(reader),
    settings: await selectSettings(reader),
  }));
}
