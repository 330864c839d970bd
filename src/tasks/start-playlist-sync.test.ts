import { DAY_MS } from '@/domain/durations';
import { getChildNames } from '@test/support/items';
import { createSyncedPlaylist, PASTA, setUpstreamItems, SOUP } from '@test/support/playlists';

import { startPlaylistSync } from './start-playlist-sync';

afterEach(() => jest.useRealTimers());

test('syncs a stale playlist on return to the app', async () => {
  const { dependencies, folderId } = await createSyncedPlaylist([PASTA]);
  jest.useFakeTimers();
  const stopTask = startPlaylistSync(dependencies);
  await jest.runAllTimersAsync();
  setUpstreamItems(dependencies, [PASTA, SOUP]);
  dependencies.clock.advanceTime(2 * DAY_MS);

  dependencies.appLifecycle.enterForeground();
  await jest.runAllTimersAsync();

  stopTask();
  expect(await getChildNames(dependencies, folderId)).toEqual(['Pasta', 'Soup']);
});
