import { countItems, selectItemsByTarget, selectPath } from '@/database/select-items';
import { createDefaultSelection } from '@/domain/bookmarks/folder-selection';
import { CancelledError, FolderNotFoundError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { LongTaskOptions } from '@/domain/long-task';
import { formatFolder, formatLink, formatLinks } from '@test/support/bookmark-html';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { getChildNames, getChildren, insertBookmark, insertFolder } from '@test/support/items';
import { getTreePaths, insertTree } from '@test/support/tree';

import { importBookmarks, type BookmarkImportRequest } from './import-bookmarks';
import { readBookmarkFile } from './read-bookmark-file';
import { undoChanges } from '../undo-changes';

const FILE = { uri: 'content://picker.example/bookmarks', displayName: 'bookmarks.html', sizeBytes: null };

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function importHtml(html: string, request: Partial<BookmarkImportRequest> = {}, options?: LongTaskOptions) {
  dependencies.fileSystem.writeFile(FILE.uri, html);
  const tree = await readBookmarkFile(dependencies, FILE);
  const selection = createDefaultSelection(tree.folders);
  const defaults = { tree, selection, destinationId: ROOT_FOLDER_ID, joinsEarlierImport: false };
  return importBookmarks(dependencies, { ...defaults, ...request }, options);
}

async function getImportedPaths(html: string, request?: Partial<BookmarkImportRequest>) {
  const { importFolderId } = await importHtml(html, request);
  return getTreePaths(dependencies, importFolderId ?? '');
}

async function getImportedItems(html: string) {
  const { importFolderId } = await importHtml(html);
  return getChildren(dependencies, importFolderId ?? '');
}

test('keeps the structure and order of the file in a new subfolder', async () => {
  await importHtml(formatLink('z') + formatFolder('F', formatLink('y'), formatLink('x')) + formatLink('a'));

  expect(await getTreePaths(dependencies)).toEqual([
    'Imported bookmarks/',
    'Imported bookmarks/F/',
    'Imported bookmarks/F/y',
    'Imported bookmarks/F/x',
    'Imported bookmarks/z',
    'Imported bookmarks/a',
  ]);
});

test('stores a link with its address, icon and source', async () => {
  const items = await getImportedItems('<A HREF="https://a.example/" ICON="data:image/png;base64,AAAA">A</A>');

  expect(items).toMatchObject([
    { type: 'bookmark', target: 'https://a.example/', embeddedIcon: 'data:image/png;base64,AAAA', source: 'browser' },
  ]);
});

test('truncates a title before an emoji that spans the 80th character', async () => {
  const title = `${'a'.repeat(79)}👩‍🚀 and more`;

  expect(await getImportedItems(formatLink(title))).toMatchObject([{ name: 'a'.repeat(79), originalTitle: title }]);
});

test('names an untitled link by its host and an unnamed folder by a default', async () => {
  const html = formatFolder('', formatLink('', 'https://www.a.example/page'));

  expect(await getImportedPaths(html)).toEqual(['Untitled folder/', 'Untitled folder/a.example']);
});

test('counts unsupported links apart from skipped ones', async () => {
  const result = await importHtml(formatLink('a') + formatLink('Recent', 'place:sort=8'));

  expect(result).toMatchObject({ addedCount: 1, skippedCount: 0, unsupportedCount: 1 });
});

describe('duplicates', () => {
  test('skips a URL that exists deep under the destination', async () => {
    await insertTree(dependencies, ['A/', 'A/B/', 'A/B/old']);

    expect(await getImportedPaths(formatLink('old') + formatLink('new'))).toEqual(['new']);
  });

  test('adds a URL that exists only outside the destination', async () => {
    await insertBookmark(dependencies, { name: 'old' });
    const folder = await insertFolder(dependencies, { name: 'A' });

    expect(await getImportedPaths(formatLink('old'), { destinationId: folder.id })).toEqual(['old']);
  });

  test('skips a URL that is repeated in one folder of the file', async () => {
    const result = await importHtml(formatLink('a') + formatFolder('F', formatLink('b')) + formatLink('a'));

    expect(result).toMatchObject({ addedCount: 2, skippedCount: 1 });
  });

  test('keeps a URL twice when it is in two folders of the file', async () => {
    const html = formatFolder('F', formatLink('a')) + formatFolder('G', formatLink('a'));

    expect(await getImportedPaths(html)).toEqual(['F/', 'F/a', 'G/', 'G/a']);
  });

  test('skips every link in a second import of one file', async () => {
    const html = formatFolder('F', formatLink('a')) + formatFolder('Empty');
    await importHtml(html);

    const result = await importHtml(html);

    expect(result).toMatchObject({ addedCount: 0, skippedCount: 1, undoSteps: [] });
  });

  test('creates no subfolder for a second import of one file', async () => {
    const html = formatFolder('F', formatLink('a')) + formatFolder('Empty');
    await importHtml(html);

    await importHtml(html);

    expect(await countItems(dependencies.database)).toBe(4);
  });

  test('omits a folder that skipping emptied, but not one that was empty', async () => {
    await insertBookmark(dependencies, { name: 'old' });
    const html = formatFolder('Emptied', formatLink('old')) + formatFolder('Empty') + formatLink('new');

    expect(await getImportedPaths(html)).toEqual(['Empty/', 'new']);
  });
});

describe('selection', () => {
  test('neither adds nor counts the links of a deselected folder', async () => {
    const result = await importHtml(formatLink('a') + formatFolder('Trash', formatLink('b')));

    expect(result).toMatchObject({ addedCount: 1, skippedCount: 0 });
  });

  test('creates the deselected parent of a selected folder, without its own links', async () => {
    const html = formatFolder('F', formatLink('a'), formatFolder('G', formatLink('b')));

    expect(await getImportedPaths(html, { selection: [true, false, true] })).toEqual(['F/', 'F/G/', 'F/G/b']);
  });
});

describe('a later import', () => {
  const LATER_HTML = formatFolder('F', formatLink('new'), formatLink('old')) + formatFolder('G', formatLink('other'));

  beforeEach(() => importHtml(formatFolder('F', formatLink('old'))));

  test('gets its own numbered subfolder by default', async () => {
    await importHtml(LATER_HTML);

    expect(await getChildNames(dependencies)).toEqual(['Imported bookmarks', 'Imported bookmarks 2']);
  });

  test('joins the folders of the earlier import by name on request', async () => {
    const paths = await getImportedPaths(LATER_HTML, { joinsEarlierImport: true });

    expect(paths).toEqual(['F/', 'F/old', 'F/new', 'G/', 'G/other']);
  });

  test.each([true, false])('is undone without touching the earlier one: joined=%s', async (joinsEarlierImport) => {
    const { undoSteps } = await importHtml(LATER_HTML, { joinsEarlierImport });

    await undoChanges(dependencies, undoSteps);

    expect(await getTreePaths(dependencies)).toEqual([
      'Imported bookmarks/',
      'Imported bookmarks/F/',
      'Imported bookmarks/F/old',
    ]);
  });
});

test('rejects when it is cancelled', async () => {
  const controller = new AbortController();

  const result = importHtml(
    formatLinks(1_200),
    {},
    { signal: controller.signal, onProgress: () => controller.abort() },
  );

  await expect(result).rejects.toBeInstanceOf(CancelledError);
});

test('changes nothing when it is cancelled after the first batch', async () => {
  const controller = new AbortController();

  await Promise.allSettled([
    importHtml(formatLinks(1_200), {}, { signal: controller.signal, onProgress: () => controller.abort() }),
  ]);

  expect(await countItems(dependencies.database)).toBe(0);
});

test('rejects a destination that no longer exists', async () => {
  await expect(importHtml(formatLink('a'), { destinationId: 'deleted' })).rejects.toBeInstanceOf(FolderNotFoundError);
});

test('imports 5,000 nested folders', async () => {
  await importHtml('<H3>F</H3><DL>'.repeat(5_000) + formatLink('deep'));

  const [link] = await selectItemsByTarget(dependencies.database, 'https://example.com/deep');
  expect(await selectPath(dependencies.database, link?.id ?? '')).toHaveLength(5_003);
});
