import { strFromU8 } from 'fflate';

import { createDefaultSelection } from '@/domain/bookmarks/folder-selection';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { exportBookmarks } from '@/services/backup/export-layout';
import { importBookmarks } from '@/services/bookmarks/import-bookmarks';
import { readBookmarkFile } from '@/services/bookmarks/read-bookmark-file';
import { insertAppShortcut, GMAIL } from '@test/support/apps';
import { createProDependencies, insertFullLayout, readLastCreatedDocument } from '@test/support/backups';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { insertBookmark, insertFolder } from '@test/support/items';

async function readExportedBookmarks(dependencies: TestDependencies) {
  await exportBookmarks(dependencies);
  dependencies.documentPicker.queueFiles([
    { name: 'a.html', content: strFromU8(readLastCreatedDocument(dependencies)) },
  ]);
  const [file] = await dependencies.documentPicker.pickFiles({ mimeTypes: ['text/html'] });
  return readBookmarkFile(dependencies, file);
}

test('importing the bookmarks export into its own library adds nothing, synced videos included', async () => {
  const dependencies = await createProDependencies();
  await insertFullLayout(dependencies);
  const tree = await readExportedBookmarks(dependencies);
  const selection = createDefaultSelection(tree.folders);

  const result = await importBookmarks(dependencies, {
    tree,
    selection,
    destinationId: ROOT_FOLDER_ID,
    joinsEarlierImport: false,
  });

  expect(result).toMatchObject({ addedCount: 0, skippedCount: 3 });
});

test('the bookmarks export omits a folder whose shortcuts include no link', async () => {
  const dependencies = await createProDependencies();
  const apps = await insertFolder(dependencies, { name: 'Apps' });
  await insertAppShortcut(dependencies, GMAIL, {
    parentId: (await insertFolder(dependencies, { name: 'Mail', parentId: apps.id })).id,
  });
  const work = await insertFolder(dependencies, { name: 'Work' });
  await insertAppShortcut(dependencies, GMAIL, { parentId: work.id });
  await insertBookmark(dependencies, {
    name: 'News',
    parentId: (await insertFolder(dependencies, { name: 'Links', parentId: work.id })).id,
  });

  const { folders } = await readExportedBookmarks(dependencies);

  expect(folders.map((folder) => folder.title)).toEqual(['', 'Work', 'Links']);
});
