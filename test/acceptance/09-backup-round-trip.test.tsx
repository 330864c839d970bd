import { screen } from '@testing-library/react-native';

import { trashItems } from '@/services/organize/trash-items';
import { createProDependencies, queueArchive, readLastCreatedDocument } from '@test/support/backups';
import { insertBookmark, insertBookmarks, insertFolder } from '@test/support/items';
import { pressControl, renderApp } from '@test/support/render-app';
import { getAllItems } from '@test/support/tree';

test('Export, delete all and Replace restore 20 items with the same tree and colors', async () => {
  const dependencies = await createProDependencies();
  const outerFolder = await insertFolder(dependencies, { name: 'A', nameColor: '#aa0000' });
  const innerFolder = await insertFolder(dependencies, { name: 'B', nameColor: '#00aa00', parentId: outerFolder.id });
  await insertBookmark(dependencies, { name: 'News', nameColor: '#0000aa', parentId: outerFolder.id });
  await insertBookmarks(dependencies, { count: 17, parentId: innerFolder.id });
  await renderApp(dependencies, '/backup');

  await pressControl(/^Export, /);
  await screen.findByText(/^Exported 20 items/);
  const expectedItems = await getAllItems(dependencies);
  await trashItems(dependencies, { itemIds: [outerFolder.id] });
  queueArchive(dependencies, readLastCreatedDocument(dependencies));
  await pressControl(/^Import, /);
  await pressControl(/^Replace, /);
  await pressControl('Replace my library');

  expect(await screen.findByText('20 items restored')).toBeOnTheScreen();
  expect(await getAllItems(dependencies)).toEqual(expectedItems);
});
