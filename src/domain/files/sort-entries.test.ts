import type { FileEntry } from './file-entry';
import { filterEntries, sortEntries } from './sort-entries';

function createEntry(name: string, fields: Partial<FileEntry> = {}): FileEntry {
  return {
    uri: `file:///sdcard/${name}`,
    name,
    isDirectory: false,
    sizeBytes: 0,
    modifiedAt: 0,
    mimeType: null,
    ...fields,
  };
}

const ENTRIES = [
  createEntry('scan 10.pdf', { sizeBytes: 900, modifiedAt: 3 }),
  createEntry('Zoo', { isDirectory: true }),
  createEntry('Scan 2.txt', { sizeBytes: 1_000, modifiedAt: 1 }),
  createEntry('Été.jpg', { sizeBytes: 5, modifiedAt: 20 }),
];

test.each([
  ['name', false, ['Zoo', 'Été.jpg', 'Scan 2.txt', 'scan 10.pdf']],
  ['name', true, ['Zoo', 'scan 10.pdf', 'Scan 2.txt', 'Été.jpg']],
  ['modifiedAt', true, ['Zoo', 'Été.jpg', 'scan 10.pdf', 'Scan 2.txt']],
  ['size', false, ['Zoo', 'Été.jpg', 'scan 10.pdf', 'Scan 2.txt']],
  ['type', false, ['Zoo', 'Été.jpg', 'scan 10.pdf', 'Scan 2.txt']],
] as const)('sorts by %s with isDescending=%s, directories first', async (sortKey, isDescending, expectedNames) => {
  const entries = await sortEntries(ENTRIES, { sortKey, isDescending });

  expect(entries.map((entry) => entry.name)).toEqual(expectedNames);
});

test('sorts a file before its numbered copy', async () => {
  const entries = await sortEntries([createEntry('a (1).pdf'), createEntry('a.pdf')], {
    sortKey: 'name',
    isDescending: false,
  });

  expect(entries.map((entry) => entry.name)).toEqual(['a.pdf', 'a (1).pdf']);
});

test('keeps entries whose names differ only in accents or leading zeros', async () => {
  const entries = [createEntry('é 1'), createEntry('e 01')];

  expect(await sortEntries(entries, { sortKey: 'name', isDescending: false })).toHaveLength(2);
});

test.each([
  ['ete', false, ['Été.jpg']],
  ['PDF scan', false, ['scan 10.pdf']],
  ['nomedia', false, []],
  ['nomedia', true, ['.nomedia']],
])('filters by %s with includesHidden=%s', async (query, includesHidden, expectedNames) => {
  const entries = await sortEntries([...ENTRIES, createEntry('.nomedia')], { sortKey: 'name', isDescending: false });

  expect(filterEntries(entries, { query, includesHidden }).map((entry) => entry.name)).toEqual(expectedNames);
});
