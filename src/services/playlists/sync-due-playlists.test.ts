import { HOUR_MS } from '@/domain/durations';
import { getChildNames } from '@test/support/items';
import { createLinkedPlaylist, createSyncedPlaylist, PASTA, setUpstreamItems, SOUP } from '@test/support/playlists';

import { syncDuePlaylists } from './sync-due-playlists';
import { syncAllPlaylists } from './sync-playlists';

test.each([
  { elapsedHours: 23, expectedNames: ['Pasta'] },
  { elapsedHours: 25, expectedNames: ['Pasta', 'Soup'] },
])('holds $expectedNames $elapsedHours hours after the last sync', async ({ elapsedHours, expectedNames }) => {
  const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
  setUpstreamItems(dependencies, [PASTA, SOUP]);
  dependencies.clock.advanceTime(elapsedHours * HOUR_MS);

  await syncDuePlaylists(dependencies);

  expect(await getChildNames(dependencies, folderId)).toEqual(expectedNames);
});

test('sends no request without an account', async () => {
  const { dependencies } = await createLinkedPlaylist();
  await dependencies.playlistAuth.disconnect();

  await syncDuePlaylists(dependencies);

  expect(dependencies.playlistSource.getRequestCount()).toBe(0);
});

test('sends no request while offline', async () => {
  const { dependencies } = await createLinkedPlaylist();
  dependencies.networkStatus.setOnline(false);

  await syncDuePlaylists(dependencies);

  expect(dependencies.playlistSource.getRequestCount()).toBe(0);
});

test('does not retry a revoked link', async () => {
  const { dependencies } = await createLinkedPlaylist();
  dependencies.playlistAuth.revokeAccess();
  await syncAllPlaylists(dependencies);
  const previousRequestCount = dependencies.playlistSource.getRequestCount();

  await syncDuePlaylists(dependencies);

  expect(dependencies.playlistSource.getRequestCount()).toBe(previousRequestCount);
});
