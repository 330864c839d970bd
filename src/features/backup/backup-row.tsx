import type { ReactNode } from 'react';

import type { BackupKind, LocalBackup } from '@/domain/backup/local-backup';
import { NavigationRow } from '@/ui/control-rows';
import type { IconName } from '@/ui/icon';
import { ACCENT_COLORS, IconTile } from '@/ui/icon-tile';
import type { RowPosition } from '@/ui/list-row';

import { describeBackup, formatDateTime } from './format-backup';

const KIND_ICONS: Record<BackupKind, { icon: IconName; color: string }> = {
  manual: { icon: 'content-save-outline', color: ACCENT_COLORS.blue },
  daily: { icon: 'calendar-sync-outline', color: ACCENT_COLORS.green },
  beforeRestore: { icon: 'backup-restore', color: ACCENT_COLORS.amber },
};

type BackupRowProps = { backup: LocalBackup; position: RowPosition; onPress: () => void };

export function BackupRow({ backup, ...props }: BackupRowProps): ReactNode {
  return (
    <NavigationRow
      {...props}
      leading={<IconTile {...KIND_ICONS[backup.kind]} />}
      title={formatDateTime(backup.createdAt)}
      subtitle={describeBackup(backup)}
    />
  );
}
