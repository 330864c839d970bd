import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { ProRequiredError } from '@/domain/errors';
import { getErrorMessage } from '@/state/error-messages/get-error-message';
import {
  addEntries,
  editItem,
  editJson,
  editText,
  flipByte,
  padArchive,
  renameEntries,
  setHeaderField,
  type ArchiveTransform,
} from '@test/support/archive-transforms';
import {
  createProDependencies,
  exportFullLayout,
  importArchive,
  previewArchive,
  readLibrary,
} from '@test/support/backups';
import { createTestDependencies } from '@test/support/create-test-dependencies';
import { readTables } from '@test/support/inject-faults';

import { previewImport } from './preview-import';

const DAMAGED_MESSAGE = 'This backup is damaged: its content changed after it was saved. Try another copy.';
const INCOMPLETE_MESSAGE = 'This backup is incomplete. Download or copy it again.';
const UNSAFE_MESSAGE = "This zip isn't safe to open: a file in it points outside the archive.";
const FOREIGN_MESSAGE = "This zip isn't a backup from this app. Choose one that Export created.";

const describeInvalidValue = (path: string) =>
  `The layout.json in this backup has a value that isn't allowed, at ${path}.`;

const INVALID_ARCHIVES: [description: string, transform: ArchiveTransform, expectedMessage: string][] = [
  ['an empty file', () => new Uint8Array(), "This isn't a zip file. Choose the .zip that Export created."],
  ['a text file', () => strToU8('hello, world'), "This isn't a zip file. Choose the .zip that Export created."],
  ['a truncated zip', (archive) => archive.slice(0, 300), INCOMPLETE_MESSAGE],
  ['a zip that ends after its stored .docx', (archive) => archive.slice(0, -30), INCOMPLETE_MESSAGE],
  ['a flipped bit in layout.json', flipByte(() => 200), DAMAGED_MESSAGE],
  ['a flipped bit in an image', flipByte((bytes) => bytes.indexOf('thumbnailPK')), DAMAGED_MESSAGE],
  ['a wrong checksum of layout.json', setHeaderField('layout.json', 'crc32', 1), DAMAGED_MESSAGE],
  ['a wrong checksum of a file', setHeaderField('files/', 'crc32', 1), DAMAGED_MESSAGE],
  ['an entry that inflates beyond its size', setHeaderField('layout.json', 'sizeBytes', 10), DAMAGED_MESSAGE],
  ['a damaged central directory', flipByte((bytes) => bytes.lastIndexOf('PK\x01\x02')), DAMAGED_MESSAGE],
  ['a zip of photos', () => zipSync({ 'photo.jpg': strToU8('photo') }), FOREIGN_MESSAGE],
  ["another app's layout.json", editText(() => '{"version":7}'), FOREIGN_MESSAGE],
  [
    'two backups in one zip',
    (archive) => zipSync({ first: unzipSync(archive), second: unzipSync(archive) }),
    'This zip holds several backups. Zip just one of them.',
  ],
  [
    'a password',
    setHeaderField('layout.json', 'flags', 1),
    'This zip has a password. Zip the backup again without one.',
  ],
  [
    'bzip2 compression',
    setHeaderField('layout.json', 'method', 12),
    "This zip uses a compression method that the app can't read. Zip the backup again with standard settings.",
  ],
  ['a parent segment in an entry name', addEntries({ 'files/../../a.db': strToU8('a') }), UNSAFE_MESSAGE],
  ['a parent segment with backslashes', addEntries({ '..\\a.db': strToU8('a') }), UNSAFE_MESSAGE],
  ['an absolute entry name', addEntries({ '/data/a.db': strToU8('a') }), UNSAFE_MESSAGE],
  [
    'a newer version',
    editJson((json) => Object.assign(json, { version: 2, items: {} })),
    'Backup from a newer version',
  ],
  ['a version that is not a number', editJson((json) => (json.version = '1')), describeInvalidValue('version')],
  [
    'malformed JSON',
    editText((text) => text.slice(0, -10)),
    "The layout.json in this backup can't be read: it isn't valid JSON in UTF-8.",
  ],
  [
    'a layout.json that was saved as Latin-1',
    (archive) => zipSync({ 'layout.json': strToU8(strFromU8(unzipSync(archive)['layout.json']), true) }),
    "The layout.json in this backup can't be read: it isn't valid JSON in UTF-8.",
  ],
  [
    'a cycle',
    editJson(({ items }) => (items[1].parentId = items[1].id)),
    "The folders around “Café” contain each other, so this backup can't be used.",
  ],
  ['a missing parent', editItem('News', { parentId: 'gone' }), "“News” belongs to a folder that isn't in this backup."],
  ['a second root', editItem('News', { parentId: null }), "“News” belongs to a folder that isn't in this backup."],
  [
    'a shortcut as a parent',
    editJson(({ items }) => (items[3].parentId = items[2].id)),
    "“Chess” belongs to a folder that isn't in this backup.",
  ],
  ['a duplicate id', editJson(({ items }) => items.push(items[2])), '“Mail” is listed twice in this backup.'],
  ['no root', editJson(({ items }) => items.shift()), describeInvalidValue('items')],
  [
    'a javascript: target',
    editItem('News', { target: 'javascript:alert(1)' }),
    '“News” in this backup has a kind of address that the app never opens.',
  ],
  [
    'a target in private storage',
    editItem('Lease', { target: 'file:///data/user/0/app.homeorganizer/files/SQLite/library.db' }),
    '“Lease” in this backup has a kind of address that the app never opens.',
  ],
  [
    'a remote icon',
    editItem('Mail', { iconRef: 'https://example.com/a.png' }),
    describeInvalidValue('items.2.iconRef'),
  ],
  ['an image icon without a file', editItem('Mail', { iconRef: 'a.png' }), describeInvalidValue('items.2.iconRef')],
  [
    'a remote thumbnail',
    editItem('News', { thumbnailRef: 'https://example.com/a.png' }),
    describeInvalidValue('items.4.thumbnailRef'),
  ],
  [
    'a remote embedded icon',
    editJson((json) => (json.embeddedIcons = ['https://example.com/a.png'])),
    describeInvalidValue('embeddedIcons.0'),
  ],
  [
    'a background outside the app files',
    editItem('Café', { folderStyle: { backgroundImageRef: 'appfile:../library.db' } }),
    describeInvalidValue('items.1.folderStyle.backgroundImageRef'),
  ],
  [
    'a remote font',
    editJson((json) => (json.settings.font = 'https://example.com/a.ttf')),
    describeInvalidValue('settings.font'),
  ],
  ['a malformed color', editItem('News', { nameColor: 'red' }), describeInvalidValue('items.4.nameColor')],
  [
    'a layout.json one byte over its limit',
    setHeaderField('layout.json', 'sizeBytes', 200_000_001),
    'This layout is too large. A backup can hold up to 200 MB of names and addresses.',
  ],
  // It passes the limit, and then fails because the entry is shorter than declared.
  [
    'a layout.json declared exactly at its limit',
    setHeaderField('layout.json', 'sizeBytes', 200_000_000),
    DAMAGED_MESSAGE,
  ],
  [
    'an archive one byte over its limit',
    padArchive(4_000_000_001),
    'This backup is too large. The limit is 4 GB, images and stored files included.',
  ],
  [
    'one item more than a library holds',
    editJson((json) => (json.items = new Array(250_002).fill(0))),
    'Your library can hold up to 250,000 items. Nothing was added.',
  ],
  // It passes the limit, and then fails at its first item.
  [
    'exactly as many values as a library holds',
    editJson((json) => (json.items = new Array(250_001).fill(0))),
    describeInvalidValue('items.0'),
  ],
];

