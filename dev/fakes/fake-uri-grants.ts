import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTreeUri } from '@/domain/files/storage-location';
import type { UriGrant, UriGrants } from '@/ports/uri-grants';

import type { FakePlatform } from './fake-platform';

type FakeUriGrantsState = { grants: UriGrant[]; maxGrantCount: number };

export type FakeUriGrants = UriGrants & {
  store: StoreApi<FakeUriGrantsState>;
  /** Whether a content URI is readable through a temporary grant, a persisted grant or a persisted tree. */
  hasAccess(uri: string): boolean;
  addTemporaryGrant(uri: string): void;
  /** What a reboot does. */
  clearTemporaryGrants(): void;
  setMaxGrantCount(maxGrantCount: number): void;
};

export function createFakeUriGrants({ clock }: FakePlatform): FakeUriGrants {
  const store = createStore<FakeUriGrantsState>(() => ({ grants: [], maxGrantCount: 512 }));
  const temporaryUris = new Set<string>();
  const listOtherGrants = (uri: string): UriGrant[] => store.getState().grants.filter((grant) => grant.uri !== uri);
  return {
    store,
    getMaxGrantCount: () => store.getState().maxGrantCount,
    listGrants: async () => store.getState().grants,
    async persistGrant(uri) {
      const grants = [...listOtherGrants(uri), { uri, grantedAt: clock.getTime() }];
      store.setState({ grants: grants.slice(-store.getState().maxGrantCount) });
    },
    releaseGrant: async (uri) => store.setState({ grants: listOtherGrants(uri) }),
    hasAccess(uri) {
      const grantUri = getTreeUri(uri) ?? uri;
      return temporaryUris.has(uri) || store.getState().grants.some((grant) => grant.uri === grantUri);
    },
    addTemporaryGrant: (uri) => void temporaryUris.add(uri),
    clearTemporaryGrants: () => temporaryUris.clear(),
    setMaxGrantCount: (maxGrantCount) => store.setState({ maxGrantCount }),
  };
}
