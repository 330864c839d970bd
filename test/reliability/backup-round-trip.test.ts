import fc from 'fast-check';

import { insertPlaylists } from '@/database/write-layout';
import { BACKGROUND_KINDS, SORT_MODES, VIEW_MODES } from '@/domain/folder-style';
import { ITEM_SOURCES, ROOT_FOLDER_ID } from '@/domain/item';
import { PLAYLIST_FAILURE_REASONS, PLAYLIST_LINK_STATUSES } from '@/domain/playlists/playlist-link';
import { AUTO_ADD_MODES, STARTUP_MODES, THEME_MODES } from '@/domain/settings';
import {
  createProDependencies,
  DOCX_BYTES,
  exportArchive,
  importArchive,
  MAIL_APP,
  readLibrary,
} from '@test/support/backups';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { insertItem, setSettings } from '@test/support/items';

const PARAMETERS = { seed: 8, numRuns: 30 };

/** A file to store, which `storeFiles` replaces with its reference. */
class GeneratedFile {
  constructor(
    readonly bytes: Uint8Array,
    readonly extension: string,
  ) {}
}

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const pickOne = (values: readonly unknown[]) => fc.constantFrom(...values);
const generateFile = (extension: string) =>
  fc.uint8Array({ maxLength: 300 }).map((bytes) => new GeneratedFile(bytes, extension));

