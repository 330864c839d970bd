import { selectSettings } from '@/database/settings';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';

import { createShareQueue } from './create-share-queue';

const STORED_SHARE = { id: 'stored', text: 'Earlier', subject: '', files: [] };

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  dependencies.shareIntentSource.sendShare({ text: 'Later' });
});

async function relaunchQueue() {
  return createShareQueue(dependencies, (await selectSettings(dependencies.database)).pendingShares);
}

test('lists a share from an earlier process before a new one', async () => {
  const queue = createShareQueue(dependencies, [STORED_SHARE]);

  expect(await queue.listShares()).toMatchObject([{ text: 'Earlier' }, { text: 'Later' }]);
});

test('lists a share once after the activity is recreated', async () => {
  await createShareQueue(dependencies, []).listShares();

  const queue = await relaunchQueue();

  expect(await queue.listShares()).toMatchObject([{ text: 'Later' }]);
});

test('does not list a removed share at the next launch', async () => {
  const queue = createShareQueue(dependencies, []);
  const [share] = await queue.listShares();

  await queue.removeShare(share.id);

  expect(await (await relaunchQueue()).listShares()).toEqual([]);
});

test('removes a stored share when the database cannot be written', async () => {
  const queue = createShareQueue(dependencies, [STORED_SHARE]);
  dependencies.database.runTransaction = () => Promise.reject(new Error('database or disk is full'));

  await queue.removeShare(STORED_SHARE.id);

  expect(await queue.listShares()).toMatchObject([{ text: 'Later' }]);
});
