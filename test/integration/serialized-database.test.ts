import { createTestDatabase } from '@test/support/create-test-database';

async function createNotesDatabase() {
  const database = createTestDatabase();
  await database.runTransaction((transaction) => transaction.executeScript('CREATE TABLE notes (text TEXT)'));
  return database;
}

function insertNote(transaction) {
  return transaction.execute('INSERT INTO notes VALUES ($text)', { text: 'note' });
}

async function insertNoteAndFail(transaction) {
  await insertNote(transaction);
  await new Promise((resolve) => setTimeout(resolve, 5));
  throw new Error('work failed');
}

test('a read during a transaction never sees rows that are rolled back', async () => {
  const database = await createNotesDatabase();

  const [, rows] = await Promise.all([
    database.runTransaction(insertNoteAndFail).catch(() => null),
    database.selectRows('SELECT text FROM notes'),
  ]);

  expect(rows).toEqual([]);
});

test('a failed transaction does not block the next one', async () => {
  const database = await createNotesDatabase();

  const outcomes = await Promise.allSettled([
    database.runTransaction(insertNoteAndFail),
    database.runTransaction(insertNote),
  ]);

  expect(outcomes.map((outcome) => outcome.status)).toEqual(['rejected', 'fulfilled']);
});

test('a commit notifies subscribers with its scope', async () => {
  const database = await createNotesDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction(insertNote, 'bookkeeping');

  expect(listener.mock.calls).toEqual([['bookkeeping']]);
});

test('a commit that changes no row notifies no subscriber', async () => {
  const database = await createNotesDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);

  await database.runTransaction((transaction) => transaction.execute('DELETE FROM notes'));

  expect(listener).not.toHaveBeenCalled();
});
