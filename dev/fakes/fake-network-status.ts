import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkStatus } from '@/ports/network-status';

export type FakeNetworkStatus = NetworkStatus & {
  store: StoreApi<{ isOnline: boolean }>;
  setOnline(isOnline: boolean): void;
};

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    isOnline: async () => store.getState().isOnline,
    subscribeToChanges: (listener) => store.subscribe((state) => listener(state.isOnline)),
    setOnline: (isOnline) => store.setState({ isOnline }),
  };
}
