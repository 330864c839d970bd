import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoSqlDatabase } from './expo-sql-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const connection = { execAsync: jest.fn(), getAllAsync: jest.fn(), runAsync: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  (openDatabaseAsync as jest.Mock).mockResolvedValue(connection);
  connection.runAsync.mockResolvedValue({ changes: 3 });
});

function deleteItems() {
  return createExpoSqlDatabase().runTransaction((transaction) => transaction.execute('DELETE FROM items'));
}

test('opens one connection for all statements', async () => {
  const database = createExpoSqlDatabase();

  await Promise.all([database.selectRows('SELECT 1'), database.selectRows('SELECT 2')]);

  expect((openDatabaseAsync as jest.Mock).mock.calls).toEqual([['organizer.db']]);
});

test('enables write-ahead logging before the first transaction', async () => {
  await deleteItems();

  expect(connection.execAsync.mock.calls).toEqual([
    ['PRAGMA journal_mode = WAL; PRAGMA cache_size = -65536'],
    ['BEGIN IMMEDIATE'],
    ['COMMIT'],
  ]);
});

test('binds a parameter by its prefixed name', async () => {
  await createExpoSqlDatabase().selectRows('SELECT $itemId', { itemId: 'a1' });

  expect(connection.getAllAsync).toHaveBeenCalledWith('SELECT $itemId', { $itemId: 'a1' });
});

test('returns the number of changed rows', async () => {
  expect(await deleteItems()).toBe(3);
});
