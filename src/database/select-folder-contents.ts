import type { Item, PathSegment } from '@/domain/item';
import type { ItemWindow } from '@/domain/item-window';
import type { SqlReader } from '@/ports/sql-database';

import { selectChildren } from './select-children';
import { requireFolder, resolveFolderId, selectPath } from './select-items';

/** `childCount` is present for a folder. */
export type ListedItem = Item & { childCount?: number };

export type FolderContents = ItemWindow<ListedItem> & {
  folder: Item;
  path: PathSegment[];
  folderCount: number;
  shortcutCount: number;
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
  { offset, limit }: { offset: number; limit: number },
): Promise<FolderContents> {
  const folder = await requireFolder(reader, await resolveFolderId(reader, folderId));
  const [counts] = await reader.selectRows<{ folderCount: number; shortcutCount: number }>(
    `SELECT (SELECT count(*) FROM items WHERE parentId = $folderId AND (type <> 'folder') = 0) AS folderCount,
            (SELECT count(*) FROM items WHERE parentId = $folderId AND (type <> 'folder') = 1) AS shortcutCount`,
    { folderId: folder.id },
  );
  const { folderCount, shortcutCount } = counts ?? { folderCount: 0, shortcutCount: 0 };
  // The folder may have shrunk since `offset` was chosen.
  const firstIndex = Math.max(0, Math.min(offset, folderCount + shortcutCount - limit));
  return {
    folder,
    path: await selectPath(reader, folder.id),
    folderCount,
    shortcutCount,
    firstIndex,
    items: await addChildCounts(reader, await selectChildren(reader, folder, limit, firstIndex)),
  };
}
