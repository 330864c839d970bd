import type { SqlDatabase } from '@/ports/sql-database';

export function subscribeToLayoutCommits(database: SqlDatabase, listener: () => void): () => void {
  return database.subscribeToCommits((scope) => {
    if (scope === 'layout') {
      listener();
    }
  });
}

export function combineStopFunctions(stopFunctions: readonly (() => void)[]): () => void {
  return () => stopFunctions.forEach((stop) => stop());
}
