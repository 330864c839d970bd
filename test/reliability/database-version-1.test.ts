import { readFileSync } from 'node:fs';

import { selectBackups } from '@/database/backups';
import { selectKnownApps } from '@/database/known-apps';
import { searchItems } from '@/database/search-items';
import { selectItemsByTarget } from '@/database/select-items';
import { selectTrashEntries } from '@/database/select-trash';
import { selectUsedAppFiles } from '@/database/select-used-app-files';
import { selectSettings } from '@/database/settings';
import { selectWidgetConfigs } from '@/database/widget-configs';
import { readLayout } from '@/services/backup/read-layout';
import { restoreFromTrash } from '@/services/organize/restore-from-trash';
import { createTestDatabase } from '@test/support/create-test-database';
import { createTestDependencies } from '@test/support/create-test-dependencies';
import { getTreePaths } from '@test/support/tree';

// Phones hold databases like this one, so neither fixture may change. A schema change needs a migration.
const DATABASE_BYTES = readFileSync('test/fixtures/version-1/organizer.db');
const EXPECTED_CONTENTS = JSON.parse(readFileSync('test/fixtures/version-1/organizer-contents.json', 'utf8'));
const FIRST_PAGE = { offset: 0, limit: 10 };

function openMigratedFixture() {
  return createTestDependencies({ idSeed: 2, database: createTestDatabase(new Uint8Array(DATABASE_BYTES)) });
}

async function readSchema({ database }: Awaited<ReturnType<typeof createTestDependencies>>) {
  return database.selectRows('SELECT sql FROM sqlite_schema ORDER BY name');
}

test('a database of version 1 opens with the content of every table', async () => {
  const dependencies = await openMigratedFixture();
  const { database } = dependencies;

  expect({
    ...(await readLayout(dependencies)),
    settings: await selectSettings(database),
    trashEntries: await selectTrashEntries(database, FIRST_PAGE),
    knownApps: Object.fromEntries(await selectKnownApps(database)),
    backups: await selectBackups(database),
    usedAppFiles: [...(await database.runTransaction(selectUsedAppFiles))].sort(),
    widgetConfigs: await selectWidgetConfigs(database),
  }).toMatchObject(EXPECTED_CONTENTS);
});

test('it migrates to the schema of a new database', async () => {
  expect(await readSchema(await openMigratedFixture())).toEqual(await readSchema(await createTestDependencies()));
});

test('its stored search columns still match', async () => {
  const { database } = await openMigratedFixture();

  expect(await searchItems(database, { words: ['cafe'], filter: null }, FIRST_PAGE)).toMatchObject([{ name: 'Café' }]);
});

test('its synced video is a duplicate of the link to its page', async () => {
  const { database } = await openMigratedFixture();

  const items = await selectItemsByTarget(database, 'https://www.youtube.com/watch?v=abc123XYZ00');

  expect(items).toMatchObject([{ name: 'Pasta basics' }]);
});

test('its Trash entry can be restored', async () => {
  const dependencies = await openMigratedFixture();
  const [{ deletionId, trashRootId }] = await selectTrashEntries(dependencies.database, FIRST_PAGE);

  await restoreFromTrash(dependencies, { deletionId, trashRootId });

  expect(await getTreePaths(dependencies)).toContain('Old/Archive');
});
