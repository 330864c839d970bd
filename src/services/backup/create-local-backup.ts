import { insertBackup, selectBackups, type BackupRecord } from '@/database/backups';
import { countItems } from '@/database/select-items';
import { selectSettings, updateSettings } from '@/database/settings';
import { countLayoutItems } from '@/domain/backup/layout';
import { collectReferences } from '@/domain/backup/layout-references';
import type { BackupKind, LocalBackup } from '@/domain/backup/local-backup';
import { serializeLayout } from '@/domain/backup/serialize-layout';
import { DAY_MS } from '@/domain/durations';
import { MAX_LAYOUT_JSON_BYTES } from '@/domain/limits';
import { createPhaseOptions, type LongTaskOptions } from '@/domain/long-task';
import { getAppFileName } from '@/domain/targets/app-file-reference';
import type { Dependencies } from '@/ports/dependencies';

import { generateArchive } from './generate-archive';
import { readLayout } from './read-layout';

export type LocalBackupDependencies = Pick<
  Dependencies,
  'appFiles' | 'byteCodec' | 'clock' | 'database' | 'idGenerator'
>;

/** Stores the current layout as an app file. It is a backup once the caller inserts the returned record. */
export async function writeBackupFile(
  dependencies: LocalBackupDependencies,
  kind: BackupKind,
  options: LongTaskOptions = {},
): Promise<BackupRecord> {
  const { appFiles, idGenerator } = dependencies;
  const layout = await readLayout(dependencies, options.signal);
  const references = await collectReferences(layout, options.signal);
  const { chunks } = await serializeLayout(layout, MAX_LAYOUT_JSON_BYTES, createPhaseOptions(options, 0, 75));
  const { reference, sizeBytes } = await appFiles.writeChunks(
    generateArchive(dependencies, { layoutChunks: chunks, files: [] }, createPhaseOptions(options, 75, 100)),
    'zip',
  );
  return {
    backup: {
      id: idGenerator.createId(),
      kind,
      fileName: getAppFileName(reference),
      createdAt: layout.createdAt,
      itemCount: countLayoutItems(layout),
      sizeBytes,
    },
    references: [reference, ...references.appFiles, ...references.documentUris],
  };
}

export async function createManualBackup(
  dependencies: LocalBackupDependencies,
  options: LongTaskOptions = {},
): Promise<LocalBackup> {
  const record = await writeBackupFile(dependencies, 'manual', options);
  await dependencies.database.runTransaction((transaction) => insertBackup(transaction, record), 'bookkeeping');
  return record.backup;
}

/** Does nothing when the layout is unchanged or empty, or the last daily backup is younger than a day. */
export async function createDailyBackupIfDue(dependencies: LocalBackupDependencies): Promise<void> {
  const { clock, database } = dependencies;
  const { hasUnsavedLayoutChanges } = await selectSettings(database);
  const lastBackup = (await selectBackups(database)).find((backup) => backup.kind === 'daily');
  // The absolute value keeps backups running after the clock was set back.
  const isRecent = lastBackup !== undefined && Math.abs(clock.getTime() - lastBackup.createdAt) < DAY_MS;
  // A backup of the empty first launch would postpone the first useful one by a day.
  if (!hasUnsavedLayoutChanges || isRecent || (await countItems(database)) === 0) {
    return;
  }
  const record = await writeBackupFile(dependencies, 'daily');
  await database.runTransaction(async (transaction) => {
    await insertBackup(transaction, record);
    await updateSettings(transaction, { hasUnsavedLayoutChanges: false });
  }, 'bookkeeping');
}
