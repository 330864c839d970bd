import { FolderNotFoundError, ItemNotFoundError } from '@/domain/errors';
import { ROOT_FOLDER_ID, type Item, type PathSegment } from '@/domain/item';
import { getTargetKey } from '@/domain/targets/url';
import type { SqlParameters, SqlReader } from '@/ports/sql-database';

import { ITEM_FIELDS, listItemColumns } from './item-row';
import { selectJsonObjects } from './select-json-array';

const ITEM_COLUMNS = listItemColumns();

/** `clauses` is the constant SQL after `FROM items`. Values go in `parameters`. */
export function selectItems(reader: SqlReader, clauses: string, parameters?: SqlParameters): Promise<Item[]> {
  return selectJsonObjects(
    reader,
    { fields: ITEM_FIELDS, sql: `SELECT ${ITEM_COLUMNS} FROM items ${clauses}` },
    parameters,
  );
}

export async function selectItem(reader: SqlReader, itemId: string): Promise<Item | null> {
  const [item] = await selectItems(reader, 'WHERE id = $itemId', { itemId });
  return item ?? null;
}

export async function requireItem(reader: SqlReader, itemId: string): Promise<Item> {
  const item = await selectItem(reader, itemId);
  if (item === null) {
    throw new ItemNotFoundError(itemId);
  }
  return item;
}

export async function requireFolder(reader: SqlReader, folderId: string): Promise<Item> {
  const folder = await selectItem(reader, folderId);
  if (folder?.type !== 'folder') {
    throw new FolderNotFoundError(folderId);
  }
  return folder;
}

/** `folderId` when that folder exists, otherwise the root's id. */
export async function resolveFolderId(reader: SqlReader, folderId: string | null): Promise<string> {
  const folder = folderId === null ? null : await selectItem(reader, folderId);
  return folder?.type === 'folder' ? folder.id : ROOT_FOLDER_ID;
}

/** In the order of `itemIds`. Ids that do not exist are omitted. */
export function selectItemsByIds(reader: SqlReader, itemIds: readonly string[]): Promise<Item[]> {
  return selectItems(
    reader,
    'JOIN json_each($itemIds) AS requested ON requested.value = items.id ORDER BY requested.key',
    {
      itemIds: JSON.stringify(itemIds),
    },
  );
}

export function selectItemsByTarget(reader: SqlReader, target: string): Promise<Item[]> {
  return selectItems(reader, 'WHERE targetKey = $targetKey', { targetKey: getTargetKey(target) });
}

/** From the root to `itemId`, both included. Empty when the item does not exist. */
export function selectPath(reader: SqlReader, itemId: string): Promise<PathSegment[]> {
  return reader.selectRows<PathSegment>(
    `WITH RECURSIVE path (id, name, parentId, height) AS (
       SELECT id, name, parentId, 0 FROM items WHERE id = $itemId
       UNION ALL
       SELECT items.id, items.name, items.parentId, height + 1 FROM path JOIN items ON items.id = path.parentId
     )
     SELECT id, name FROM path ORDER BY height DESC`,
    { itemId },
  );
}

/** The number of items in the library, without the root. */
export async function countItems(reader: SqlReader): Promise<number> {
  const [row] = await reader.selectRows<{ itemCount: number }>('SELECT count(*) - 1 AS itemCount FROM items');
  return row?.itemCount ?? 0;
}

/** The type test lets SQLite read two entries of the itemsByParent index instead of every child's. */
export async function selectNextSortIndex(reader: SqlReader, parentId: string): Promise<number> {
  const [row] = await reader.selectRows<{ sortIndex: number }>(
    `SELECT coalesce(max(sortIndex) + 1, 0) AS sortIndex FROM items
     WHERE parentId = $parentId AND (type <> 'folder') IN (0, 1)`,
    { parentId },
  );
  return row?.sortIndex ?? 0;
}
