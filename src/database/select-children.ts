import type { SortMode } from '@/domain/folder-style';
import type { Item } from '@/domain/item';
import type { SqlReader } from '@/ports/sql-database';

import { selectItems } from './select-items';
import { selectJsonArray } from './select-json-array';

const SORT_KEYS: Record<SortMode, string> = {
  manual: 'sortIndex',
  name: 'searchName, sortIndex',
  newest: 'createdAt DESC, sortIndex DESC',
  recentlyOpened: 'openedAt DESC, sortIndex',
};

/** The `ORDER BY` terms of a folder's children. Folders always come first. */
export function getChildOrder(sortMode: SortMode = 'manual'): string {
  return `type <> 'folder', ${SORT_KEYS[sortMode]}`;
}

/** The children of `folder` in its sort mode: all of them, or `limit` of them from `offset`. */
export function selectChildren(
  reader: SqlReader,
  folder: Pick<Item, 'id' | 'folderStyle'>,
  limit = -1,
  offset = 0,
): Promise<Item[]> {
  return selectItems(
    reader,
    `WHERE parentId = $folderId ORDER BY ${getChildOrder(folder.folderStyle?.sortMode)} LIMIT $limit OFFSET $offset`,
    { folderId: folder.id, limit, offset },
  );
}

export function selectChildIds(reader: SqlReader, folder: Pick<Item, 'id' | 'folderStyle'>): Promise<string[]> {
  return selectJsonArray(
    reader,
    `SELECT json_group_array(id) AS json
     FROM (SELECT id FROM items WHERE parentId = $folderId ORDER BY ${getChildOrder(folder.folderStyle?.sortMode)})`,
    { folderId: folder.id },
  );
}
