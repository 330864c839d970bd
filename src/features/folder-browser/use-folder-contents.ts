import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { selectChildIds } from '@/database/select-children';
import { selectFolderContents, type FolderContents } from '@/database/select-folder-contents';
import { selectItem } from '@/database/select-items';
import type { SqlReader } from '@/ports/sql-database';
import { recordFolderVisit } from '@/services/record-folder-visit';
import { useBrowserStore } from '@/state/browser-store';
import { useDependencies } from '@/state/dependencies-context';
import { useDatabaseQuery } from '@/state/use-database-query';
import { useErrorReporter } from '@/state/use-service-mutation';

/** The page in view and its two neighbors are loaded, whatever the folder's size. A page is more than a screenful. */
const PAGE_SIZE = 120;

async function selectChildIndex(reader: SqlReader, folderId: string, itemId: string | null): Promise<number> {
  const folder = await selectItem(reader, folderId);
  return folder === null || itemId === null ? -1 : (await selectChildIds(reader, folder)).indexOf(itemId);
}

/** The contents of the current folder. The previous folder stays on screen until they have loaded. */
export function useFolderContents(): {
  query: UseQueryResult<FolderContents>;
  loadAround: (folderId: string, itemIndex: number) => void;
} {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const browserStore = useBrowserStore();
  const folderId = useStore(browserStore, (state) => state.folderId);
  const highlightedItemId = useStore(browserStore, (state) => state.highlightedItemId);
  const [pageIndexesByFolderId, setPageIndexesByFolderId] = useState<Record<string, number>>({});

  const { data: highlightedIndex = -1, isPending: isIndexPending } = useDatabaseQuery(
    ['childIndex', folderId, highlightedItemId],
    (reader) => selectChildIndex(reader, folderId, highlightedItemId),
    { enabled: highlightedItemId !== null },
  );
  const pageIndex =
    highlightedIndex === -1 ? (pageIndexesByFolderId[folderId] ?? 0) : Math.floor(highlightedIndex / PAGE_SIZE);
  const offset = Math.max(0, pageIndex - 1) * PAGE_SIZE;

  const query = useDatabaseQuery(
    ['folderContents', folderId, offset],
    (reader) => selectFolderContents(reader, folderId, { offset, limit: 3 * PAGE_SIZE }),
    {
      placeholderData: keepPreviousData,
      // The highlighted item's index determines `offset`.
      enabled: highlightedItemId === null || !isIndexPending,
    },
  );

  const shownFolderId = query.data?.folder.id;
  useEffect(() => {
    if (shownFolderId !== undefined) {
      recordFolderVisit(dependencies, shownFolderId).catch(reportError);
    }
  }, [dependencies, reportError, shownFolderId]);

  // The query falls back to the root when the folder has been deleted.
  const fallbackFolderId =
    query.isFetching || query.isPlaceholderData || shownFolderId === folderId ? undefined : shownFolderId;
  useEffect(() => {
    if (fallbackFolderId !== undefined) {
      browserStore.setState({ folderId: fallbackFolderId });
    }
  }, [browserStore, fallbackFolderId]);

  const loadAround = useCallback((id: string, itemIndex: number) => {
    const index = Math.floor(itemIndex / PAGE_SIZE);
    setPageIndexesByFolderId((indexes) => ((indexes[id] ?? 0) === index ? indexes : { ...indexes, [id]: index }));
  }, []);

  return { query, loadAround };
}
