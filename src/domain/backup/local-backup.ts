export type BackupKind = 'manual' | 'daily' | 'beforeRestore';

/** A zip in private storage that holds layout.json only. The files that it references stay where they are. */
export type LocalBackup = {
  id: string;
  kind: BackupKind;
  /** The name of the app file. */
  fileName: string;
  createdAt: number;
  itemCount: number;
  sizeBytes: number;
};

/** A manual backup stays until the user deletes it. */
export const RETAINED_BACKUP_COUNTS: Record<BackupKind, number | null> = { manual: null, daily: 7, beforeRestore: 3 };
