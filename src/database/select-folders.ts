import { ROOT_FOLDER_ID, type Item } from '@/domain/item';
import { splitSearchWords } from '@/domain/search/normalize-search-text';
import type { SqlReader } from '@/ports/sql-database';

import { getChildOrder } from './select-children';
import { selectItems } from './select-items';

const MAX_MATCH_COUNT = 50;

export function selectSubfolders(reader: SqlReader, folder: Item): Promise<Item[]> {
  // The type test repeats the expression of the itemsByParent index, so that no shortcut is read.
  return selectItems(
    reader,
    `WHERE parentId = $folderId AND (type <> 'folder') = 0 ORDER BY ${getChildOrder(folder.folderStyle?.sortMode)}`,
    { folderId: folder.id },
  );
}

/** Folders whose name holds every word of `query`, shortest name first. */
export function selectFoldersByName(reader: SqlReader, query: string): Promise<Item[]> {
  return selectItems(
    reader,
    `WHERE type = 'folder' AND NOT EXISTS (SELECT 1 FROM json_each($words) AS word WHERE instr(searchName, word.value) = 0)
     ORDER BY length(searchName), searchName LIMIT ${MAX_MATCH_COUNT}`,
    { words: JSON.stringify(splitSearchWords(query)) },
  );
}

export function selectRecentFolders(reader: SqlReader, limit: number): Promise<Item[]> {
  return selectItems(
    reader,
    `INDEXED BY itemsByOpenedAt WHERE openedAt IS NOT NULL AND type = 'folder' AND id <> $rootId
     ORDER BY openedAt DESC LIMIT $limit`,
    { rootId: ROOT_FOLDER_ID, limit },
  );
}
