import { createStore, type StoreApi } from 'zustand/vanilla';

import { PlaylistRequestError, SignInCancelledError } from '@/domain/playlists/playlist-errors';
import type { PlaylistAuth } from '@/ports/playlist-auth';

import type { FakePlatform } from './fake-platform';

type FakeAuthState = {
  /** False simulates a build without an OAuth client id. */
  hasClientId: boolean;
  isSignInCancelled: boolean;
  grant: 'none' | 'active' | 'revoked';
  /** The number of access tokens issued. Only the latest is valid. */
  tokenCount: number;
  isTokenExpired: boolean;
};

export type FakePlaylistAuth = PlaylistAuth & {
  store: StoreApi<FakeAuthState>;
  isTokenValid(accessToken: string): boolean;
  expireAccessToken(): void;
  /** What the user does on the account's permissions page. The app keeps its stored token. */
  revokeAccess(): void;
};

export function createFakePlaylistAuth({ networkStatus }: FakePlatform): FakePlaylistAuth {
  const store = createStore<FakeAuthState>(() => ({
    hasClientId: true,
    isSignInCancelled: false,
    grant: 'none',
    tokenCount: 0,
    isTokenExpired: false,
  }));
  const getLatestToken = (): string => `token-${store.getState().tokenCount}`;

  async function issueToken(): Promise<void> {
    if (!(await networkStatus.isOnline())) {
      throw new PlaylistRequestError('offline', 'isOnline=false');
    }
    store.setState(({ tokenCount }) => ({ grant: 'active', tokenCount: tokenCount + 1, isTokenExpired: false }));
  }

  return {
    store,
    isAvailable: () => store.getState().hasClientId,
    isConnected: async () => store.getState().hasClientId && store.getState().grant !== 'none',
    async connect() {
      if (store.getState().isSignInCancelled) {
        throw new SignInCancelledError('dismiss');
      }
      await issueToken();
    },
    async disconnect() {
      store.setState({ grant: 'none' });
      return { isRevoked: await networkStatus.isOnline() };
    },
    getAccessToken: async () => getLatestToken(),
    async refreshAccessToken() {
      if (store.getState().grant !== 'active') {
        throw new PlaylistRequestError('revoked', `grant=${store.getState().grant}`);
      }
      await issueToken();
      return getLatestToken();
    },
    isTokenValid(accessToken) {
      const { grant, isTokenExpired } = store.getState();
      return grant === 'active' && !isTokenExpired && accessToken === getLatestToken();
    },
    expireAccessToken: () => store.setState({ isTokenExpired: true }),
    revokeAccess: () => store.setState(({ grant }) => ({ grant: grant === 'none' ? 'none' : 'revoked' })),
  };
}
