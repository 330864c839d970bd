import { selectPath } from '@/database/select-items';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import {
  acceptDefaultFolders,
  AIRBNB,
  BOOKING,
  changeFolder,
  createDependenciesWithApps,
  DISCORD,
  SPOTIFY,
  UBER,
  WHATSAPP,
} from '@test/support/default-folders';
import { getChildren, insertFolder } from '@test/support/items';

import { ensureDefaultFolder } from './ensure-default-folder';
import type { SampleApp } from '../../../dev/sample/sample-apps';

async function ensureFolderPath(dependencies: TestDependencies, app: SampleApp) {
  const { database } = dependencies;
  const folderId = await database.runTransaction((transaction) =>
    ensureDefaultFolder(dependencies, transaction, { category: null, ...app }),
  );
  return (await selectPath(database, folderId)).map((segment) => segment.name);
}

test('finds a folder that was renamed and moved', async () => {
  const dependencies = await createDependenciesWithApps([WHATSAPP]);
  await acceptDefaultFolders(dependencies);
  const [social] = await getChildren(dependencies);
  const parent = await insertFolder(dependencies, { name: 'People' });
  await changeFolder(dependencies, social.id, { name: 'Chat', parentId: parent.id });

  expect(await ensureFolderPath(dependencies, DISCORD)).toEqual(['Root', 'People', 'Chat']);
});

test('creates a missing folder beside the others', async () => {
  const dependencies = await createDependenciesWithApps([WHATSAPP]);
  await acceptDefaultFolders(dependencies, { parentId: (await insertFolder(dependencies, { name: 'Apps' })).id });

  expect(await ensureFolderPath(dependencies, SPOTIFY)).toEqual(['Root', 'Apps', 'Media']);
});

test('starts no subfolder of Other for a single app', async () => {
  expect(await ensureFolderPath(await createDependenciesWithApps([]), UBER)).toEqual(['Root', 'Other']);
});

test('uses an existing subfolder of Other', async () => {
  const dependencies = await createDependenciesWithApps([UBER, AIRBNB, BOOKING]);
  await acceptDefaultFolders(dependencies);

  expect(await ensureFolderPath(dependencies, UBER)).toEqual(['Root', 'Other', 'Travel']);
});
