import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getGrantedUris } from '@test/support/files';
import { insertItem, setSettings } from '@test/support/items';

import { releaseUnusedGrants } from './release-unused-grants';
import { trashItems } from '../organize/trash-items';

const DOCUMENT_URI = 'content://cloud.example/document/1';
const TREE_URI = 'content://cloud.example/tree/2';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await dependencies.uriGrants.persistGrant(DOCUMENT_URI);
  await dependencies.uriGrants.persistGrant(TREE_URI);
  dependencies.clock.advanceTime(1);
});

async function getUrisAfterCleanup() {
  await releaseUnusedGrants(dependencies, { grantedBefore: dependencies.clock.getTime() });
  return getGrantedUris(dependencies);
}

test('releases the grants that nothing references', async () => {
  expect(await getUrisAfterCleanup()).toEqual([]);
});

test.each([
  [DOCUMENT_URI, DOCUMENT_URI],
  [TREE_URI, TREE_URI],
  [`${TREE_URI}/document/3`, TREE_URI],
])('keeps the grant of a shortcut to %s', async (target, expectedUri) => {
  await insertItem(dependencies, { type: 'document', name: 'Lease', target });

  expect(await getUrisAfterCleanup()).toEqual([expectedUri]);
});

test('keeps the grant of a shortcut in Trash', async () => {
  const item = await insertItem(dependencies, { type: 'document', name: 'Lease', target: DOCUMENT_URI });
  await trashItems(dependencies, { itemIds: [item.id] });

  expect(await getUrisAfterCleanup()).toEqual([DOCUMENT_URI]);
});

test('keeps a grant that a local backup needs', async () => {
  await dependencies.database.runTransaction((transaction) =>
    transaction.execute("INSERT INTO backupReferences VALUES ('backup', $uri)", { uri: DOCUMENT_URI }),
  );

  expect(await getUrisAfterCleanup()).toEqual([DOCUMENT_URI]);
});

test.each([{ weeklyExportDirectoryUri: TREE_URI }, { grantedDirectoryUris: [TREE_URI] }])(
  'keeps the grant of the setting %j',
  async (settings) => {
    await setSettings(dependencies, settings);

    expect(await getUrisAfterCleanup()).toEqual([TREE_URI]);
  },
);

test('keeps a grant that an open editor has just picked again', async () => {
  await dependencies.uriGrants.persistGrant(DOCUMENT_URI);

  expect(await getUrisAfterCleanup()).toEqual([DOCUMENT_URI]);
});
