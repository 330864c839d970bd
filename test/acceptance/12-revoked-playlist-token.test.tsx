import { screen } from '@testing-library/react-native';

import { createSyncedPlaylist, getLinks } from '@test/support/playlists';
import { pressControl, renderApp } from '@test/support/render-app';

test('marks the playlist revoked and shows Reconnect after access is revoked', async () => {
  const { dependencies } = await createSyncedPlaylist();
  await renderApp(dependencies, '/playlists');
  await screen.findByRole('switch', { name: 'Cooking, 2 videos · Last synced just now' });

  dependencies.playlistAuth.revokeAccess();
  await pressControl('Sync now');

  await screen.findByText("Couldn't sync. Nothing was changed.");
  expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  expect(await getLinks(dependencies)).toMatchObject([{ status: 'revoked' }]);
});
