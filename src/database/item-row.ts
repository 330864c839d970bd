import type { Item } from '@/domain/item';
import { markWordStarts } from '@/domain/search/mark-word-starts';
import { normalizeSearchText } from '@/domain/search/normalize-search-text';
import { getTargetKey } from '@/domain/targets/url';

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
] as const satisfies (keyof Item)[];

/** Every column that `items` and `trashedItems` share, the derived ones included. */
export const STORED_COLUMN_NAMES = [
  ...ITEM_COLUMN_NAMES,
  'targetKey',
  'searchName',
  'searchWords',
  'searchDetails',
] as const;

/** The fields whose JSON type SQLite lacks. */
const JSON_EXPRESSIONS: Partial<Record<keyof Item, string>> = {
  isInstalled: `json(CASE isInstalled WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`,
  fileInfo: 'json(fileInfo)',
  folderStyle: 'json(folderStyle)',
};

/** The `json_object` arguments for an `Item`, from the columns of `listItemColumns`. */
export const ITEM_FIELDS = ITEM_COLUMN_NAMES.map((name) => `'${name}', ${JSON_EXPRESSIONS[name] ?? name}`).join(', ');

export function listItemColumns(tableName = 'items'): string {
  return ITEM_COLUMN_NAMES.map((columnName) => `${tableName}.${columnName}`).join(', ');
}

/** Scheme and `www.` are omitted, or "h" and "w" would match every link. */
function getSearchDetails(item: Item): string {
  const address = /^(?:https?:\/\/(?:www\.)?|geo:)(.*)/i.exec(item.target)?.[1];
  return normalizeSearchText([item.originalTitle, item.fileInfo?.displayName, address].filter(Boolean).join(' '));
}

/** The values of `item` in the order of `STORED_COLUMN_NAMES`. `->>` turns an object into text and a boolean into 0 or 1. */
export function listStoredValues(item: Item): unknown[] {
  const values: unknown[] = ITEM_COLUMN_NAMES.map((columnName) => item[columnName]);
  const searchName = normalizeSearchText(item.name);
  values.push(getTargetKey(item.target), searchName, markWordStarts(searchName), getSearchDetails(item));
  return values;
}
