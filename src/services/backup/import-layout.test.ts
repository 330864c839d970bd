import { selectBackups } from '@/database/backups';
import { CancelledError, ProRequiredError } from '@/domain/errors';
import { createProDependenciesWithTree, exportTree } from '@test/support/backup-trees';
import {
  CHESS_APP,
  createProDependencies,
  editLayoutJson,
  exportArchive,
  exportFullLayout,
  importArchive,
  insertFullLayout,
  previewArchive,
  readLibrary,
  removeEntries,
} from '@test/support/backups';
import { readTables } from '@test/support/inject-faults';
import { insertBookmark, insertFolderChain, setSettings } from '@test/support/items';
import { findItem, getAllItems, getTreePaths } from '@test/support/tree';

import { importLayout, undoImport } from './import-layout';
import { MEMORY_CARD_URI } from '../../../dev/fakes/fake-file-system';
import { findMissingDocuments } from '../file-shortcuts/find-missing-documents';
import { relinkDocuments } from '../file-shortcuts/relink-documents';
import { trashItems } from '../organize/trash-items';

describe('Replace', () => {
  test('removes the items that the backup lacks', async () => {
    const dependencies = await createProDependenciesWithTree(['Old/', 'Old/link']);

    await importArchive(dependencies, await exportTree(['New/', 'New/page']));

    expect(await getTreePaths(dependencies)).toEqual(['New/', 'New/page']);
  });

  test('backs up the previous layout, which Undo restores', async () => {
    const dependencies = await createProDependenciesWithTree(['Old/', 'Old/link']);
    const { undo } = await importArchive(dependencies, await exportTree(['New/']));

    await undoImport(dependencies, undo);

    expect(await getTreePaths(dependencies)).toEqual(['Old/', 'Old/link']);
  });

  test('keeps Trash, the playlists of its folders and the widget configurations', async () => {
    const dependencies = await createProDependencies(2);
    await insertFullLayout(dependencies);
    await trashItems(dependencies, { itemIds: [(await findItem(dependencies, 'Cooking')).id] });
    await dependencies.database.runTransaction((transaction) =>
      transaction.execute("INSERT INTO widgetConfigs VALUES (1, 'folder', 4, 2, 'portrait', 1)"),
    );
    const { trashedItems, playlistLinks, playlistEntries, widgetConfigs } = await readTables(dependencies);

    await importArchive(dependencies, await exportTree(['New/']));

    expect(await readTables(dependencies)).toMatchObject({
      trashedItems,
      playlistLinks,
      playlistEntries,
      widgetConfigs,
    });
  });

  test('removes the playlists of the replaced folders', async () => {
    const dependencies = await createProDependencies(2);
    await insertFullLayout(dependencies);

    await importArchive(dependencies, await exportTree(['New/']));

    expect(await readTables(dependencies)).toMatchObject({ playlistLinks: [], playlistEntries: [] });
  });

  test('takes no device setting from the backup', async () => {
    const dependencies = await createProDependencies(2);
    const deviceSettings = { isPro: true, proCheckedAt: 9e12, weeklyExportDirectoryUri: 'content://a/tree/b' };
    const archive = editLayoutJson(await exportTree([]), (json) => Object.assign(json.settings, deviceSettings));

    const preview = await previewArchive(dependencies, archive);

    expect(Object.keys(preview.layout.settings).filter((name) => name in deviceSettings)).toEqual([]);
  });

  test('transfers a tree of depth 5,000', async () => {
    const [source, dependencies] = [await createProDependencies(), await createProDependencies(2)];
    await insertFolderChain(source, 5_000);

    await importArchive(dependencies, await exportArchive(source));

    expect(await getAllItems(dependencies)).toEqual(await getAllItems(source));
  });
});

