import { strFromU8, unzipSync } from 'fflate';

import { ArchiveLimitError } from '@/domain/backup/backup-errors';
import { CancelledError, ProRequiredError, StorageFullError } from '@/domain/errors';
import {
  createProPhone,
  EMBEDDED_ICON,
  exportArchive,
  exportFullLayout,
  insertFullLayout,
  readLastCreatedDocument,
  storeText,
} from '@test/support/backups';
import { collectBookmarkEntries } from '@test/support/collect-bookmark-entries';
import { createTestDependencies, type TestDependencies } from '@test/support/create-test-dependencies';
import { insertBookmark, insertFolder, insertFolderChain } from '@test/support/items';

import { exportBookmarks, exportLayout } from './export-layout';
import { trashItems } from '../organize/trash-items';

function hasCreatedDocument({ documentPicker, fileSystem }: TestDependencies) {
  return documentPicker.getCreatedUris().some((uri) => fileSystem.hasFile(uri));
}

async function parseExportedBookmarks(phone: TestDependencies) {
  await exportBookmarks(phone);
  async function* readHtml() {
    yield strFromU8(readLastCreatedDocument(phone));
  }
  return collectBookmarkEntries(readHtml());
}

/** A phone with one icon whose file is listed with `sizeBytes`. */
async function createPhoneWithFileSize(sizeBytes: number) {
  const phone = await createProPhone();
  const reference = await storeText(phone, 'icon');
  await insertBookmark(phone, { name: 'News', iconKind: 'image', iconRef: reference });
  return { ...phone, appFiles: { ...phone.appFiles, listFiles: async () => [{ reference, sizeBytes }] } };
}

test('holds layout.json and the referenced files only', async () => {
  const phone = await createProPhone();
  await insertBookmark(phone, { name: 'News', iconKind: 'image', iconRef: await storeText(phone, 'icon') });
  await storeText(phone, 'unused');

  const entryNames = Object.keys(unzipSync(await exportArchive(phone)));

  expect(entryNames).toEqual(['layout.json', 'files/baec6461b0d69dde1b861aefbe375d8a.png']);
});

test('omits Trash', async () => {
  const phone = await createProPhone();
  await trashItems(phone, { itemIds: [(await insertBookmark(phone, { name: 'Deleted' })).id] });

  expect(await exportLayout(phone)).toMatchObject({ itemCount: 0 });
});

test('omits the Pro state', async () => {
  const { archive } = await exportFullLayout();

  expect(strFromU8(unzipSync(archive)['layout.json'])).not.toMatch(/isPro|proCheckedAt/);
});

test('skips a referenced file that is no longer stored', async () => {
  const phone = await createProPhone();
  await insertBookmark(phone, { name: 'News', iconKind: 'image', iconRef: `appfile:${'0'.repeat(32)}.png` });

  expect(Object.keys(unzipSync(await exportArchive(phone)))).toEqual(['layout.json']);
});

test('exports files just under the archive limit', async () => {
  expect(await exportLayout(await createPhoneWithFileSize(3_999_990_000))).toMatchObject({ itemCount: 1 });
});

test('refuses files that leave no room for layout.json', async () => {
  await expect(exportLayout(await createPhoneWithFileSize(4_000_000_000))).rejects.toBeInstanceOf(ArchiveLimitError);
});

test('deletes the document when the disk fills up', async () => {
  const phone = await createProPhone();
  await insertFullLayout(phone);
  phone.fileSystem.setFreeBytes(500);

  await expect(exportLayout(phone)).rejects.toBeInstanceOf(StorageFullError);
  expect(hasCreatedDocument(phone)).toBe(false);
});

test('deletes the document when it is cancelled', async () => {
  const phone = await createProPhone();
  await insertFullLayout(phone);
  const controller = new AbortController();

  const result = exportLayout(phone, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toBeInstanceOf(CancelledError);
  expect(hasCreatedDocument(phone)).toBe(false);
});

test('resolves to null when the picker is cancelled', async () => {
  const phone = await createProPhone();
  phone.documentPicker.cancelNextCreation();

  expect(await exportLayout(phone)).toBeNull();
});

describe('bookmarks HTML', () => {
  test('parses to the same tree, with markup characters in names and URLs', async () => {
    const phone = await createProPhone();
    await insertBookmark(phone, { name: 'Top </A> &amp; level', target: 'https://example.com/?a=1&copy=2&b="3"' });
    const folder = await insertFolder(phone, { name: '<b>R&D</b> "2027"' });
    await insertBookmark(phone, { name: "Tom's café 🍵", target: 'https://example.com/', parentId: folder.id });
    await insertFolder(phone, { name: 'Empty', parentId: folder.id });

    expect(await parseExportedBookmarks(phone)).toEqual([
      { kind: 'folder', depth: 0, title: '<b>R&D</b> "2027"' },
      { kind: 'folder', depth: 1, title: 'Empty' },
      { kind: 'link', depth: 1, title: "Tom's café 🍵", url: 'https://example.com/' },
      { kind: 'link', depth: 0, title: 'Top </A> &amp; level', url: 'https://example.com/?a=1&copy=2&b="3"' },
    ]);
  });

  test('holds web, map and video links, and no apps or files', async () => {
    const phone = await createProPhone();
    await insertFullLayout(phone);

    expect((await parseExportedBookmarks(phone)).filter((entry) => entry.kind === 'link')).toMatchObject([
      { title: 'News of the day', iconDataUri: EMBEDDED_ICON },
      { url: 'geo:38.7,-9.1' },
      { url: 'https://www.youtube.com/watch?v=abc123XYZ00' },
    ]);
  });

  test('holds a tree of depth 5,000', async () => {
    const phone = await createProPhone();
    await insertFolderChain(phone, 5_000);

    expect((await parseExportedBookmarks(phone)).at(-1)).toEqual({ kind: 'folder', depth: 4_999, title: 'Level 5000' });
  });

  test('requires Pro', async () => {
    await expect(exportBookmarks(await createTestDependencies())).rejects.toBeInstanceOf(ProRequiredError);
  });
});
