import { PlaylistRequestError } from '@/domain/playlists/playlist-errors';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { getChildren } from '@test/support/items';
import { createLinkedPlaylist, createSyncedPlaylist, PASTA } from '@test/support/playlists';

import { syncAllPlaylists } from './sync-playlists';
import { drawThumbnail } from '../../../dev/fakes/draw-thumbnail';
import { createPlaylistItems } from '../../../dev/sample/sample-playlists';

function failThumbnails(dependencies: TestDependencies, problem: 'timeout' | 'unexpectedResponse') {
  const downloadThumbnail = jest.fn(() => Promise.reject(new PlaylistRequestError(problem, 'test')));
  return { ...dependencies, playlistSource: { ...dependencies.playlistSource, downloadThumbnail } };
}

describe('thumbnails', () => {
  test('stores the thumbnail as an app file', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);

    const [video] = await getChildren(dependencies, folderId);
    const file = dependencies.fileSystem.readFile(dependencies.appFiles.getUri(video?.thumbnailRef ?? ''));
    expect(file.bytes).toEqual(drawThumbnail('https://thumbnails.example/video000001'));
  });

  test('adds the video when its thumbnail fails', async () => {
    const { dependencies, folderId } = await createLinkedPlaylist([PASTA]);

    await syncAllPlaylists(failThumbnails(dependencies, 'unexpectedResponse'));

    expect(await getChildren(dependencies, folderId)).toMatchObject([{ name: 'Pasta', thumbnailRef: null }]);
  });

  test('retries a missing thumbnail on the next sync', async () => {
    const { dependencies, folderId } = await createLinkedPlaylist([PASTA]);
    await syncAllPlaylists(failThumbnails(dependencies, 'timeout'));

    await syncAllPlaylists(dependencies);

    expect(await getChildren(dependencies, folderId)).toMatchObject([
      { thumbnailRef: expect.stringMatching(/^appfile:/) },
    ]);
  });

  test('stops downloading after a batch times out', async () => {
    const { dependencies } = await createLinkedPlaylist(createPlaylistItems(100));
    const failingDependencies = failThumbnails(dependencies, 'timeout');

    await syncAllPlaylists(failingDependencies);

    expect(failingDependencies.playlistSource.downloadThumbnail).toHaveBeenCalledTimes(20);
  });
});
