import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/ports/sql-database';

import { createSerializedDatabase, prefixParameterNames, type SqlConnection } from './serialized-database';

const DATABASE_FILE_NAME = 'organizer.db';
/** With the default 2 MB, a large import or delete writes the same index pages to storage over and over. */
const MAX_CACHE_KIBIBYTES = 65_536;

async function openConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  await database.execAsync(`PRAGMA journal_mode = WAL; PRAGMA cache_size = -${MAX_CACHE_KIBIBYTES}`);
  return {
    selectRows: (sql, parameters) => database.getAllAsync(sql, prefixParameterNames(parameters)),
    execute: async (sql, parameters) => (await database.runAsync(sql, prefixParameterNames(parameters))).changes,
    executeScript: (sql) => database.execAsync(sql),
  };
}

export function createExpoSqlDatabase(): SqlDatabase {
  return createSerializedDatabase(openConnection);
}
