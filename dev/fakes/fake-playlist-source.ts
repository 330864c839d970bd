import type { PlaylistSource } from '@/ports/playlist-source';

import type { FakePlatform } from './fake-platform';

export type FakePlaylistSource = PlaylistSource;

export function createFakePlaylistSource(_platform: FakePlatform): FakePlaylistSource {
  return { listPlaylists: async () => [] };
}
