import { router } from 'expo-router';
import { useCallback } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { createRequiredContext } from './create-required-context';

export type Clipboard = { mode: 'copy' | 'cut'; itemIds: ReadonlySet<string> };

export type BrowserState = {
  /** The folder that the Folder Browser shows. */
  folderId: string;
  /** The child to scroll to and highlight. */
  highlightedItemId: string | null;
  clipboard: Clipboard | null;
};

export function createBrowserStore(folderId: string): StoreApi<BrowserState> {
  return createStore<BrowserState>(() => ({ folderId, highlightedItemId: null, clipboard: null }));
}

export const [BrowserStoreContext, useBrowserStore] = createRequiredContext<StoreApi<BrowserState>>('BrowserStore');

/** Returns a function that closes every screen above the Folder Browser and shows `folderId` in it. */
export function useShowFolder(): (folderId: string, highlightedItemId?: string) => void {
  const store = useBrowserStore();
  return useCallback(
    (folderId, highlightedItemId) => {
      store.setState({ folderId, highlightedItemId: highlightedItemId ?? null });
      if (router.canGoBack()) {
        router.dismissTo('/');
      }
    },
    [store],
  );
}
