import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { selectEarlierImport, selectNewLinks } from '@/database/bookmark-import';
import { countLinksByFolder } from '@/domain/bookmarks/folder-selection';
import type { BookmarkFile } from '@/services/bookmarks/read-bookmark-file';
import { useDatabaseQuery } from '@/state/use-database-query';

export type BookmarkImportPreview = {
  /** The links that are not duplicates, by folder index. */
  newLinkCounts: number[];
  earlierImportName: string | null;
};

/** Compares `file` with the destination. Disable it during the import, whose commit would repeat the comparison. */
export function useImportPreview(
  file: BookmarkFile,
  { destinationId, isEnabled }: { destinationId: string; isEnabled: boolean },
): UseQueryResult<BookmarkImportPreview> {
  return useDatabaseQuery(
    ['bookmarkImportPreview', file.id, destinationId],
    async (reader): Promise<BookmarkImportPreview> => {
      const newLinks = await selectNewLinks(reader, { links: file.links, folderId: destinationId });
      const earlierImport = await selectEarlierImport(reader, destinationId);
      return {
        newLinkCounts: countLinksByFolder(file.folders, newLinks),
        earlierImportName: earlierImport?.name ?? null,
      };
    },
    { enabled: isEnabled, placeholderData: keepPreviousData, gcTime: 0 },
  );
}
