import type { PlaylistAuth } from '@/ports/playlist-auth';

import type { FakePlatform } from './fake-platform';

export type FakePlaylistAuth = PlaylistAuth;

export function createFakePlaylistAuth(_platform: FakePlatform): FakePlaylistAuth {
  return { isConnected: async () => false };
}
