import { getChildNames } from '@test/support/items';
import { createSyncedPlaylist, PASTA, setUpstreamItems, SOUP } from '@test/support/playlists';

import { startPlaylistSync } from './start-playlist-sync';

const TWO_DAYS_MS = 48 * 3_600_000;

afterEach(() => jest.useRealTimers());

test('syncs a stale playlist on return to the app', async () => {
  const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
  jest.useFakeTimers();
  const stopTask = startPlaylistSync(dependencies);
  await jest.runAllTimersAsync();
  setUpstreamItems(dependencies, [PASTA, SOUP]);
  dependencies.clock.advanceTime(TWO_DAYS_MS);

  dependencies.appLifecycle.enterForeground();
  await jest.runAllTimersAsync();

  stopTask();
  expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta', 'Soup']);
});
