import { RETAINED_BACKUP_COUNTS, type LocalBackup } from '@/domain/backup/local-backup';
import { splitIntoBatches } from '@/domain/long-task';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

const REFERENCE_BATCH_SIZE = 5_000;

export type BackupRecord = {
  backup: LocalBackup;
  /** The app files and document URIs that it needs, its own file included. */
  references: string[];
};

/** Newest first. */
export function selectBackups(reader: SqlReader): Promise<LocalBackup[]> {
  return reader.selectRows(
    `SELECT id, kind, fileName, createdAt, itemCount, sizeBytes FROM backups ORDER BY rowid DESC`,
  );
}

async function deleteOrphanedReferences(transaction: SqlTransaction): Promise<void> {
  await transaction.execute('DELETE FROM backupReferences WHERE backupId NOT IN (SELECT id FROM backups)');
}

/** Also deletes the oldest backups of the same kind beyond their retention. Cleanup deletes the files later. */
export async function insertBackup(transaction: SqlTransaction, { backup, references }: BackupRecord): Promise<void> {
  await transaction.execute(
    `INSERT INTO backups (id, kind, fileName, createdAt, itemCount, sizeBytes)
     VALUES ($id, $kind, $fileName, $createdAt, $itemCount, $sizeBytes)`,
    backup,
  );
  for (const batch of splitIntoBatches(references, REFERENCE_BATCH_SIZE)) {
    await transaction.execute(
      'INSERT OR IGNORE INTO backupReferences (backupId, reference) SELECT $backupId, value FROM json_each($references)',
      { backupId: backup.id, references: JSON.stringify(batch) },
    );
  }
  const retainedCount = RETAINED_BACKUP_COUNTS[backup.kind];
  if (retainedCount !== null) {
    // Insertion order, unlike createdAt, cannot expire the new backup after the clock was set back.
    await transaction.execute(
      `DELETE FROM backups
       WHERE id IN (SELECT id FROM backups WHERE kind = $kind ORDER BY rowid DESC LIMIT -1 OFFSET $retainedCount)`,
      { kind: backup.kind, retainedCount },
    );
    await deleteOrphanedReferences(transaction);
  }
}

export async function deleteBackup(transaction: SqlTransaction, backupId: string): Promise<void> {
  await transaction.execute('DELETE FROM backups WHERE id = $backupId', { backupId });
  await deleteOrphanedReferences(transaction);
}
