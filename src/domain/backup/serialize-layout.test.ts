import { createItem } from '../create-item';
import { ROOT_FOLDER_ID } from '../item';
import { DEFAULT_LAYOUT_SETTINGS } from '../settings';
import { ArchiveLimitError } from './backup-errors';
import type { Layout } from './layout';
import { parseLayout } from './parse-layout';
import { serializeLayout } from './serialize-layout';

const FIRST_ICON = 'data:image/png;base64,AAAA';
const SECOND_ICON = 'data:image/png;base64,BBBB';

function createLayout(embeddedIcons: (string | null)[]): Layout {
  const root = createItem(
    { type: 'folder', name: 'Root' },
    { id: ROOT_FOLDER_ID, parentId: null, sortIndex: 0, createdAt: 0 },
  );
  const links = embeddedIcons.map((embeddedIcon, sortIndex) =>
    createItem(
      { type: 'bookmark', name: 'Link', target: 'https://example.com', embeddedIcon },
      { id: `link-${sortIndex}`, parentId: ROOT_FOLDER_ID, sortIndex, createdAt: 0 },
    ),
  );
  return {
    createdAt: 0,
    items: [root, ...links],
    playlistLinks: [],
    playlistEntries: [],
    settings: DEFAULT_LAYOUT_SETTINGS,
  };
}

async function serializeToText(layout: Layout, maxSizeBytes = Infinity) {
  return Buffer.concat((await serializeLayout(layout, maxSizeBytes)).chunks).toString();
}

test('omits default values', async () => {
  const { items } = JSON.parse(await serializeToText(createLayout([null])));

  expect(Object.keys(items[1]).sort()).toEqual(['createdAt', 'id', 'name', 'parentId', 'sortIndex', 'target', 'type']);
});

test('stores a repeated embedded icon once', async () => {
  const { embeddedIcons } = JSON.parse(await serializeToText(createLayout([FIRST_ICON, SECOND_ICON, FIRST_ICON])));

  expect(embeddedIcons).toEqual([FIRST_ICON, SECOND_ICON]);
});

test.each([
  ['keeps every icon at the size limit', 0, [null, FIRST_ICON, SECOND_ICON]],
  ['drops the last icon one byte over it', 1, [null, FIRST_ICON, null]],
])('%s', async (_description, excessBytes, expectedIcons) => {
  const layout = createLayout([FIRST_ICON, SECOND_ICON]);
  const maxSizeBytes = (await serializeToText(layout)).length - excessBytes;

  const { items } = await parseLayout(JSON.parse(await serializeToText(layout, maxSizeBytes)));

  expect(items.map((item) => item.embeddedIcon)).toEqual(expectedIcons);
});

test('rejects a layout that exceeds the limit without icons', async () => {
  const layout = createLayout([null]);
  const maxSizeBytes = (await serializeToText(layout)).length - 1;

  await expect(serializeLayout(layout, maxSizeBytes)).rejects.toBeInstanceOf(ArchiveLimitError);
});
