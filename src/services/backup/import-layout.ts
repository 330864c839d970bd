import { selectBackups } from '@/database/backups';
import { BackupNotFoundError } from '@/domain/backup/backup-errors';
import { listAbsentAppNames } from '@/domain/backup/match-installed-apps';
import { createPhaseOptions, type LongTaskOptions } from '@/domain/long-task';
import { parseAppFileName } from '@/domain/targets/app-file-reference';
import type { Dependencies } from '@/ports/dependencies';

import { applyByMerging, applyByReplacing, type AppliedLayout, type ImportUndo } from './apply-layout';
import type { LocalBackupDependencies } from './create-local-backup';
import { extractFiles } from './extract-files';
import { prepareImport, type ImportPreview, type PreparedImport, type PreviewDependencies } from './preview-import';
import { deleteNewFilesOnFailure } from '../delete-new-files-on-failure';
import { assertPro } from '../pro/assert-pro';
import { undoChanges } from '../undo-changes';

export type ImportMode = 'replace' | 'merge';

export type ImportResult = Omit<AppliedLayout, 'addedItems'> & {
  addedItemCount: number;
  missingFileCount: number;
  absentAppNames: string[];
};

type RestoreDependencies = LocalBackupDependencies & PreviewDependencies;

function summarizeImport({ missingFileCount }: PreparedImport, { addedItems, ...rest }: AppliedLayout): ImportResult {
  return {
    ...rest,
    addedItemCount: addedItems.length,
    missingFileCount,
    absentAppNames: listAbsentAppNames(addedItems),
  };
}

/** Extracts and verifies every file first, then changes the library in one transaction. */
export async function importLayout(
  dependencies: LocalBackupDependencies & Pick<Dependencies, 'fileStreams'>,
  { preview, mode }: { preview: ImportPreview; mode: ImportMode },
  options: LongTaskOptions = {},
): Promise<ImportResult> {
  await assertPro(dependencies.database, 'import');
  const applyLayout = mode === 'replace' ? applyByReplacing : applyByMerging;
  const listReferences = (): string[] => preview.fileEntries.map((entry) => entry.reference);
  const appliedLayout = await deleteNewFilesOnFailure(dependencies, listReferences, async () => {
    await extractFiles(dependencies, preview, createPhaseOptions(options, 0, 50));
    return applyLayout(dependencies, preview.layout, createPhaseOptions(options, 50, 100));
  });
  return summarizeImport(preview, appliedLayout);
}

export async function restoreBackup(
  dependencies: RestoreDependencies,
  backupId: string,
  options: LongTaskOptions = {},
): Promise<ImportResult> {
  const { appFiles, database } = dependencies;
  const backup = (await selectBackups(database)).find(({ id }) => id === backupId);
  const reference = backup === undefined ? null : parseAppFileName(backup.fileName);
  if (reference === null || !(await appFiles.hasFile(reference))) {
    throw new BackupNotFoundError(backupId);
  }
  const reader = await appFiles.openReader(reference);
  const preparedImport = await prepareImport(dependencies, reader, createPhaseOptions(options, 0, 30));
  const appliedLayout = await applyByReplacing(
    dependencies,
    preparedImport.layout,
    createPhaseOptions(options, 30, 100),
  );
  return summarizeImport(preparedImport, appliedLayout);
}

export async function undoImport(
  dependencies: RestoreDependencies,
  undo: ImportUndo,
  options: LongTaskOptions = {},
): Promise<void> {
  if (undo.kind === 'restoreBackup') {
    await restoreBackup(dependencies, undo.backupId, options);
  } else {
    await undoChanges(dependencies, undo.undoSteps);
  }
}
