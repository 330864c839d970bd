import type { FileEntry } from './file-entry';
import { getFileExtension, isHiddenName } from './file-names';
import { createYieldPoint, splitIntoBatches } from '../long-task';
import { normalizeSearchText, splitSearchWords } from '../search/normalize-search-text';
import type { Settings } from '../settings';

const BATCH_SIZE = 500;
const SEPARATOR = '\u0001';

export type EntryOrder = { sortKey: Settings['fileManagerSortKey']; isDescending: boolean };

/** `searchName` is the name without case and accents. */
export type ListedEntry = FileEntry & { searchName: string };

/** Prefixes the digit count, so that numbers compare by value when they are compared as text. */
function encodeNumber(digits: string): string {
  const value = digits.replace(/^0+/, '');
  return String(value.length).padStart(2, '0') + value;
}

function getPrimaryKey(entry: FileEntry, sortKey: EntryOrder['sortKey']): string {
  switch (sortKey) {
    case 'name':
      return '';
    case 'modifiedAt':
      return encodeNumber(String(entry.modifiedAt ?? 0));
    case 'size':
      return encodeNumber(String(entry.sizeBytes ?? 0));
    case 'type':
      return entry.isDirectory ? '' : getFileExtension(entry.name);
  }
}

/**
 * Directories come first, and numbers in names compare by value. The order is encoded in one string for each entry,
 * because the engine sorts strings natively, whereas a comparator would block the thread for a large directory.
 * Each string ends with the index of its entry.
 */
export async function sortEntries(
  entries: readonly FileEntry[],
  { sortKey, isDescending }: EntryOrder,
): Promise<ListedEntry[]> {
  const yieldIfDue = createYieldPoint();
  const listedEntries: ListedEntry[] = [];
  const keys: string[] = [];
  for (const batch of splitIntoBatches(entries, BATCH_SIZE)) {
    for (const entry of batch) {
      const searchName = normalizeSearchText(entry.name);
      // A descending order reverses the sorted keys, so directories then need the higher group key.
      const groupKey = entry.isDirectory === isDescending ? '1' : '0';
      // A dot sorts below a space, so that "Report.pdf" precedes "Report (1).pdf".
      const nameKey = searchName.replace(/\d+/g, encodeNumber).replaceAll('.', '\u0002');
      keys.push([groupKey, getPrimaryKey(entry, sortKey), nameKey, listedEntries.length].join(SEPARATOR));
      // A spread that comes first is several times slower once the object gains a field.
      listedEntries.push({ searchName, ...entry });
    }
    await yieldIfDue();
  }
  keys.sort();
  await yieldIfDue();
  const getEntry = (key: string): ListedEntry =>
    listedEntries[Number(key.slice(key.lastIndexOf(SEPARATOR) + 1))] as ListedEntry;
  return (isDescending ? keys.reverse() : keys).map(getEntry);
}

/** Keeps the entries whose name contains every word of `query`. */
export function filterEntries(
  entries: readonly ListedEntry[],
  { query, includesHidden }: { query: string; includesHidden: boolean },
): ListedEntry[] {
  const words = splitSearchWords(query);
  return entries.filter(
    ({ name, searchName }) =>
      (includesHidden || !isHiddenName(name)) && words.every((word) => searchName.includes(word)),
  );
}
