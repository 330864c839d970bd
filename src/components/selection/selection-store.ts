import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** Cells subscribe to it one by one, so a change re-renders only the cells that it affects. */
export type SelectionStore = StoreApi<{ selectedIds: ReadonlySet<string> }>;

function createSelectionStore(): SelectionStore {
  return createStore<{ selectedIds: ReadonlySet<string> }>(() => ({ selectedIds: new Set() }));
}

/** A selection that lasts as long as the calling component. */
export function useSelectionStore(): SelectionStore {
  return useState(createSelectionStore)[0];
}

export function setSelection(store: SelectionStore, ids: Iterable<string>): void {
  store.setState({ selectedIds: new Set(ids) });
}

export function clearSelection(store: SelectionStore): void {
  setSelection(store, []);
}

export function toggleSelection(store: SelectionStore, id: string): void {
  const selectedIds = new Set(store.getState().selectedIds);
  if (!selectedIds.delete(id)) {
    selectedIds.add(id);
  }
  store.setState({ selectedIds });
}

/** The selection in the order of `shownItems`. One that reaches beyond them keeps the order in which it was made. */
export function getSelectedIds(store: SelectionStore, shownItems: readonly { id: string }[]): string[] {
  const { selectedIds } = store.getState();
  const shownIds = shownItems.map((item) => item.id).filter((id) => selectedIds.has(id));
  return shownIds.length === selectedIds.size ? shownIds : [...selectedIds];
}

/** For event handlers. It does not subscribe. */
export function hasSelection(store: SelectionStore): boolean {
  return store.getState().selectedIds.size > 0;
}

export function useHasSelection(store: SelectionStore): boolean {
  return useStore(store, (state) => state.selectedIds.size > 0);
}

export function useIsSelected(store: SelectionStore, id: string): boolean {
  return useStore(store, (state) => state.selectedIds.has(id));
}
