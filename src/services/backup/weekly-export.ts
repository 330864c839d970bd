import { saveSettings, selectSettings, updateSettings } from '@/database/settings';
import { DAY_MS } from '@/domain/durations';
import { CancelledError } from '@/domain/errors';
import type { LongTaskOptions } from '@/domain/long-task';
import type { Settings } from '@/domain/settings';
import type { Dependencies } from '@/ports/dependencies';

import { getExportFileName, writeExport, type ExportDependencies, type ExportResult } from './export-layout';
import { grantDirectory } from '../file-shortcuts/grant-directory';
import { assertPro } from '../pro/assert-pro';

const EXPORT_INTERVAL_MS = 7 * DAY_MS;

type WeeklyDependencies = ExportDependencies & Pick<Dependencies, 'deviceStorage'>;

function saveExportState({ database }: Pick<Dependencies, 'database'>, changes: Partial<Settings>): Promise<void> {
  return saveSettings(database, changes, 'bookkeeping');
}

/** The user can turn the export off, or start another, while one runs in the background. */
function saveExportStateIf(
  { database }: Pick<Dependencies, 'database'>,
  isCurrent: (settings: Settings) => boolean,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (isCurrent(await selectSettings(transaction))) {
      await updateSettings(transaction, changes);
    }
  }, 'bookkeeping');
}

/** The incomplete zip of a killed process would look like a backup, so each export deletes that of the previous one. */
async function createExportFile(dependencies: WeeklyDependencies, directoryUri: string, name: string): Promise<string> {
  const { database, deviceStorage } = dependencies;
  const { weeklyExportPartialUri } = await selectSettings(database);
  if (weeklyExportPartialUri !== null) {
    await Promise.allSettled([deviceStorage.deleteEntry(weeklyExportPartialUri)]);
  }
  const { uri } = await deviceStorage.createFile(directoryUri, name);
  try {
    await saveExportState(dependencies, { weeklyExportPartialUri: uri });
  } catch (error) {
    await Promise.allSettled([deviceStorage.deleteEntry(uri)]);
    throw error;
  }
  return uri;
}

async function exportToDirectory(
  dependencies: WeeklyDependencies,
  directoryUri: string,
  options: LongTaskOptions,
): Promise<ExportResult> {
  const exportedAt = dependencies.clock.getTime();
  const uri = await createExportFile(dependencies, directoryUri, getExportFileName(exportedAt, 'zip'));
  const result = await writeExport(dependencies, uri, options);
  await saveExportStateIf(dependencies, (settings) => settings.weeklyExportPartialUri === uri, {
    weeklyExportDirectoryUri: directoryUri,
    weeklyExportedAt: exportedAt,
    weeklyExportFailedAt: null,
    weeklyExportPartialUri: null,
  });
  return result;
}

/** Keeps the picked directory only after a first export to it succeeds. Resolves to `null` when none is picked. */
export async function enableWeeklyExport(
  dependencies: WeeklyDependencies & Pick<Dependencies, 'documentPicker' | 'uriGrants'>,
  options: LongTaskOptions = {},
): Promise<ExportResult | null> {
  await assertPro(dependencies.database, 'export');
  const directory = await grantDirectory(dependencies);
  return directory === null ? null : exportToDirectory(dependencies, directory.uri, options);
}

export function disableWeeklyExport(dependencies: Pick<Dependencies, 'database'>): Promise<void> {
  return saveExportState(dependencies, {
    weeklyExportDirectoryUri: null,
    weeklyExportedAt: null,
    weeklyExportFailedAt: null,
    weeklyExportPartialUri: null,
  });
}

/** Exports now, and records a failure for Backup & Transfer to show. */
export async function runWeeklyExport(
  dependencies: WeeklyDependencies,
  directoryUri: string,
  options: LongTaskOptions = {},
): Promise<ExportResult> {
  await assertPro(dependencies.database, 'export');
  try {
    return await exportToDirectory(dependencies, directoryUri, options);
  } catch (error) {
    if (!(error instanceof CancelledError)) {
      // A full disk can fail this too, which must not replace the cause.
      await Promise.allSettled([
        saveExportStateIf(dependencies, (settings) => settings.weeklyExportDirectoryUri === directoryUri, {
          weeklyExportFailedAt: dependencies.clock.getTime(),
        }),
      ]);
    }
    throw error;
  }
}

export async function runWeeklyExportIfDue(dependencies: WeeklyDependencies): Promise<void> {
  const { isPro, weeklyExportDirectoryUri, weeklyExportedAt } = await selectSettings(dependencies.database);
  const isDue =
    weeklyExportedAt === null || Math.abs(dependencies.clock.getTime() - weeklyExportedAt) >= EXPORT_INTERVAL_MS;
  if (isPro && weeklyExportDirectoryUri !== null && isDue) {
    await runWeeklyExport(dependencies, weeklyExportDirectoryUri);
  }
}
