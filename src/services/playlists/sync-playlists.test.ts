import { requireItem } from '@/database/select-items';
import { updateItems } from '@/database/write-items';
import { CancelledError } from '@/domain/errors';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { PlaylistRequestError } from '@/domain/playlists/playlist-errors';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { getChildNames, getChildren, insertBookmark } from '@test/support/items';
import {
  BREAD,
  createLinkedPlaylist,
  createSyncedPlaylist,
  getItemIdByName,
  getLinks,
  getTrashedNames,
  PASTA,
  setUpstreamItems,
  SOUP,
} from '@test/support/playlists';

import { applyPlaylist } from './apply-playlist';
import { linkPlaylist } from './link-playlist';
import { syncAllPlaylists } from './sync-playlists';
import { drawThumbnail } from '../../../dev/fakes/draw-thumbnail';
import { createPlaylistItems, markAsPrivate } from '../../../dev/sample/sample-playlists';
import { copyItems } from '../organize/copy-items';
import { moveItems } from '../organize/move-items';
import { trashItems } from '../organize/trash-items';
import { undoChanges } from '../undo-changes';

async function renameItem(dependencies: TestDependencies, oldName: string, name: string) {
  const item = await requireItem(dependencies.database, await getItemIdByName(dependencies, oldName));
  await dependencies.database.runTransaction((transaction) => updateItems(transaction, [{ ...item, name }]));
}

function failThumbnails(dependencies: TestDependencies, problem: 'timeout' | 'unexpectedResponse') {
  const downloadThumbnail = jest.fn(() => Promise.reject(new PlaylistRequestError(problem, 'test')));
  return { ...dependencies, playlistSource: { ...dependencies.playlistSource, downloadThumbnail } };
}

describe('additions', () => {
  test('creates a video shortcut for a new entry', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);

    expect(await getChildren(dependencies, folderId)).toMatchObject([
      { type: 'video', name: 'Pasta', target: 'video000001', source: 'playlist', sourceRef: 'entry-1' },
    ]);
  });

  test('appends a new video after the existing ones', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA, SOUP]);
    setUpstreamItems(dependencies, [BREAD, PASTA, SOUP]);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta', 'Soup', 'Bread']);
  });

  test('loads every page', async () => {
    const { dependencies } = await createLinkedPlaylist(createPlaylistItems(120));

    expect(await syncAllPlaylists(dependencies)).toMatchObject({ addedCount: 120 });
  });

  test('truncates a long title and keeps the original', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([{ ...PASTA, title: 'a'.repeat(100) }]);

    expect(await getChildren(dependencies, folderId)).toMatchObject([
      { name: 'a'.repeat(80), originalTitle: 'a'.repeat(100) },
    ]);
  });

  test('adds a video that is listed twice as two shortcuts', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA, { ...PASTA, entryId: 'second' }]);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta', 'Pasta']);
  });

  test('adds an entry that two pages return once', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA, PASTA]);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta']);
  });

  test('leaves every item as it was when nothing changed', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist();
    const itemsBeforeSync = await getChildren(dependencies, folderId);
    dependencies.clock.advanceTime(1_000);

    await syncAllPlaylists(dependencies);

    expect(await getChildren(dependencies, folderId)).toEqual(itemsBeforeSync);
  });
});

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

