import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '@/ports/sql-database';

import { createSerializedDatabase, prefixParameterNames, type SqlConnection } from './serialized-database';

const DATABASE_FILE_NAME = 'organizer.db';

async function openConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  await database.execAsync('PRAGMA journal_mode = WAL');
  return {
    selectRows: (sql, parameters) => database.getAllAsync(sql, prefixParameterNames(parameters)),
    execute: async (sql, parameters) => (await database.runAsync(sql, prefixParameterNames(parameters))).changes,
    executeScript: (sql) => database.execAsync(sql),
  };
}

export function createExpoSqlDatabase(): SqlDatabase {
  return createSerializedDatabase(openConnection);
}
