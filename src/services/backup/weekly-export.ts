import { saveSettings, selectSettings } from '@/database/settings';
import { DAY_MS, HOUR_MS } from '@/domain/durations';
import { CancelledError } from '@/domain/errors';
import type { LongTaskOptions } from '@/domain/long-task';
import type { Settings } from '@/domain/settings';
import type { Dependencies } from '@/ports/dependencies';

import { getExportFileName, writeExport, type ExportDependencies, type ExportResult } from './export-layout';
import { assertPro } from '../pro/assert-pro';

const EXPORT_INTERVAL_MS = 7 * DAY_MS;
const RETRY_INTERVAL_MS = HOUR_MS;

type WeeklyDependencies = ExportDependencies & Pick<Dependencies, 'deviceStorage'>;

function saveExportState({ database }: Pick<Dependencies, 'database'>, changes: Partial<Settings>): Promise<void> {
  return saveSettings(database, changes, 'bookkeeping');
}

async function exportToDirectory(
  dependencies: WeeklyDependencies,
  directoryUri: string,
  options: LongTaskOptions,
): Promise<ExportResult> {
  const exportedAt = dependencies.clock.getTime();
  const { uri } = await dependencies.deviceStorage.createFile(directoryUri, getExportFileName(exportedAt, 'zip'));
  const result = await writeExport(dependencies, uri, options);
  await saveExportState(dependencies, {
    weeklyExportDirectoryUri: directoryUri,
    weeklyExportedAt: exportedAt,
    weeklyExportFailedAt: null,
  });
  return result;
}

/** Keeps the picked directory only after a first export to it succeeds. Resolves to `null` when none is picked. */
export async function enableWeeklyExport(
  dependencies: WeeklyDependencies & Pick<Dependencies, 'documentPicker'>,
  options: LongTaskOptions = {},
): Promise<ExportResult | null> {
  await assertPro(dependencies.database, 'export');
  const directory = await dependencies.documentPicker.pickDirectory();
  return directory === null ? null : exportToDirectory(dependencies, directory.uri, options);
}

export function disableWeeklyExport(dependencies: Pick<Dependencies, 'database'>): Promise<void> {
  return saveExportState(dependencies, {
    weeklyExportDirectoryUri: null,
    weeklyExportedAt: null,
    weeklyExportFailedAt: null,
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
      await saveExportState(dependencies, { weeklyExportFailedAt: dependencies.clock.getTime() });
    }
    throw error;
  }
}

export async function runWeeklyExportIfDue(dependencies: WeeklyDependencies): Promise<void> {
  const settings = await selectSettings(dependencies.database);
  const hasElapsed = (durationMs: number, startTime: number | null): boolean =>
    startTime === null || Math.abs(dependencies.clock.getTime() - startTime) >= durationMs;
  const isDue =
    hasElapsed(EXPORT_INTERVAL_MS, settings.weeklyExportedAt) &&
    hasElapsed(RETRY_INTERVAL_MS, settings.weeklyExportFailedAt);
  if (settings.isPro && settings.weeklyExportDirectoryUri !== null && isDue) {
    await runWeeklyExport(dependencies, settings.weeklyExportDirectoryUri);
  }
}