const EQUIVALENT_ARCHIVES: [description: string, transform: ArchiveTransform][] = [
  ['inside one directory, deflated', renameEntries((name) => `Mein Büro/${name}`)],
  ['with names that start with ./', renameEntries((name) => `./${name}`)],
  ['with backslashes', renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))],
  ['with upper-case names', renameEntries((name) => name.toUpperCase())],
  ['with macOS metadata', addEntries({ __MACOSX: { '._layout.json': strToU8('x') }, '.DS_Store': strToU8('x') })],
  ['with a byte order mark', editText((text) => `\uFEFF${text}`)],
  ['with CRLF line endings', editText((text) => text.replaceAll('\n', '\r\n'))],
  ['with children before their parents', editJson(({ items }) => items.reverse())],
  ['with characters that span read slices', editItem('News', { note: 'é🍵'.repeat(20_000) })],
  ['with an unknown field', editItem('News', { rating: 5 })],
  ['with trailing bytes', (archive) => new Uint8Array([...archive, 0, 0, 0])],
  ['exactly at the archive limit', padArchive(4_000_000_000)],
];

let original: Awaited<ReturnType<typeof exportFullLayout>>;

beforeAll(async () => {
  original = await exportFullLayout();
});

test.each(INVALID_ARCHIVES)('explains why it refuses %s', async (_description, transform, expectedMessage) => {
  const dependencies = await createProDependencies(2);

  const message = await importArchive(dependencies, transform(original.archive)).catch(getErrorMessage);

  expect(message).toBe(expectedMessage);
});

test.each(INVALID_ARCHIVES)('changes no row and keeps no file after %s', async (_description, transform) => {
  const dependencies = await createProDependencies(2);
  const tables = await readTables(dependencies);

  await Promise.allSettled([importArchive(dependencies, transform(original.archive))]);

  expect([await readTables(dependencies), await dependencies.appFiles.listFiles()]).toEqual([tables, []]);
});

test.each(EQUIVALENT_ARCHIVES)('imports a backup that was zipped again %s', async (_description, transform) => {
  const dependencies = await createProDependencies(2);

  await importArchive(dependencies, transform(original.archive));

  expect(await readLibrary(dependencies)).toEqual(original.library);
});

test('names the required and the free space when the files do not fit', async () => {
  const dependencies = await createProDependencies(2);
  dependencies.fileSystem.setFreeBytes(original.archive.length + 20);

  const message = await previewArchive(dependencies, original.archive).catch(getErrorMessage);

  expect(message).toBe('This backup needs 172 B of storage, and 20 B is free. Free up some space and try again.');
});

test('truncates an overlong name instead of refusing the backup', async () => {
  const dependencies = await createProDependencies(2);

  const preview = await previewArchive(dependencies, editItem('Café', { name: 'a'.repeat(81) })(original.archive));

  expect(preview.layout.items[1]).toMatchObject({ name: 'a'.repeat(80), originalTitle: 'a'.repeat(81) });
});

test('resolves to null when the picker is cancelled', async () => {
  expect(await previewImport(await createProDependencies())).toBeNull();
});

test('requires Pro', async () => {
  await expect(previewArchive(await createTestDependencies(), original.archive)).rejects.toBeInstanceOf(
    ProRequiredError,
  );
});
