import { screen, waitFor } from '@testing-library/react-native';

import { IMPORT_FOLDER_SOURCE_REF } from '@/database/bookmark-import';
import { formatFolder, formatLink, formatLinks, queueExport } from '@test/support/bookmark-html';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { insertBookmarks, insertFolder } from '@test/support/items';
import { pressControl, renderApp } from '@test/support/render-app';
import { getTreePaths } from '@test/support/tree';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function chooseExport(...children: string[]) {
  queueExport(dependencies, ...children);
  await renderApp(dependencies, '/import-bookmarks');
  await pressControl('Choose file');
}

test('names the expected format for a file without links', async () => {
  await chooseExport();

  expect(await screen.findByText(/No links were found.*bookmarks HTML file/)).toBeOnTheScreen();
});

test('imports only the folders that stay checked', async () => {
  await chooseExport(formatFolder('Work', formatLink('a')), formatFolder('Old', formatLink('b')));

  await pressControl('Old, 1 link');
  await pressControl('Import 1 link');

  await screen.findByText('1 added, 0 skipped');
  expect(await getTreePaths(dependencies)).toEqual([
    'Imported bookmarks/',
    'Imported bookmarks/Work/',
    'Imported bookmarks/Work/a',
  ]);
});

test('lists the unsupported links', async () => {
  await chooseExport(formatLink('a'), formatLink('Most visited', 'place:sort=8'));

  await pressControl(/^1 unsupported link/);

  expect(await screen.findByText('place:sort=8')).toBeOnTheScreen();
});

test('offers no import when every link is a duplicate', async () => {
  await insertBookmarks(dependencies, { count: 2 });

  await chooseExport(formatLinks(2));

  await screen.findByText('Nothing new to import');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('adds to the earlier import on request', async () => {
  await insertFolder(dependencies, { name: 'From Chrome', sourceRef: IMPORT_FOLDER_SOURCE_REF });
  await chooseExport(formatLink('a'));

  await pressControl(/^Add to the earlier import/);
  await pressControl('Import 1 link');

  await screen.findByText('1 added, 0 skipped');
  expect(await getTreePaths(dependencies)).toEqual(['From Chrome/', 'From Chrome/a']);
});

test('removes the import on Undo', async () => {
  await chooseExport(formatLink('a'));
  await pressControl('Import 1 link');

  await pressControl('Undo');

  await waitFor(async () => expect(await getTreePaths(dependencies)).toEqual([]));
});

test('mounts only the visible rows of 2,000 folders', async () => {
  await chooseExport(formatFolder('Folder', formatLink('a')).repeat(2_000));

  await screen.findByRole('checkbox', { name: 'All bookmarks, 2,000 links' });

  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});
