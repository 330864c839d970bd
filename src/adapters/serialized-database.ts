import { createEmitter } from '@/domain/create-emitter';
import { createTaskQueue } from '@/domain/create-task-queue';
import type { CommitScope, SqlDatabase, SqlParameters, SqlTransaction } from '@/ports/sql-database';

/** One SQLite connection, with no ordering guarantee of its own. */
export type SqlConnection = SqlTransaction;

export function prefixParameterNames(parameters: SqlParameters = {}): SqlParameters {
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [`$${name}`, value]));
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  work: (transaction: SqlTransaction) => Promise<Result>,
): Promise<{ result: Result; changedRowCount: number }> {
  let changedRowCount = 0;
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work({
      ...connection,
      async execute(sql, parameters) {
        const rowCount = await connection.execute(sql, parameters);
        changedRowCount += rowCount;
        return rowCount;
      },
    });
    await connection.executeScript('COMMIT');
    return { result, changedRowCount };
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, which must not replace the original error.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Serializes every statement and transaction on one connection. A failed open is retried by the next statement. */
export function createSerializedDatabase(openConnection: () => Promise<SqlConnection>): SqlDatabase {
  const enqueueTask = createTaskQueue();
  const commits = createEmitter<CommitScope>();
  let connection: SqlConnection | undefined;

  function runOnConnection<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      connection ??= await openConnection();
      return task(connection);
    });
  }

  return {
    selectRows: (sql, parameters) => runOnConnection((connection) => connection.selectRows(sql, parameters)),
    async runTransaction(work, scope = 'layout') {
      const { result, changedRowCount } = await runOnConnection((connection) => runInTransaction(connection, work));
      if (changedRowCount > 0) {
        commits.emit(scope);
      }
      return result;
    },
    subscribeToCommits: commits.subscribe,
  };
}
