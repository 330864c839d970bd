import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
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

/** A folder opens with this many items, whatever its size. Scrolling doubles the number. */
const INITIAL_LIMIT = 240;

async function selectChildIndex(reader: SqlReader, folderId: string, itemId: string | null): Promise<number> {
  const folder = await selectItem(reader, folderId);
  return folder === null || itemId === null ? -1 : (await selectChildIds(reader, folder)).indexOf(itemId);
}

/** The contents of the current folder. The previous folder stays on screen until they have loaded. */
export function useFolderContents(): { query: UseQueryResult<FolderContents>; loadMore: () => void } {
  const dependencies = useDependencies();
  const reportError = useErrorReporter();
  const browserStore = useBrowserStore();
  const folderId = useStore(browserStore, (state) => state.folderId);
  const highlightedItemId = useStore(browserStore, (state) => state.highlightedItemId);
  const [limitsByFolderId, setLimitsByFolderId] = useState<Record<string, number>>({});
  const limit = limitsByFolderId[folderId] ?? INITIAL_LIMIT;
  const setLimit = (nextLimit: number): void => setLimitsByFolderId({ ...limitsByFolderId, [folderId]: nextLimit });

  const { data: highlightedIndex = -1, isPending: isIndexPending } = useDatabaseQuery(
    ['childIndex', folderId, highlightedItemId],
    (reader) => selectChildIndex(reader, folderId, highlightedItemId),
    { enabled: highlightedItemId !== null },
  );
  if (highlightedIndex >= limit) {
    setLimit(highlightedIndex + INITIAL_LIMIT);
  }

  const query = useDatabaseQuery(
    ['folderContents', folderId, limit],
    (reader) => selectFolderContents(reader, folderId, limit),
    {
      placeholderData: keepPreviousData,
      // The highlighted item's index determines `limit`.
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

  function loadMore(): void {
    if (query.data?.items.length === limit) {
      setLimit(limit * 2);
    }
  }

  return { query, loadMore };
}
