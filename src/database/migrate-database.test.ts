import { createTestDatabase } from '@test/support/create-test-database';

import { migrateDatabase, NewerDatabaseError } from './migrate-database';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const SECOND_MIGRATION = "UPDATE notes SET text = text || ' and migrated'";

async function createVersionOneDatabase() {
  const database = createTestDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
}

test('creates the root folder in a new database', async () => {
  const database = createTestDatabase();

  await migrateDatabase(database);

  expect(await database.selectRows('SELECT name, parentId FROM items')).toEqual([{ name: 'Root', parentId: null }]);
});

test('applies a pending migration once', async () => {
  const database = await createVersionOneDatabase();

  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await database.selectRows('SELECT text FROM notes')).toEqual([{ text: 'kept and migrated' }]);
});

test('a failed migration rejects with its cause', async () => {
  const database = await createVersionOneDatabase();

  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM notes; SELECT missing FROM notes']),
  ).rejects.toThrow('no such column');
});

test('a failed migration keeps the data and the version', async () => {
  const database = await createVersionOneDatabase();

  await Promise.allSettled([
    migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM notes; SELECT missing FROM notes']),
  ]);

  expect(await database.selectRows('SELECT text, user_version FROM notes, pragma_user_version')).toEqual([
    { text: 'kept', user_version: 1 },
  ]);
});

test('refuses a database from a newer version', async () => {
  await expect(migrateDatabase(await createVersionOneDatabase(), [])).rejects.toBeInstanceOf(NewerDatabaseError);
});
