import type { Item, PathSegment } from '@/domain/item';
import type { SqlReader } from '@/ports/sql-database';

import { selectChildren } from './select-children';
import { requireFolder, resolveFolderId, selectPath } from './select-items';

/** `childCount` is present for a folder. */
export type ListedItem = Item & { childCount?: number };

export type FolderContents = {
  folder: Item;
  path: PathSegment[];
  folderCount: number;
  shortcutCount: number;
  /** The first children, up to the requested limit. */
  items: ListedItem[];
};

async function addChildCounts(reader: SqlReader, items: Item[]): Promise<ListedItem[]> {
  const folderIds = items.filter((item) => item.type === 'folder').map((folder) => folder.id);
  const rows = await reader.selectRows<{ childCount: number }>(
    `SELECT (SELECT count(*) FROM items WHERE parentId = folder.value) AS childCount
     FROM json_each($folderIds) AS folder ORDER BY folder.key`,
    { folderIds: JSON.stringify(folderIds) },
  );
  // Folders come first, so a row's index is its item's index.
  return items.map((item, index) => (index < rows.length ? { ...item, ...rows[index] } : item));
}

/** What the Folder Browser shows. A missing folder falls back to the root. */
export async function selectFolderContents(
  reader: SqlReader,
  folderId: string,
  limit: number,
): Promise<FolderContents> {
  const folder = await requireFolder(reader, await resolveFolderId(reader, folderId));
  const [counts] = await reader.selectRows<{ folderCount: number; shortcutCount: number }>(
    `SELECT (SELECT count(*) FROM items WHERE parentId = $folderId AND (type <> 'folder') = 0) AS folderCount,
            (SELECT count(*) FROM items WHERE parentId = $folderId AND (type <> 'folder') = 1) AS shortcutCount`,
    { folderId: folder.id },
  );
  return {
    folder,
    path: await selectPath(reader, folder.id),
    folderCount: counts?.folderCount ?? 0,
    shortcutCount: counts?.shortcutCount ?? 0,
    items: await addChildCounts(reader, await selectChildren(reader, folder, limit)),
  };
}
