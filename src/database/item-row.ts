import type { Item } from '@/domain/item';
import { markWordStarts } from '@/domain/search/mark-word-starts';
import { normalizeSearchText } from '@/domain/search/normalize-search-text';
import { getTargetKey } from '@/domain/targets/url';
import type { SqlValue } from '@/ports/sql-database';

export type ItemRow = Omit<Item, 'isInstalled' | 'fileInfo' | 'folderStyle'> & {
  isInstalled: number | null;
  fileInfo: string | null;
  folderStyle: string | null;
};

type StoredItemRow = ItemRow & { targetKey: string; searchName: string; searchWords: string; searchDetails: string };

const ITEM_COLUMN_NAMES = [
  'id',
  'parentId',
  'type',
  'name',
  'originalTitle',
  'target',
  'profileId',
  'iconKind',
  'iconRef',
  'iconMotion',
  'embeddedIcon',
  'thumbnailRef',
  'nameColor',
  'sortIndex',
  'source',
  'sourceRef',
  'isInstalled',
  'fileInfo',
  'folderStyle',
  'createdAt',
  'updatedAt',
  'openedAt',
] as const satisfies (keyof ItemRow)[];

/** Every column that `items` and `trashedItems` share, the derived ones included. */
export const STORED_COLUMN_NAMES = [
  ...ITEM_COLUMN_NAMES,
  'targetKey',
  'searchName',
  'searchWords',
  'searchDetails',
] as const;

/** The select list for `parseItemRow`, qualified by `tableName`. */
export function listItemColumns(tableName = 'items'): string {
  return ITEM_COLUMN_NAMES.map((columnName) => `${tableName}.${columnName}`).join(', ');
}

/** Other selected columns pass through. */
export function parseItemRow<Row extends ItemRow>(row: Row): Omit<Row, keyof ItemRow> & Item {
  return {
    ...row,
    isInstalled: row.isInstalled === null ? null : row.isInstalled === 1,
    fileInfo: row.fileInfo === null ? null : (JSON.parse(row.fileInfo) as Item['fileInfo']),
    folderStyle: row.folderStyle === null ? null : (JSON.parse(row.folderStyle) as Item['folderStyle']),
  };
}

/** Scheme and `www.` are omitted, or "h" and "w" would match every link. */
function getSearchDetails(item: Item): string {
  const address = /^(?:https?:\/\/(?:www\.)?|geo:)(.*)/i.exec(item.target)?.[1];
  return normalizeSearchText([item.originalTitle, item.fileInfo?.displayName, address].filter(Boolean).join(' '));
}

/** The values of `item` in the order of `STORED_COLUMN_NAMES`. */
export function serializeItem(item: Item): SqlValue[] {
  const searchName = normalizeSearchText(item.name);
  const row: StoredItemRow = {
    ...item,
    isInstalled: item.isInstalled === null ? null : Number(item.isInstalled),
    fileInfo: item.fileInfo && JSON.stringify(item.fileInfo),
    folderStyle: item.folderStyle && JSON.stringify(item.folderStyle),
    targetKey: getTargetKey(item.target),
    searchName,
    searchWords: markWordStarts(searchName),
    searchDetails: getSearchDetails(item),
  };
  return STORED_COLUMN_NAMES.map((columnName) => row[columnName]);
}
