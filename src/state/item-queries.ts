import type { UseQueryResult } from '@tanstack/react-query';

import { requireFolder, resolveFolderId, selectItem, selectPath } from '@/database/select-items';
import type { Item, PathSegment } from '@/domain/item';

import { useDatabaseQuery } from './use-database-query';

export function useItem(itemId: string): UseQueryResult<Item | null> {
  return useDatabaseQuery(['item', itemId], (reader) => selectItem(reader, itemId));
}

export type FolderLocation = { folder: Item; path: PathSegment[] };

/** The folder with its path from the root. A missing or deleted folder falls back to the root. */
export function useFolderLocation(folderId: string | null): UseQueryResult<FolderLocation> {
  return useDatabaseQuery(['folderLocation', folderId], async (reader) => {
    const folder = await requireFolder(reader, await resolveFolderId(reader, folderId));
    return { folder, path: await selectPath(reader, folder.id) };
  });
}
