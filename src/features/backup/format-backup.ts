import { format } from 'date-fns/format';

import type { BackupKind, LocalBackup } from '@/domain/backup/local-backup';
import { formatBytes, formatCount } from '@/domain/format';

const KIND_LABELS: Record<BackupKind, string> = {
  manual: 'Manual',
  daily: 'Automatic',
  beforeRestore: 'Before a restore',
};

export function formatDate(time: number): string {
  return format(time, 'MMM d, yyyy');
}

export function formatDateTime(time: number): string {
  return format(time, 'MMM d, yyyy, h:mm a');
}

export function describeBackup({ kind, itemCount, sizeBytes }: LocalBackup): string {
  return `${KIND_LABELS[kind]} · ${formatCount(itemCount, 'item')} · ${formatBytes(sizeBytes)}`;
}
