import type { KnownApps } from '@/domain/apps/compare-scan';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

export async function selectKnownApps(reader: SqlReader): Promise<KnownApps> {
  const rows = await reader.selectRows<{ appKey: string; installedAt: number | null }>(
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

/** The other known apps stay without an install time, because a new phone restores its apps over hours. */
export async function recordBaseline(transaction: SqlTransaction, apps: readonly InstalledApp[]): Promise<void> {
  await transaction.execute('UPDATE knownApps SET installedAt = NULL');
  await upsertKnownApps(transaction, apps);
}
