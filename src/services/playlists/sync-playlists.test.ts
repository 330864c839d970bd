import { requireItem } from '@/database/select-items';
import { updateItems } from '@/database/write-items';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { TestDependencies } from '@test/support/create-test-dependencies';
import { getChildNames, getChildren, insertBookmark } from '@test/support/items';
import {
  BREAD,
  createLinkedPlaylist,
  createSyncedPlaylist,
  getItemIdByName,
  getTrashedNames,
  PASTA,
  setUpstreamItems,
  SOUP,
} from '@test/support/playlists';

import { syncAllPlaylists } from './sync-playlists';
import { createPlaylistItems, markAsPrivate } from '../../../dev/sample/sample-playlists';
import { moveItems } from '../organize/move-items';
import { trashItems } from '../organize/trash-items';

async function renameItem(dependencies: TestDependencies, oldName: string, name: string) {
  const item = await requireItem(dependencies.database, await getItemIdByName(dependencies, oldName));
  await dependencies.database.runTransaction((transaction) => updateItems(transaction, [{ ...item, name }]));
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
