import { selectSettings } from '@/database/settings';
import { createProDependenciesWithTree, exportTree } from '@test/support/backup-trees';
import { createProDependencies, exportFullLayout, importArchive, MAIL_APP, readLibrary } from '@test/support/backups';
import { insertFolder, insertItem } from '@test/support/items';
import { getAllItems, getTreePaths } from '@test/support/tree';

import { undoImport } from './import-layout';

const MAIL_SHORTCUT = { type: 'app', name: 'Mail', target: MAIL_APP.packageName } as const;

describe('Merge', () => {
  test('joins folders of the same name and appends after the local items', async () => {
    const dependencies = await createProDependenciesWithTree(['Work/', 'Work/mine']);

    await importArchive(dependencies, await exportTree(['Work/', 'Work/first', 'Work/second', 'Home/']), 'merge');

    expect(await getTreePaths(dependencies)).toEqual(['Work/', 'Work/mine', 'Work/first', 'Work/second', 'Home/']);
  });

  test('skips a target only where its folder already has it', async () => {
    const dependencies = await createProDependenciesWithTree(['Work/', 'Work/news']);

    const result = await importArchive(dependencies, await exportTree(['Work/', 'Work/news', 'news']), 'merge');

    expect(result).toMatchObject({ addedItemCount: 1, skippedItemCount: 2 });
  });

  test('adds the children of a renamed folder to it, and overwrites nothing', async () => {
    const dependencies = await createProDependenciesWithTree([]);
    await insertFolder(dependencies, { name: 'Renamed', id: '00000001-0000-4000-8000-000000000001' });

    await importArchive(dependencies, await exportTree(['Work/', 'Work/news']), 'merge');

    expect(await getTreePaths(dependencies)).toEqual(['Renamed/', 'Renamed/news']);
  });

  test('keeps the local settings and adds the fonts', async () => {
    const dependencies = await createProDependencies(2);

    await importArchive(dependencies, (await exportFullLayout()).archive, 'merge');

    expect(await selectSettings(dependencies.database)).toMatchObject({
      themeMode: 'system',
      font: 'default',
      customFonts: [{ name: 'My font' }],
    });
  });

  test('links a joined folder to the playlist, with its exclusions', async () => {
    const dependencies = await createProDependencies(2);
    const folder = await insertFolder(dependencies, { name: 'Cooking' });

    await importArchive(dependencies, (await exportFullLayout()).archive, 'merge');

    expect(await readLibrary(dependencies)).toMatchObject({
      playlistLinks: [{ folderId: folder.id, playlistId: 'PL1' }],
      playlistEntries: [{ folderId: folder.id }, { folderId: folder.id, entryId: 'entry-2' }],
    });
  });

  test.each([
    ['an untouched auto-added shortcut is superseded', { source: 'appScan' }, 1],
    ['a renamed one stays', { source: 'appScan', updatedAt: 9e12 }, 2],
    ['a colored one stays', { source: 'appScan', nameColor: '#ff0000' }, 2],
    ['a manual one stays', { source: 'manual' }, 2],
  ])('for the same app, %s', async (_description, fields, expectedCount) => {
    const dependencies = await createProDependencies(2);
    await insertItem(dependencies, { ...MAIL_SHORTCUT, ...fields });

    await importArchive(dependencies, (await exportFullLayout()).archive, 'merge');

    expect((await getAllItems(dependencies)).filter((item) => item.name === 'Mail')).toHaveLength(expectedCount);
  });

  test('Undo removes the added items and returns the superseded shortcut', async () => {
    const dependencies = await createProDependencies(2);
    await insertItem(dependencies, { ...MAIL_SHORTCUT, source: 'appScan' });
    const items = await getAllItems(dependencies);
    const { undo } = await importArchive(dependencies, (await exportFullLayout()).archive, 'merge');

    await undoImport(dependencies, undo);

    expect(await getAllItems(dependencies)).toEqual(items);
  });
});
