import { InvalidLayoutError } from './backup-errors';
import { parseLayout } from './parse-layout';
import { ROOT_FOLDER_ID } from '../item';

const ROOT_RECORD = { id: ROOT_FOLDER_ID, parentId: null, type: 'folder', name: 'Root', sortIndex: 0, createdAt: 0 };

async function parseRoot(record: unknown) {
  const lists = { items: [record], playlistLinks: [], playlistEntries: [], embeddedIcons: [] };
  const { items } = await parseLayout({
    application: 'app.homeorganizer',
    version: 1,
    createdAt: 0,
    settings: {},
    ...lists,
  });
  return items[0];
}

test.each(['unknownKey', 'constructor', 'embeddedIcon', 'isInstalled'])('ignores the item key %s', async (key) => {
  expect(await parseRoot({ ...ROOT_RECORD, [key]: 'https://example.com' })).toEqual(await parseRoot(ROOT_RECORD));
});

test.each([
  ['null in place of an item', null, 'items.0'],
  ['an item without a name', { ...ROOT_RECORD, name: undefined }, 'items.0.name'],
  ['null in a field that has another default', { ...ROOT_RECORD, source: null }, 'items.0.source'],
])('rejects %s', async (_description, record, expectedPath) => {
  await expect(parseRoot(record)).rejects.toEqual(new InvalidLayoutError(expectedPath));
});
