import { screen } from '@testing-library/react-native';

import { createSyncedPlaylist, getLinks } from '@test/support/playlists';
import { pressControl, renderApp } from '@test/support/render-app';

async function syncAfterRevokingAccess() {
  const { dependencies } = await createSyncedPlaylist();
  await renderApp(dependencies, '/playlists');
  await screen.findByRole('switch', { name: 'Cooking, 2 videos · Last synced just now' });
  dependencies.playlistAuth.revokeAccess();
  await pressControl('Sync now');
  await screen.findByText("Couldn't sync. Nothing was changed.");
  return dependencies;
}

test('a sync after access is revoked marks the playlist revoked', async () => {
  const dependencies = await syncAfterRevokingAccess();

  expect(await getLinks(dependencies)).toMatchObject([{ status: 'revoked' }]);
});

test('a sync after access is revoked shows Reconnect', async () => {
  await syncAfterRevokingAccess();

  expect(await screen.findByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});
