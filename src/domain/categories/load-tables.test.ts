import { CATEGORIES } from './category';
import { type CategoryTable, listTableEntries } from './category-table';
import {
  loadBrandLabelTable,
  loadDecisiveKeywordTable,
  loadDomainSuffixTable,
  loadDomainTable,
  loadFileExtensionTable,
  loadHostKeywordTable,
  loadMediumKeywordTable,
  loadPackagePrefixTable,
  loadPackageTable,
  loadSectionLabelTable,
  loadStrongKeywordTable,
  loadWeakKeywordTable,
} from './load-tables';

const LOOKUP_TABLES: [string, CategoryTable][] = [
  ['packages', loadPackageTable()],
  ['package prefixes', loadPackagePrefixTable()],
  ['domains', loadDomainTable()],
  ['brand labels', loadBrandLabelTable()],
  ['section labels', loadSectionLabelTable()],
  ['domain suffixes', loadDomainSuffixTable()],
  ['host keywords', loadHostKeywordTable()],
  ['file extensions', loadFileExtensionTable()],
];

const KEYWORD_TABLES: [string, CategoryTable][] = [
  ['decisive keywords', loadDecisiveKeywordTable()],
  ['strong keywords', loadStrongKeywordTable()],
  ['medium keywords', loadMediumKeywordTable()],
  ['weak keywords', loadWeakKeywordTable()],
];

function listEntries(table: CategoryTable): string[] {
  return listTableEntries(table).map(([entry]) => entry);
}

test('lists at least 1,500 packages', () => {
  expect(listEntries(loadPackageTable()).length).toBeGreaterThanOrEqual(1500);
});

test('lists at least 1,500 domains', () => {
  expect(listEntries(loadDomainTable()).length).toBeGreaterThanOrEqual(1500);
});

test.each(LOOKUP_TABLES)('lists no entry twice in %s', (_name, table) => {
  const duplicates = listEntries(table)
    .sort()
    .filter((entry, index, entries) => entry === entries[index - 1]);

  expect(duplicates).toEqual([]);
});

test.each(LOOKUP_TABLES)('has only lower-case identifiers in %s', (_name, table) => {
  expect(listEntries(table).filter((entry) => !/^[a-z\d._-]+$/.test(entry))).toEqual([]);
});

test.each(KEYWORD_TABLES)('has only single words of at most 18 characters in %s', (_name, table) => {
  expect(listEntries(table).filter((entry) => !/^[\p{L}\p{M}\d]{1,18}$/u.test(entry))).toEqual([]);
});

test.each([...LOOKUP_TABLES, ...KEYWORD_TABLES])('has only known categories in %s', (_name, table) => {
  expect(CATEGORIES).toEqual(expect.arrayContaining(Object.keys(table)));
});
