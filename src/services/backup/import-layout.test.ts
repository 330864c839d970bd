import { selectBackups } from '@/database/backups';
import { CancelledError, ProRequiredError } from '@/domain/errors';
import { createProDependenciesWithTree, exportTree } from '@test/support/backup-trees';
import {
  CHESS_APP,
  createProPhone,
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
    const phone = await createProDependenciesWithTree(['Old/', 'Old/link']);

    await importArchive(phone, await exportTree(['New/', 'New/page']));

    expect(await getTreePaths(phone)).toEqual(['New/', 'New/page']);
  });

  test('backs up the previous layout, which Undo restores', async () => {
    const phone = await createProDependenciesWithTree(['Old/', 'Old/link']);
    const { undo } = await importArchive(phone, await exportTree(['New/']));

    await undoImport(phone, undo);

    expect(await getTreePaths(phone)).toEqual(['Old/', 'Old/link']);
  });

  test('keeps Trash, the playlists of its folders and the widget configurations', async () => {
    const phone = await createProPhone(2);
    await insertFullLayout(phone);
    await trashItems(phone, { itemIds: [(await findItem(phone, 'Cooking')).id] });
    await phone.database.runTransaction((transaction) =>
      transaction.execute("INSERT INTO widgetConfigs VALUES (1, 'folder', 4, 2, 'portrait', 1)"),
    );
    const { trashedItems, playlistLinks, playlistEntries, widgetConfigs } = await readTables(phone);

    await importArchive(phone, await exportTree(['New/']));

    expect(await readTables(phone)).toMatchObject({ trashedItems, playlistLinks, playlistEntries, widgetConfigs });
  });

  test('removes the playlists of the replaced folders', async () => {
    const phone = await createProPhone(2);
    await insertFullLayout(phone);

    await importArchive(phone, await exportTree(['New/']));

    expect(await readTables(phone)).toMatchObject({ playlistLinks: [], playlistEntries: [] });
  });

  test('takes no device setting from the backup', async () => {
    const phone = await createProPhone(2);
    const deviceSettings = { isPro: true, proCheckedAt: 9e12, weeklyExportDirectoryUri: 'content://a/tree/b' };
    const archive = editLayoutJson(await exportTree([]), (json) => Object.assign(json.settings, deviceSettings));

    const preview = await previewArchive(phone, archive);

    expect(Object.keys(preview.layout.settings).filter((name) => name in deviceSettings)).toEqual([]);
  });

  test('transfers a tree of depth 5,000', async () => {
    const [source, phone] = [await createProPhone(), await createProPhone(2)];
    await insertFolderChain(source, 5_000);

    await importArchive(phone, await exportArchive(source));

    expect(await getAllItems(phone)).toEqual(await getAllItems(source));
  });
});

describe('with files missing from the archive', () => {
  async function importWithoutFiles() {
    const phone = await createProPhone(2);
    const result = await importArchive(phone, removeEntries((await exportFullLayout()).archive, /^files\//));
    return { phone, result };
  }

  test('reports the icon, thumbnail, background and font', async () => {
    expect((await importWithoutFiles()).result.missingFileCount).toBe(4);
  });

  test('falls back to the automatic appearance', async () => {
    const { phone } = await importWithoutFiles();

    expect(await readLibrary(phone)).toMatchObject({ settings: { font: 'default', customFonts: [] } });
    expect(await findItem(phone, 'Mail')).toMatchObject({ iconKind: 'auto', iconRef: null });
    expect(await findItem(phone, 'Pasta basics')).toMatchObject({ thumbnailRef: null });
    expect(await findItem(phone, 'Café')).toMatchObject({
      folderStyle: { backgroundKind: 'none', backgroundImageRef: null, font: null },
    });
  });

  test('keeps a stored document, to be relinked', async () => {
    const { phone } = await importWithoutFiles();

    expect((await findMissingDocuments(phone)).map(({ item }) => item.name)).toContain('Letter');
  });
});

describe('on a second phone with fewer apps and another memory card', () => {
  async function importOnSecondPhone(apps = [CHESS_APP]) {
    const phone = await createProPhone(2);
    phone.installedApps.setApps(apps);
    phone.fileSystem.writeFile(`${MEMORY_CARD_URI}/Papers/lease.pdf`, 'lease');
    return { phone, result: await importArchive(phone, (await exportFullLayout()).archive) };
  }

  test('keeps an absent app as not installed', async () => {
    const { phone } = await importOnSecondPhone();

    expect(await findItem(phone, 'Mail')).toMatchObject({ target: 'com.example.mail', isInstalled: false });
  });

  test('names the absent apps, counting a work copy separately from the personal one', async () => {
    expect((await importOnSecondPhone()).result.absentAppNames).toEqual(['Mail', 'Chess']);
  });

  test("adopts that phone's work profile number", async () => {
    const { phone } = await importOnSecondPhone([{ ...CHESS_APP, profileId: '11' }]);

    expect(await findItem(phone, 'Chess')).toMatchObject({ profileId: '11', isInstalled: true });
  });

  test('marks no app as absent after an empty scan', async () => {
    expect((await importOnSecondPhone([])).result.absentAppNames).toEqual([]);
  });

  test('lists the document of the old card as missing', async () => {
    const { phone } = await importOnSecondPhone();

    expect((await findMissingDocuments(phone)).map(({ item }) => item.name)).toEqual(['Lease']);
  });

  test('bulk relink finds the document on the new card', async () => {
    const { phone } = await importOnSecondPhone();

    await relinkDocuments(phone, {});

    expect((await findItem(phone, 'Lease')).target).toBe('file:///storage/1A2B-3C4D/Papers/lease.pdf');
  });
});

test.each(['replace', 'merge'] as const)('a %s that is cancelled at its last step changes nothing', async (mode) => {
  const phone = await createProPhone(2);
  await insertBookmark(phone, { name: 'Mine' });
  const library = await readLibrary(phone);
  const preview = await previewArchive(phone, (await exportFullLayout()).archive);
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 100 && controller.abort();

  const outcome = await importLayout(phone, { preview, mode }, { signal: controller.signal, onProgress }).catch(
    (error) => error,
  );

  expect(outcome).toBeInstanceOf(CancelledError);
  expect([await readLibrary(phone), await selectBackups(phone.database)]).toEqual([library, []]);
});

test('refuses a previewed backup after Pro was lost', async () => {
  const phone = await createProPhone(2);
  const preview = await previewArchive(phone, await exportTree(['New/']));
  await setSettings(phone, { isPro: false });

  await expect(importLayout(phone, { preview, mode: 'replace' })).rejects.toBeInstanceOf(ProRequiredError);
});
