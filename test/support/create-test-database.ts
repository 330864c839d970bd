import initSqlJs from 'sql.js';

import { createSerializedDatabase, prefixParameterNames, type SqlConnection } from '@/adapters/serialized-database';

/** Real SQLite in memory. `bytes` is the content of a database file to start from. */
export async function openTestConnection(bytes?: Uint8Array): Promise<SqlConnection & { exportBytes(): Uint8Array }> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  // Journal and temporary files would go through the slow file system that sql.js emulates.
  database.exec('PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY');
  return {
    async selectRows(sql, parameters) {
      const statement = database.prepare(sql, prefixParameterNames(parameters));
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      statement.free();
      return rows;
    },
    execute: async (sql, parameters) => database.run(sql, prefixParameterNames(parameters)).getRowsModified(),
    executeScript: async (sql) => void database.exec(sql),
    exportBytes: () => database.export(),
  };
}

export function createTestDatabase(bytes?: Uint8Array) {
  return createSerializedDatabase(() => openTestConnection(bytes));
}
