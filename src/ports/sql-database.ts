export type SqlValue = string | number | null;

/** Keys match `$name` placeholders, without the `$`. */
export type SqlParameters = Record<string, SqlValue>;

export interface SqlReader {
  selectRows<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
}

export interface SqlTransaction extends SqlReader {
  /** Runs one statement and resolves to the number of changed rows. */
  execute(sql: string, parameters?: SqlParameters): Promise<number>;
  /** Runs several statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
}

/**
 * `layout`: a change that screens, widgets and backups must reflect.
 * `bookkeeping`: history and housekeeping, such as the last folder. It refreshes nothing that is on screen.
 */
export type CommitScope = 'layout' | 'bookkeeping';

export interface SqlDatabase extends SqlReader {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Every other statement waits meanwhile, so `work`
   * must use only `transaction`: a call on the database itself deadlocks.
   */
  runTransaction<Result>(work: (transaction: SqlTransaction) => Promise<Result>, scope?: CommitScope): Promise<Result>;
  /** Calls `listener` after each commit that changed a row. */
  subscribeToCommits(listener: (scope: CommitScope) => void): () => void;
}
