import { useEffect } from 'react';

import {
  hasSelection,
  setSelection,
  useHasSelection,
  useSelectionStore,
  type SelectionStore,
} from '@/components/selection/selection-store';
import type { FileEntry } from '@/domain/files/file-entry';

type EntrySelection = {
  selectionStore: SelectionStore;
  isSelecting: boolean;
  selectAllEntries: () => void;
  getSelectedEntries: () => FileEntry[];
};

function selectEntries(store: SelectionStore, entries: readonly FileEntry[]): void {
  const uris = entries.map((entry) => entry.uri);
  setSelection(store, uris);
}

function filterSelectedEntries(store: SelectionStore, entries: readonly FileEntry[]): FileEntry[] {
  const { selectedIds } = store.getState();
  return entries.filter((entry) => selectedIds.has(entry.uri));
}

/** A selection by URI that is always a subset of `entries`. */
export function useEntrySelection(entries: readonly FileEntry[]): EntrySelection {
  const selectionStore = useSelectionStore();
  const isSelecting = useHasSelection(selectionStore);

  // Another app can delete a selected entry.
  useEffect(() => {
    if (hasSelection(selectionStore)) {
      selectEntries(selectionStore, filterSelectedEntries(selectionStore, entries));
    }
  }, [selectionStore, entries]);

  return {
    selectionStore,
    isSelecting,
    selectAllEntries: () => selectEntries(selectionStore, entries),
    getSelectedEntries: () => filterSelectedEntries(selectionStore, entries),
  };
}
