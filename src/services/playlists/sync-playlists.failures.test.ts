import { CancelledError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { getChildNames, getChildren } from '@test/support/items';
import {
  BREAD,
  createLinkedPlaylist,
  createSyncedPlaylist,
  getLinks,
  PASTA,
  setUpstreamItems,
  SOUP,
} from '@test/support/playlists';

import { applyPlaylist } from './apply-playlist';
import { linkPlaylist } from './link-playlist';
import { syncAllPlaylists } from './sync-playlists';
import { createPlaylistItems } from '../../../dev/sample/sample-playlists';
import { copyItems } from '../organize/copy-items';
import { trashItems } from '../organize/trash-items';
import { undoChanges } from '../undo-changes';

describe('failures', () => {
  test('changes no item when page 3 of 5 fails', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([{ ...PASTA, entryId: 'removed-upstream' }]);
    setUpstreamItems(dependencies, createPlaylistItems(250));
    dependencies.playlistSource.setFailure({ reason: 'timeout', pageNumber: 3 });

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta']);
  });

  test.each(['timeout', 'quotaExceeded', 'noChannel', 'playlistUnavailable'] as const)(
    'records %s on the link',
    async (reason) => {
      const { dependencies } = await createSyncedPlaylist();
      dependencies.playlistSource.setFailure({ reason });

      await syncAllPlaylists(dependencies);

      expect(await getLinks(dependencies)).toMatchObject([{ status: 'error', failureReason: reason }]);
    },
  );

  test('clears the failure after a successful sync', async () => {
    const { dependencies } = await createLinkedPlaylist();
    dependencies.playlistSource.setFailure({ reason: 'timeout' });
    await syncAllPlaylists(dependencies);
    dependencies.playlistSource.setFailure(null);

    await syncAllPlaylists(dependencies);

    expect(await getLinks(dependencies)).toMatchObject([{ status: 'ok', failureReason: null }]);
  });

  test('syncs with an expired token', async () => {
    const { dependencies } = await createLinkedPlaylist([PASTA]);
    dependencies.playlistAuth.expireAccessToken();

    expect(await syncAllPlaylists(dependencies)).toMatchObject({ addedCount: 1, failedPlaylistCount: 0 });
  });

  test('marks every link revoked when access is revoked', async () => {
    const { dependencies } = await createSyncedPlaylist();
    await linkPlaylist(dependencies, { playlist: { id: 'music', title: 'Music' }, destinationId: ROOT_FOLDER_ID });
    dependencies.playlistAuth.revokeAccess();

    await syncAllPlaylists(dependencies);

    expect(await getLinks(dependencies)).toMatchObject([{ status: 'revoked' }, { status: 'revoked' }]);
  });

  test('continues with the next playlist after a deleted one', async () => {
    const { dependencies } = await createSyncedPlaylist();
    await linkPlaylist(dependencies, { playlist: { id: 'music', title: 'Music' }, destinationId: ROOT_FOLDER_ID });
    dependencies.playlistSource.setPlaylists([{ id: 'music', title: 'Music', items: [BREAD] }]);

    expect(await syncAllPlaylists(dependencies)).toEqual({
      addedCount: 1,
      removedCount: 0,
      syncedPlaylistCount: 1,
      failedPlaylistCount: 1,
    });
  });

  test('rejects when it is cancelled between pages', async () => {
    const { dependencies } = await createLinkedPlaylist(createPlaylistItems(120));
    const controller = new AbortController();

    const sync = syncAllPlaylists(dependencies, { signal: controller.signal, onProgress: () => controller.abort() });

    await expect(sync).rejects.toBeInstanceOf(CancelledError);
  });
});

describe('concurrent changes', () => {
  test('adds each video once when two syncs run at once', async () => {
    const { dependencies, folderId } = await createLinkedPlaylist([PASTA, SOUP]);

    await Promise.all([syncAllPlaylists(dependencies), syncAllPlaylists(dependencies)]);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta', 'Soup']);
  });

  test('ignores a snapshot that is older than the last sync', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA, SOUP]);
    const requestedAt = dependencies.clock.getTime() - 1_000;

    await applyPlaylist(dependencies, { folderId, title: 'Cooking', items: [PASTA], requestedAt });

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta', 'Soup']);
  });

  test('syncs after the clock was set back', async () => {
    const { dependencies } = await createSyncedPlaylist([PASTA]);
    setUpstreamItems(dependencies, [PASTA, SOUP]);
    dependencies.clock.advanceTime(-60_000);

    expect(await syncAllPlaylists(dependencies)).toMatchObject({ addedCount: 1 });
  });

  test('does not sync a folder in Trash', async () => {
    const { dependencies, folderId } = await createLinkedPlaylist();
    await trashItems(dependencies, { itemIds: [folderId] });

    await syncAllPlaylists(dependencies);

    expect(dependencies.playlistSource.getRequestCount()).toBe(0);
  });

  test('resumes when the folder is restored', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
    const { undoSteps } = await trashItems(dependencies, { itemIds: [folderId] });
    await undoChanges(dependencies, undoSteps);
    setUpstreamItems(dependencies, [PASTA, SOUP]);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta', 'Soup']);
  });

  test('does not modify a copy of the folder', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
    await copyItems(dependencies, { itemIds: [folderId], destinationId: ROOT_FOLDER_ID });
    setUpstreamItems(dependencies, [SOUP]);

    await syncAllPlaylists(dependencies);

    const [, copy] = await getChildren(dependencies);
    expect(await getChildren(dependencies, copy?.id)).toMatchObject([{ name: 'Pasta', source: 'manual' }]);
  });
});
