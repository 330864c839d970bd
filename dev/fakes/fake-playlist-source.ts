import { createStore, type StoreApi } from 'zustand/vanilla';

import { runWithAccessToken, UNAUTHORIZED } from '@/adapters/youtube/run-with-access-token';
import { PlaylistRequestError } from '@/domain/playlists/playlist-errors';
import type { PlaylistFailureReason } from '@/domain/playlists/playlist-link';
import type { PlaylistSource } from '@/ports/playlist-source';

import { drawThumbnail } from './draw-thumbnail';
import type { FakePlatform } from './fake-platform';
import type { FakePlaylistAuth } from './fake-playlist-auth';
import { SAMPLE_PLAYLISTS, type FakePlaylist } from '../sample/sample-playlists';

const PAGE_SIZE = 50;

/** `pageNumber` counts from 1 and limits the failure to that page of a playlist. Without it, every request fails. */
type FakeFailure = { reason: PlaylistFailureReason; pageNumber?: number };

type FakeSourceState = { playlists: FakePlaylist[]; failure: FakeFailure | null; latencyMs: number };

export type FakePlaylistSource = PlaylistSource & {
  store: StoreApi<FakeSourceState>;
  setPlaylists(playlists: FakePlaylist[]): void;
  setFailure(failure: FakeFailure | null): void;
  getRequestCount(): number;
};

export function createFakePlaylistSource({
  networkStatus,
  playlistAuth,
}: FakePlatform & { playlistAuth: FakePlaylistAuth }): FakePlaylistSource {
  const store = createStore<FakeSourceState>(() => ({ playlists: SAMPLE_PLAYLISTS, failure: null, latencyMs: 0 }));
  let requestCount = 0;

  async function simulateRequest(pageNumber?: number): Promise<void> {
    requestCount++;
    const { failure, latencyMs } = store.getState();
    if (latencyMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, latencyMs));
    }
    if (!(await networkStatus.isOnline())) {
      throw new PlaylistRequestError('offline', 'isOnline=false');
    }
    if (failure !== null && (failure.pageNumber === undefined || failure.pageNumber === pageNumber)) {
      throw new PlaylistRequestError(failure.reason, 'simulated failure');
    }
  }

  function loadPlaylists(pageNumber?: number): Promise<FakePlaylist[]> {
    return runWithAccessToken<FakePlaylist[]>(playlistAuth, async (accessToken) => {
      await simulateRequest(pageNumber);
      return playlistAuth.isTokenValid(accessToken) ? store.getState().playlists : UNAUTHORIZED;
    });
  }

  return {
    store,
    listPlaylists: async () =>
      (await loadPlaylists()).map(({ id, title, items }) => ({ id, title, videoCount: items.length })),
    async listItems(playlistId, pageToken = '1') {
      const pageNumber = Number(pageToken);
      const items = (await loadPlaylists(pageNumber)).find((playlist) => playlist.id === playlistId)?.items;
      if (items === undefined) {
        throw new PlaylistRequestError('playlistUnavailable', `playlistId=${playlistId} does not exist`);
      }
      const endIndex = pageNumber * PAGE_SIZE;
      return {
        items: items.slice(endIndex - PAGE_SIZE, endIndex),
        nextPageToken: endIndex < items.length ? String(pageNumber + 1) : null,
        totalCount: items.length,
      };
    },
    async downloadThumbnail(thumbnailUrl) {
      await simulateRequest();
      return { bytes: drawThumbnail(thumbnailUrl), extension: 'bmp' };
    },
    setPlaylists: (playlists) => store.setState({ playlists }),
    setFailure: (failure) => store.setState({ failure }),
    getRequestCount: () => requestCount,
  };
}
