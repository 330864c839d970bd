import { createItem } from './create-item';
import { DEFAULT_FOLDER_STYLE } from './folder-style';
import { getAutomaticIcon, getFileIcon } from './get-automatic-icon';
import type { ItemDraft } from './item';

function getIcon(draft: ItemDraft) {
  return getAutomaticIcon(createItem(draft, { id: 'a', parentId: 'b', sortIndex: 0, createdAt: 0 }));
}

test('tints a folder with its color', () => {
  const folderStyle = { ...DEFAULT_FOLDER_STYLE, folderColor: '#123456' };

  expect(getIcon({ type: 'folder', name: 'A', folderStyle })).toEqual({
    kind: 'glyph',
    glyph: 'folder',
    color: '#123456',
  });
});

test('gives an app a monogram of its name as fallback', () => {
  expect(getIcon({ type: 'app', name: 'signal', target: 'org.signal' })).toMatchObject({
    app: { packageName: 'org.signal', profileId: null },
    fallback: { kind: 'text', text: 'S' },
  });
});

test('gives links of one host the same monogram', () => {
  const first = getIcon({ type: 'bookmark', name: 'One', target: 'https://example.com/1' });

  expect(getIcon({ type: 'bookmark', name: 'Two', target: 'https://example.com/2' })).toEqual(first);
});

test.each<[string, Omit<ItemDraft, 'name'>, object]>([
  ['a link', { type: 'bookmark', target: 'https://www.example.com' }, { kind: 'text', text: 'E' }],
  ['a link without an address', { type: 'bookmark', target: '' }, { glyph: 'link-variant' }],
  [
    'a link with an embedded icon',
    { type: 'bookmark', target: 'https://example.com', embeddedIcon: 'data:image/png;base64,AA' },
    { kind: 'embedded', dataUri: 'data:image/png;base64,AA' },
  ],
  ['a map link', { type: 'shared', target: 'geo:1,2' }, { glyph: 'map-marker' }],
  ['a video', { type: 'video', target: 'abc123XYZ00' }, { kind: 'video' }],
  [
    'a synced video',
    { type: 'video', thumbnailRef: 'appfile:a.jpg' },
    { kind: 'thumbnail', reference: 'appfile:a.jpg' },
  ],
])('chooses the icon of %s', (_description, draft, expectedIcon) => {
  expect(getIcon({ ...draft, name: '' })).toMatchObject(expectedIcon);
});

test.each([
  ['pdf', false, { text: 'PDF', color: '#e05a52' }],
  ['xyz', false, { text: 'XYZ', color: '#7c8291' }],
  ['', false, { glyph: 'file-outline' }],
  ['torrent', false, { glyph: 'file-outline' }],
  ['pdf', true, { glyph: 'folder' }],
])('chooses the icon of extension=%j with isDirectory=%j', (extension, isDirectory, expectedIcon) => {
  expect(getFileIcon(extension, isDirectory)).toMatchObject(expectedIcon);
});
