import type { SqlDatabase } from '@/ports/sql-database';

import { CREATE_SCHEMA } from './migrations/001-create-schema';
import { KEY_VIDEOS_BY_URL } from './migrations/002-key-videos-by-url';

/** The migration at index `n` brings the database to `user_version` `n + 1`. Append only. */
const MIGRATIONS = [CREATE_SCHEMA, KEY_VIDEOS_BY_URL];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`user_version=${storedVersion} is newer than supportedVersion=${supportedVersion}`);
  }
}

/** Applies each pending migration with its version in one transaction. A failure leaves the stored data as it was. */
export async function migrateDatabase(database: SqlDatabase, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (let version = storedVersion + 1; version <= migrations.length; version++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${migrations[version - 1]}; PRAGMA user_version = ${version}`),
    );
  }
}