describe('with files missing from the archive', () => {
  async function importWithoutFiles() {
    const dependencies = await createProDependencies(2);
    const result = await importArchive(dependencies, removeEntries((await exportFullLayout()).archive, /^files\//));
    return { dependencies, result };
  }

  test('reports the icon, thumbnail, background and font', async () => {
    expect((await importWithoutFiles()).result.missingFileCount).toBe(4);
  });

  test('resets the font settings', async () => {
    const { dependencies } = await importWithoutFiles();

    expect(await readLibrary(dependencies)).toMatchObject({ settings: { font: 'default', customFonts: [] } });
  });

  test.each([
    ['Mail', { iconKind: 'auto', iconRef: null }],
    ['Pasta basics', { thumbnailRef: null }],
    ['Café', { folderStyle: { backgroundKind: 'none', backgroundImageRef: null, font: null } }],
  ])('resets the appearance of %s', async (name, expectedFields) => {
    const { dependencies } = await importWithoutFiles();

    expect(await findItem(dependencies, name)).toMatchObject(expectedFields);
  });

  test('keeps a stored document, to be relinked', async () => {
    const { dependencies } = await importWithoutFiles();

    expect((await findMissingDocuments(dependencies)).map(({ item }) => item.name)).toContain('Letter');
  });
});

describe('on a second phone with fewer apps and another memory card', () => {
  async function importOnSecondDevice(apps = [CHESS_APP]) {
    const dependencies = await createProDependencies(2);
    dependencies.installedApps.setApps(apps);
    dependencies.fileSystem.writeFile(`${MEMORY_CARD_URI}/Papers/lease.pdf`, 'lease');
    return { dependencies, result: await importArchive(dependencies, (await exportFullLayout()).archive) };
  }

  test('keeps an absent app as not installed', async () => {
    const { dependencies } = await importOnSecondDevice();

    expect(await findItem(dependencies, 'Mail')).toMatchObject({ target: 'com.example.mail', isInstalled: false });
  });

  test('names the absent apps, counting a work copy separately from the personal one', async () => {
    expect((await importOnSecondDevice()).result.absentAppNames).toEqual(['Mail', 'Chess']);
  });

  test("adopts that phone's work profile number", async () => {
    const { dependencies } = await importOnSecondDevice([{ ...CHESS_APP, profileId: '11' }]);

    expect(await findItem(dependencies, 'Chess')).toMatchObject({ profileId: '11', isInstalled: true });
  });

  test('marks no app as absent after an empty scan', async () => {
    expect((await importOnSecondDevice([])).result.absentAppNames).toEqual([]);
  });

  test('lists the document of the old card as missing', async () => {
    const { dependencies } = await importOnSecondDevice();

    expect((await findMissingDocuments(dependencies)).map(({ item }) => item.name)).toEqual(['Lease']);
  });

  test('bulk relink finds the document on the new card', async () => {
    const { dependencies } = await importOnSecondDevice();

    await relinkDocuments(dependencies, {});

    expect((await findItem(dependencies, 'Lease')).target).toBe('file:///storage/1A2B-3C4D/Papers/lease.pdf');
  });
});

test.each(['replace', 'merge'] as const)('a %s that is cancelled at its last step changes nothing', async (mode) => {
  const dependencies = await createProDependencies(2);
  await insertBookmark(dependencies, { name: 'Mine' });
  const library = await readLibrary(dependencies);
  const preview = await previewArchive(dependencies, (await exportFullLayout()).archive);
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 100 && controller.abort();

  const outcome = await importLayout(dependencies, { preview, mode }, { signal: controller.signal, onProgress }).catch(
    (error) => error,
  );

  expect(outcome).toBeInstanceOf(CancelledError);
  expect([await readLibrary(dependencies), await selectBackups(dependencies.database)]).toEqual([library, []]);
});

test('refuses a previewed backup after Pro was lost', async () => {
  const dependencies = await createProDependencies(2);
  const preview = await previewArchive(dependencies, await exportTree(['New/']));
  await setSettings(dependencies, { isPro: false });

  await expect(importLayout(dependencies, { preview, mode: 'replace' })).rejects.toBeInstanceOf(ProRequiredError);
});