describe('removals', () => {
  test('reports added and removed counts', async () => {
    const { dependencies } = await createSyncedPlaylist([PASTA, SOUP]);
    setUpstreamItems(dependencies, [BREAD]);

    expect(await syncAllPlaylists(dependencies)).toMatchObject({ addedCount: 1, removedCount: 2 });
  });

  test('moves a video that was removed upstream to Trash', async () => {
    const { dependencies } = await createSyncedPlaylist([PASTA, SOUP]);
    setUpstreamItems(dependencies, [SOUP]);

    await syncAllPlaylists(dependencies);

    expect(await getTrashedNames(dependencies)).toEqual(['Pasta']);
  });

  test('removes only one shortcut when a video was listed twice', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA, { ...PASTA, entryId: 'second' }]);
    setUpstreamItems(dependencies, [PASTA]);

    await syncAllPlaylists(dependencies);

    expect(await getChildren(dependencies, folderId)).toMatchObject([{ sourceRef: 'entry-1' }]);
  });

  test("keeps the user's own items in the folder", async () => {
    const { dependencies, folderId } = await createSyncedPlaylist();
    await insertBookmark(dependencies, { name: 'Recipe', parentId: folderId });
    setUpstreamItems(dependencies, []);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Recipe']);
  });

  test('keeps a video that the user moved out when it is removed upstream', async () => {
    const { dependencies } = await createSyncedPlaylist([PASTA]);
    const itemIds = [await getItemIdByName(dependencies, 'Pasta')];
    await moveItems(dependencies, { itemIds, destinationId: ROOT_FOLDER_ID });
    setUpstreamItems(dependencies, []);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies)).toEqual(['Cooking', 'Pasta']);
  });

  test('does not bring back a video that the user moved out', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA, SOUP]);
    const itemIds = [await getItemIdByName(dependencies, 'Pasta')];
    await moveItems(dependencies, { itemIds, destinationId: ROOT_FOLDER_ID });

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Soup']);
  });

  test('does not bring back a deleted video, even under a new title', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA, SOUP]);
    await trashItems(dependencies, { itemIds: [await getItemIdByName(dependencies, 'Pasta')] });
    setUpstreamItems(dependencies, [{ ...PASTA, title: 'Fresh pasta' }, SOUP]);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Soup']);
  });
});

describe('renames', () => {
  test('follows an upstream rename', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
    setUpstreamItems(dependencies, [{ ...PASTA, title: 'Fresh pasta' }]);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Fresh pasta']);
  });

  test('follows a rename of a truncated title', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([{ ...PASTA, title: 'a'.repeat(100) }]);
    setUpstreamItems(dependencies, [PASTA]);

    await syncAllPlaylists(dependencies);

    expect(await getChildren(dependencies, folderId)).toMatchObject([{ name: 'Pasta', originalTitle: null }]);
  });

  test('keeps a name that the user edited', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
    await renameItem(dependencies, 'Pasta', 'Sunday dinner');
    setUpstreamItems(dependencies, [{ ...PASTA, title: 'Fresh pasta' }]);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Sunday dinner']);
  });

  test('renames the folder with its playlist', async () => {
    const { dependencies } = await createSyncedPlaylist([PASTA]);
    setUpstreamItems(dependencies, [PASTA], 'Dinners');

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies)).toEqual(['Dinners']);
  });

  test('keeps a folder name that the user edited', async () => {
    const { dependencies } = await createSyncedPlaylist([PASTA]);
    await renameItem(dependencies, 'Cooking', 'Kitchen');
    setUpstreamItems(dependencies, [PASTA], 'Dinners');

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies)).toEqual(['Kitchen']);
  });
});

describe('private and deleted videos', () => {
  test('adds no shortcut for one', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([markAsPrivate(PASTA), SOUP]);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Soup']);
  });

  test('keeps the name of a video that became private', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
    setUpstreamItems(dependencies, [markAsPrivate(PASTA)]);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta']);
  });

  test('adds a video once it is public', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([markAsPrivate(PASTA)]);
    setUpstreamItems(dependencies, [PASTA]);

    await syncAllPlaylists(dependencies);

    expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta']);
  });
});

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

  test('leaves a copy of the folder alone', async () => {
    const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
    await copyItems(dependencies, { itemIds: [folderId], destinationId: ROOT_FOLDER_ID });
    setUpstreamItems(dependencies, [SOUP]);

    await syncAllPlaylists(dependencies);

    const [, copy] = await getChildren(dependencies);
    expect(await getChildren(dependencies, copy?.id)).toMatchObject([{ name: 'Pasta', source: 'manual' }]);
  });
});
