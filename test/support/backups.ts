import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { requireFolder } from '@/database/select-items';
import { updateItems } from '@/database/write-items';
import { insertPlaylists } from '@/database/write-layout';
import { DEFAULT_FOLDER_STYLE } from '@/domain/folder-style';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { exportLayout } from '@/services/backup/export-layout';
import { importLayout, type ImportMode } from '@/services/backup/import-layout';
import { previewImport } from '@/services/backup/preview-import';
import { readLayout } from '@/services/backup/read-layout';

import { createTestDependencies, type TestDependencies } from './create-test-dependencies';
import { grantPro } from './grant-pro';
import { insertBookmark, insertFolder, insertItem, setSettings } from './items';

export const MAIL_APP = { label: 'Mail', packageName: 'com.example.mail' };
export const CHESS_APP = { label: 'Chess', packageName: 'com.example.chess' };
export const EMBEDDED_ICON = 'data:image/png;base64,iVBORw0KGgo=';
/** A .docx is itself a zip, whose signatures a streaming reader mistakes for the backup's. */
export const DOCX_BYTES = zipSync({ 'word/document.xml': strToU8('<w:document/>') }, { level: 0, mtime: '2026-01-01' });

export async function createProDependencies(idSeed = 1) {
  const dependencies = await createTestDependencies({ idSeed });
  dependencies.installedApps.setApps([MAIL_APP, CHESS_APP]);
  await grantPro(dependencies);
  return dependencies;
}

export async function storeText({ appFiles }: TestDependencies, text: string, extension = 'png') {
  return (await appFiles.writeBytes(strToU8(text), extension)).reference;
}

export function readLastCreatedDocument({ documentPicker, fileSystem }: TestDependencies) {
  return fileSystem.readFile(documentPicker.getCreatedUris().at(-1)).bytes;
}

export async function exportArchive(dependencies: TestDependencies) {
  await exportLayout(dependencies);
  return readLastCreatedDocument(dependencies);
}

export function queueArchive({ documentPicker }: TestDependencies, archive: Uint8Array) {
  documentPicker.queueFiles([{ name: 'backup.zip', content: archive }]);
}

export function previewArchive(dependencies: TestDependencies, archive: Uint8Array) {
  queueArchive(dependencies, archive);
  return previewImport(dependencies);
}

export async function importArchive(dependencies: TestDependencies, archive: Uint8Array, mode: ImportMode = 'replace') {
  return importLayout(dependencies, { preview: await previewArchive(dependencies, archive), mode });
}

/** Unzips `archive`, lets `edit` change its parsed layout.json in place, and zips it again. */
export function editLayoutJson(archive: Uint8Array, edit: (json) => unknown) {
  const entries = unzipSync(archive);
  const json = JSON.parse(strFromU8(entries['layout.json']));
  edit(json);
  return zipSync({ ...entries, 'layout.json': strToU8(JSON.stringify(json)) });
}

export function removeEntries(archive: Uint8Array, namePattern: RegExp) {
  return zipSync(unzipSync(archive, { filter: ({ name }) => !namePattern.test(name) }));
}

/** Everything that a transfer must preserve, in a form that compares by equality. Local backups are omitted. */
export async function readLibrary(dependencies: TestDependencies) {
  const { createdAt, items, ...layout } = await readLayout(dependencies);
  const files = (await dependencies.appFiles.listFiles())
    .filter(({ reference }) => !reference.endsWith('.zip'))
    .map(({ reference }) => [
      reference,
      strFromU8(dependencies.fileSystem.readFile(dependencies.appFiles.getUri(reference)).bytes, true),
    ]);
  return {
    ...layout,
    items: items.sort((left, right) => left.id.localeCompare(right.id)),
    files: Object.fromEntries(files),
  };
}