const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }).filter((value) => value.trim() !== '');
const name = fc.oneof(pickOne(['Work', 'Home', '<"&\\\'>', '👨‍👩‍👧'.repeat(80)]), text);
const time = fc.integer({ min: 0, max: 4e12 });
const color = fc.option(fc.stringMatching(/^#[\da-f]{6}$/), { freq: 2 });
const font = fc.oneof(fc.constant('lora'), generateFile('ttf'));
const url = fc.oneof(pickOne(['https://example.com/a', 'geo:1,2']), fc.webUrl({ withQueryParameters: true }));

const folderStyle = createRecord({
  backgroundKind: pickOne(BACKGROUND_KINDS),
  backgroundColor: color,
  backgroundImageRef: fc.option(generateFile('jpg')),
  animationId: pickOne([null, 'dusk']),
  folderColor: color,
  font: fc.option(font),
  viewMode: pickOne([null, ...VIEW_MODES]),
  sortMode: pickOne(SORT_MODES),
});
const playlist = createRecord({
  link: createRecord({
    playlistId: fc.uuid(),
    title: text,
    lastSyncedAt: fc.option(time),
    status: pickOne(PLAYLIST_LINK_STATUSES),
    failureReason: pickOne([null, ...PLAYLIST_FAILURE_REASONS]),
  }),
  entries: fc.array(createRecord({ entryId: fc.uuid(), videoId: text, upstreamTitle: text }), { maxLength: 3 }),
});
const typedFields = fc.oneof(
  {
    weight: 2,
    arbitrary: createRecord({ type: fc.constant('folder'), folderStyle, playlist: fc.option(playlist, { freq: 2 }) }),
  },
  fc.constant({ type: 'app', target: MAIL_APP.packageName }),
  fc.constant({ type: 'app', target: 'com.example.absent', profileId: '10', isInstalled: false }),
  createRecord({
    type: pickOne(['bookmark', 'shared']),
    target: url,
    embeddedIcon: fc.option(fc.base64String().map((data) => `data:image/png;base64,${data}`)),
  }),
  createRecord({
    type: fc.constant('video'),
    target: fc.constant('abc123XYZ00'),
    thumbnailRef: fc.option(generateFile('jpg')),
  }),
  createRecord({
    type: pickOne(['document', 'file']),
    target: fc.oneof(
      pickOne([new GeneratedFile(DOCX_BYTES, 'docx'), 'content://cloud.example/1']),
      generateFile('pdf'),
    ),
    fileInfo: createRecord({
      displayName: text,
      sizeBytes: fc.option(fc.nat()),
      mimeType: fc.option(text),
      relativePath: fc.option(text),
    }),
  }),
);
const iconFields = fc.oneof(
  pickOne([
    {},
    { iconKind: 'glyph', iconRef: 'map-marker', iconMotion: 'pulse' },
    { iconKind: 'app', iconRef: 'com.example.mail' },
  ]),
  createRecord({ iconKind: fc.constant('image'), iconRef: generateFile('webp') }),
);
const commonFields = createRecord({
  parentIndex: fc.nat(),
  name,
  originalTitle: fc.option(text),
  nameColor: color,
  source: pickOne(ITEM_SOURCES),
  sourceRef: fc.option(text),
  createdAt: pickOne([1, 2]),
  updatedAt: fc.oneof(fc.constant(1), time),
  openedAt: fc.option(time),
});
const library = createRecord({
  drafts: fc.array(
    fc.tuple(typedFields, iconFields, commonFields).map((parts) => Object.assign({}, ...parts)),
    { maxLength: 25, size: 'max' },
  ),
  settings: createRecord({
    startupMode: pickOne(STARTUP_MODES),
    startupFolderId: fc.option(fc.uuid()),
    lastFolderId: fc.option(fc.uuid()),
    autoAddMode: pickOne(AUTO_ADD_MODES),
    autoAddFolderId: fc.option(fc.uuid()),
    badgesEnabled: fc.boolean(),
    liveIconsEnabled: fc.boolean(),
    defaultView: pickOne(VIEW_MODES),
    themeMode: pickOne(THEME_MODES),
    font,
    customFonts: fc.array(createRecord({ reference: generateFile('otf'), name: text }), { maxLength: 2 }),
  }),
});

async function storeFiles(dependencies: TestDependencies, value) {
  if (value instanceof GeneratedFile) {
    return (await dependencies.appFiles.writeBytes(value.bytes, value.extension)).reference;
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const copy = Array.isArray(value) ? [] : {};
  for (const [key, child] of Object.entries(value)) {
    copy[key] = await storeFiles(dependencies, child);
  }
  return copy;
}

async function createDependenciesWithLibrary(generatedLibrary, idSeed: number) {
  const dependencies = await createProDependencies(idSeed);
  const { drafts, settings } = await storeFiles(dependencies, generatedLibrary);
  const folderIds = [ROOT_FOLDER_ID];
  for (const { parentIndex, playlist: folderPlaylist, ...draft } of drafts) {
    const { id: folderId, type } = await insertItem(dependencies, {
      ...draft,
      parentId: folderIds[parentIndex % folderIds.length],
    });
    if (type === 'folder') {
      folderIds.push(folderId);
    }
    if (folderPlaylist) {
      const playlistLinks = [{ ...folderPlaylist.link, folderId }];
      const playlistEntries = folderPlaylist.entries.map((entry) => ({ ...entry, folderId }));
      await dependencies.database.runTransaction((transaction) =>
        insertPlaylists(transaction, { playlistLinks, playlistEntries }),
      );
    }
  }
  await setSettings(dependencies, settings);
  return dependencies;
}

test('an export imports into empty storage with every field and file equal', () =>
  fc.assert(
    fc.asyncProperty(library, async (generatedLibrary) => {
      const [source, destination] = [
        await createDependenciesWithLibrary(generatedLibrary, 1),
        await createProDependencies(2),
      ];

      await importArchive(destination, await exportArchive(source));

      expect(await readLibrary(destination)).toEqual(await readLibrary(source));
    }),
    PARAMETERS,
  ));

test('merging twice equals merging once', () =>
  fc.assert(
    fc.asyncProperty(library, library, pickOne([1, 2]), async (importedLibrary, localLibrary, idSeed) => {
      const archive = await exportArchive(await createDependenciesWithLibrary(importedLibrary, 1));
      const dependencies = await createDependenciesWithLibrary(localLibrary, idSeed);
      await importArchive(dependencies, archive, 'merge');
      const mergedLibrary = await readLibrary(dependencies);

      await importArchive(dependencies, archive, 'merge');

      expect(await readLibrary(dependencies)).toEqual(mergedLibrary);
    }),
    PARAMETERS,
  ));
