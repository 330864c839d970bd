import { strFromU8, unzipSync } from 'fflate';

import { ArchiveLimitError } from '@/domain/backup/backup-errors';
import { parseBookmarkHtml } from '@/domain/bookmarks/parse-bookmark-html';
import { CancelledError, ProRequiredError, StorageFullError } from '@/domain/errors';
import {
  createProDependencies,
  EMBEDDED_ICON,
  exportArchive,
  exportFullLayout,
  insertFullLayout,
  readLastCreatedDocument,
  storeText,
} from '@test/support/backups';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { insertBookmark, insertFolder, insertFolderChain } from '@test/support/items';

import { exportBookmarks, exportLayout } from './export-layout';
import { trashItems } from '../organize/trash-items';

function hasCreatedDocument({ documentPicker, fileSystem }: TestDependencies) {
  return documentPicker.getCreatedUris().some((uri) => fileSystem.hasFile(uri));
}

async function parseExportedBookmarks(dependencies: TestDependencies) {
  await exportBookmarks(dependencies);
  async function* readHtml() {
    yield strFromU8(readLastCreatedDocument(dependencies));
  }
  return parseBookmarkHtml(readHtml());
}

/** A phone with one icon whose file is listed with `sizeBytes`. */
async function createDependenciesWithFileSize(sizeBytes: number) {
  const dependencies = await createProDependencies();
  const reference = await storeText(dependencies, 'icon');
  await insertBookmark(dependencies, { name: 'News', iconKind: 'image', iconRef: reference });
  return { ...dependencies, appFiles: { ...dependencies.appFiles, listFiles: async () => [{ reference, sizeBytes }] } };
}

test('holds layout.json and the referenced files only', async () => {
  const dependencies = await createProDependencies();
  await insertBookmark(dependencies, {
    name: 'News',
    iconKind: 'image',
    iconRef: await storeText(dependencies, 'icon'),
  });
  await storeText(dependencies, 'unused');

  const entryNames = Object.keys(unzipSync(await exportArchive(dependencies)));

  expect(entryNames).toEqual(['layout.json', 'files/baec6461b0d69dde1b861aefbe375d8a.png']);
});

test('omits Trash', async () => {
  const dependencies = await createProDependencies();
  await trashItems(dependencies, { itemIds: [(await insertBookmark(dependencies, { name: 'Deleted' })).id] });

  expect(await exportLayout(dependencies)).toMatchObject({ itemCount: 0 });
});

test('omits the Pro state', async () => {
  const { archive } = await exportFullLayout();

  expect(strFromU8(unzipSync(archive)['layout.json'])).not.toMatch(/isPro|proCheckedAt/);
});

test('skips a referenced file that is no longer stored', async () => {
  const dependencies = await createProDependencies();
  await insertBookmark(dependencies, { name: 'News', iconKind: 'image', iconRef: `appfile:${'0'.repeat(32)}.png` });

  expect(Object.keys(unzipSync(await exportArchive(dependencies)))).toEqual(['layout.json']);
});

test('exports files just under the archive limit', async () => {
  expect(await exportLayout(await createDependenciesWithFileSize(3_999_990_000))).toMatchObject({ itemCount: 1 });
});

test('refuses files that leave no room for layout.json', async () => {
  await expect(exportLayout(await createDependenciesWithFileSize(4_000_000_000))).rejects.toBeInstanceOf(
    ArchiveLimitError,
  );
});

test('reports a disk that fills up', async () => {
  const dependencies = await createProDependencies();
  await insertFullLayout(dependencies);
  dependencies.fileSystem.setFreeBytes(500);

  await expect(exportLayout(dependencies)).rejects.toBeInstanceOf(StorageFullError);
});

test('deletes the document when the disk fills up', async () => {
  const dependencies = await createProDependencies();
  await insertFullLayout(dependencies);
  dependencies.fileSystem.setFreeBytes(500);

  await Promise.allSettled([exportLayout(dependencies)]);

  expect(hasCreatedDocument(dependencies)).toBe(false);
});

test('rejects when it is cancelled', async () => {
  const dependencies = await createProDependencies();
  await insertFullLayout(dependencies);
  const controller = new AbortController();

  const result = exportLayout(dependencies, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toBeInstanceOf(CancelledError);
});

test('deletes the document when it is cancelled', async () => {
  const dependencies = await createProDependencies();
  await insertFullLayout(dependencies);
  const controller = new AbortController();

  await Promise.allSettled([
    exportLayout(dependencies, { signal: controller.signal, onProgress: () => controller.abort() }),
  ]);

  expect(hasCreatedDocument(dependencies)).toBe(false);
});

test('resolves to null when the picker is cancelled', async () => {
  const dependencies = await createProDependencies();
  dependencies.documentPicker.cancelNextCreation();

  expect(await exportLayout(dependencies)).toBeNull();
});

describe('bookmarks HTML', () => {
  test('parses to the same tree, with markup characters in names and URLs', async () => {
    const dependencies = await createProDependencies();
    await insertBookmark(dependencies, {
      name: 'Top </A> &amp; level',
      target: 'https://example.com/?a=1&copy=2&b="3"',
    });
    const folder = await insertFolder(dependencies, { name: '<b>R&D</b> "2027"' });
    await insertBookmark(dependencies, { name: "Tom's café 🍵", target: 'https://example.com/', parentId: folder.id });
    await insertFolder(dependencies, { name: 'Empty', parentId: folder.id });

    expect(await parseExportedBookmarks(dependencies)).toEqual([
      { kind: 'folder', depth: 0, title: '<b>R&D</b> "2027"' },
      { kind: 'folder', depth: 1, title: 'Empty' },
      { kind: 'link', depth: 1, title: "Tom's café 🍵", url: 'https://example.com/' },
      { kind: 'link', depth: 0, title: 'Top </A> &amp; level', url: 'https://example.com/?a=1&copy=2&b="3"' },
    ]);
  });

  test('holds web, map and video links, and no apps or files', async () => {
    const dependencies = await createProDependencies();
    await insertFullLayout(dependencies);

    expect((await parseExportedBookmarks(dependencies)).filter((entry) => entry.kind === 'link')).toMatchObject([
      { title: 'News of the day', iconDataUri: EMBEDDED_ICON },
      { url: 'geo:38.7,-9.1' },
      { url: 'https://www.youtube.com/watch?v=abc123XYZ00' },
    ]);
  });

  test('holds a tree of depth 5,000', async () => {
    const dependencies = await createProDependencies();
    await insertFolderChain(dependencies, 5_000);

    expect((await parseExportedBookmarks(dependencies)).at(-1)).toEqual({
      kind: 'folder',
      depth: 4_999,
      title: 'Level 5000',
    });
  });

  test('requires Pro', async () => {
    await expect(exportBookmarks(await createTestDependencies())).rejects.toBeInstanceOf(ProRequiredError);
  });
});
