import { DEFAULT_FOLDER_REF_PREFIX } from '@/domain/default-folders/default-folder';
import type { Item } from '@/domain/item';
import type { SqlReader } from '@/ports/sql-database';

import { selectItems } from './select-items';
import { selectJsonArray } from './select-json-array';

/** The subfolders of `folderId` and the default app folders inside those, without synced playlists. */
export function selectSortDestinations(reader: SqlReader, folderId: string): Promise<Item[]> {
  return selectItems(
    reader,
    `INDEXED BY itemsByParent
     WHERE parentId IN (SELECT $folderId UNION ALL SELECT id FROM items WHERE parentId = $folderId AND (type <> 'folder') = 0)
       AND (type <> 'folder') = 0
       AND (parentId = $folderId OR sourceRef GLOB $defaultFolderPattern)
       AND id NOT IN (SELECT folderId FROM playlistLinks)
     ORDER BY parentId <> $folderId, sortIndex`,
    { folderId, defaultFolderPattern: `${DEFAULT_FOLDER_REF_PREFIX}*` },
  );
}

/** The shortcuts directly inside `folderIds`, in manual order. Moving a synced video would end its sync, so none is listed. */
export function selectSortableIds(reader: SqlReader, folderIds: readonly string[]): Promise<string[]> {
  return selectJsonArray(
    reader,
    `SELECT json_group_array(id ORDER BY sortIndex) AS json FROM items
     WHERE parentId IN (SELECT value FROM json_each($folderIds)) AND (type <> 'folder') = 1 AND source <> 'playlist'`,
    { folderIds: JSON.stringify(folderIds) },
  );
}