async function insertPlaylistFolder(dependencies: TestDependencies) {
  const folder = await insertFolder(dependencies, { name: 'Cooking', source: 'playlist', sourceRef: 'PL1' });
  await insertItem(dependencies, {
    type: 'video',
    name: 'Pasta basics',
    parentId: folder.id,
    target: 'abc123XYZ00',
    source: 'playlist',
    sourceRef: 'entry-1',
    thumbnailRef: await storeText(dependencies, 'thumbnail', 'jpg'),
  });
  const link = { playlistId: 'PL1', title: 'Cooking', lastSyncedAt: 1_000, status: 'error', failureReason: 'timeout' };
  await dependencies.database.runTransaction((transaction) =>
    insertPlaylists(transaction, {
      playlistLinks: [{ ...link, folderId: folder.id }],
      playlistEntries: [
        { folderId: folder.id, entryId: 'entry-1', videoId: 'abc123XYZ00', upstreamTitle: 'Pasta basics' },
        { folderId: folder.id, entryId: 'entry-2', videoId: 'abc123XYZ01', upstreamTitle: 'Removed by the user' },
      ],
    }),
  );
}

/** Nine items that use every kind of field, and five app files: icon, thumbnail, background, font and .docx. */
export async function insertFullLayout(dependencies: TestDependencies) {
  const font = await storeText(dependencies, 'font', 'ttf');
  const { id: parentId } = await insertFolder(dependencies, {
    name: 'Café',
    nameColor: '#112233',
    iconKind: 'glyph',
    iconRef: 'airplane',
    iconMotion: 'pulse',
    folderStyle: {
      backgroundKind: 'image',
      backgroundColor: '#445566',
      backgroundImageRef: await storeText(dependencies, 'background', 'jpg'),
      animationId: 'dusk',
      folderColor: '#778899',
      font,
      viewMode: 'list',
      sortMode: 'name',
    },
  });
  const iconRef = await storeText(dependencies, 'icon');
  await insertItem(dependencies, {
    parentId,
    type: 'app',
    name: 'Mail',
    target: MAIL_APP.packageName,
    iconKind: 'image',
    iconRef,
  });
  await insertItem(dependencies, {
    parentId,
    type: 'app',
    name: 'Chess',
    target: CHESS_APP.packageName,
    profileId: '10',
    isInstalled: false,
  });
  await insertBookmark(dependencies, {
    parentId,
    name: 'News',
    originalTitle: 'News of the day',
    embeddedIcon: EMBEDDED_ICON,
    source: 'browser',
    updatedAt: 2_000,
    openedAt: 3_000,
  });
  await insertItem(dependencies, {
    parentId,
    type: 'shared',
    name: 'Market',
    target: 'geo:38.7,-9.1',
    source: 'share',
  });
  await insertItem(dependencies, {
    parentId,
    type: 'document',
    name: 'Letter',
    target: (await dependencies.appFiles.writeBytes(DOCX_BYTES, 'docx')).reference,
  });
  await insertItem(dependencies, {
    parentId,
    type: 'file',
    name: 'Lease',
    target: 'file:///storage/9F00-0001/Papers/lease.pdf',
    fileInfo: { displayName: 'lease.pdf', sizeBytes: 5, mimeType: 'application/pdf', relativePath: 'Papers/lease.pdf' },
  });
  await insertPlaylistFolder(dependencies);
  await dependencies.database.runTransaction(async (transaction) => {
    const root = await requireFolder(transaction, ROOT_FOLDER_ID);
    await updateItems(transaction, [{ ...root, folderStyle: { ...DEFAULT_FOLDER_STYLE, viewMode: 'list' } }]);
  });
  await setSettings(dependencies, {
    themeMode: 'dark',
    autoAddFolderId: parentId,
    font,
    customFonts: [{ reference: font, name: 'My font' }],
  });
}

export async function exportFullLayout() {
  const dependencies = await createProDependencies();
  await insertFullLayout(dependencies);
  return { archive: await exportArchive(dependencies), library: await readLibrary(dependencies) };
}
