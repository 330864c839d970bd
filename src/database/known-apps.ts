import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

/** The `installedAt` of every app that a scan has seen, by `getAppKey`. */
export async function selectKnownApps(reader: SqlReader): Promise<Map<string, number>> {
  const rows = await reader.selectRows<{ appKey: string; installedAt: number }>(
    'SELECT appKey, installedAt FROM knownApps',
  );
  return new Map(rows.map((row) => [row.appKey, row.installedAt]));
}

export async function upsertKnownApps(transaction: SqlTransaction, apps: readonly InstalledApp[]): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO knownApps (appKey, installedAt) SELECT value ->> 0, value ->> 1 FROM json_each($rows)',
    { rows: JSON.stringify(apps.map((app) => [getAppKey(app), app.installedAt])) },
  );
}
