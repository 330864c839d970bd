import { getChildNames, getChildren, insertBookmark } from '@test/support/items';
import { createSyncedPlaylist, getLinks, getTrashedNames, PASTA } from '@test/support/playlists';

import { disconnectAccount, unlinkPlaylists } from './unlink-playlists';

test('turns kept videos into ordinary shortcuts', async () => {
  const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);

  await unlinkPlaylists(dependencies, { folderIds: [folderId], keepsVideos: true });

  expect(await getChildren(dependencies, folderId)).toMatchObject([{ source: 'manual', sourceRef: null }]);
});

test('moves the folder to Trash when it holds only synced videos', async () => {
  const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);

  await unlinkPlaylists(dependencies, { folderIds: [folderId], keepsVideos: false });

  expect(await getTrashedNames(dependencies)).toEqual(['Cooking', 'Pasta']);
});

test("keeps the user's own items when it removes the videos", async () => {
  const { dependencies, folderId } = await createSyncedPlaylist();
  await insertBookmark(dependencies, { name: 'Recipe', parentId: folderId });

  await unlinkPlaylists(dependencies, { folderIds: [folderId], keepsVideos: false });

  expect(await getChildNames(dependencies, folderId)).toEqual(['Recipe']);
});

test('removes every link on disconnect', async () => {
  const { dependencies } = await createSyncedPlaylist();

  await disconnectAccount(dependencies, { keepsVideos: true });

  expect(await getLinks(dependencies)).toEqual([]);
});

test('deletes the token on disconnect', async () => {
  const { dependencies } = await createSyncedPlaylist();

  await disconnectAccount(dependencies, { keepsVideos: true });

  expect(await dependencies.playlistAuth.isConnected()).toBe(false);
});
