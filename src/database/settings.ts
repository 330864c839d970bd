import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { CommitScope, SqlDatabase, SqlReader, SqlTransaction } from '@/ports/sql-database';

export async function selectSettings(reader: SqlReader): Promise<Settings> {
  const rows = await reader.selectRows<{ name: string; jsonValue: string }>('SELECT name, jsonValue FROM settings');
  const storedSettings = Object.fromEntries(
    rows.map((row): [string, unknown] => [row.name, JSON.parse(row.jsonValue)]),
  );
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

/** A value that is already stored counts as no change. */
export async function updateSettings(transaction: SqlTransaction, changes: Partial<Settings>): Promise<void> {
  const entries = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
  await transaction.execute(
    `INSERT INTO settings (name, jsonValue) SELECT value ->> 0, value ->> 1 FROM json_each($entries) WHERE true
     ON CONFLICT (name) DO UPDATE SET jsonValue = excluded.jsonValue WHERE jsonValue <> excluded.jsonValue`,
    { entries: JSON.stringify(entries) },
  );
}

/** `updateSettings` in a transaction of its own. */
export function saveSettings(database: SqlDatabase, changes: Partial<Settings>, scope?: CommitScope): Promise<void> {
  return database.runTransaction((transaction) => updateSettings(transaction, changes), scope);
}
