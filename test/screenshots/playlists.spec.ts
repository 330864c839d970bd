import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { getButton, launchApp } from '../e2e/support/preview';
import { pressSimulatorButton, selectSimulatorOption, setSimulatorToggle } from '../e2e/support/simulator';

async function syncFirstPlaylist(page: Page) {
  await launchApp(page, '/playlists');
  await getButton(page, 'Connect YouTube').click();
  await page.getByRole('switch', { name: /Weeknight cooking/ }).click();
  await expect(page.getByText('8 added, 0 removed')).toBeVisible();
}

test('connecting', async ({ page }) => {
  await launchApp(page, '/playlists');
  await captureScreen(page, 'playlists-connect');

  await setSimulatorToggle(page, 'Cancel sign-in', true);
  await getButton(page, 'Connect YouTube').click();
  await captureScreen(page, 'playlists-sign-in-cancelled');

  await setSimulatorToggle(page, 'Cancel sign-in', false);
  await selectSimulatorOption(page, 'YouTube response', 'noChannel');
  await getButton(page, 'Connect YouTube').click();
  await captureScreen(page, 'playlists-no-channel');

  await selectSimulatorOption(page, 'YouTube response', 'ok');
  await pressSimulatorButton(page, 'Delete all playlists');
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'playlists-none');

  await setSimulatorToggle(page, 'Build has a client id', false);
  await getButton(page, 'Back').click();
  await getButton(page, 'Menu').click();
  await getButton(page, 'Import').click();
  await getButton(page, /^Video playlists/).click();
  await expect(page.getByText('Playlist sync is unavailable')).toBeVisible();
  await captureScreen(page, 'playlists-unavailable');
});

test('syncing', async ({ page }) => {
  await syncFirstPlaylist(page);
  await captureScreen(page, 'playlists-synced');

  await page.getByRole('switch', { name: /Weeknight cooking/ }).click();
  await captureScreen(page, 'playlists-stop-syncing');
  await getButton(page, 'Cancel').click();

  await setSimulatorToggle(page, 'Slow responses', true);
  await getButton(page, 'Sync now').click();
  await captureScreen(page, 'playlists-progress');
  await getButton(page, 'Cancel').click();
  await setSimulatorToggle(page, 'Slow responses', false);

  await selectSimulatorOption(page, 'YouTube response', 'quotaExceeded');
  await getButton(page, 'Sync now').click();
  await captureScreen(page, 'playlists-try-later');

  await setSimulatorToggle(page, 'Online', false);
  await captureScreen(page, 'playlists-offline');

  await getButton(page, 'Disconnect').click();
  await captureScreen(page, 'playlists-disconnect');
});

test('a folder that needs attention', async ({ page }) => {
  await syncFirstPlaylist(page);
  await pressSimulatorButton(page, 'Revoke access');
  await getButton(page, 'Sync now').click();
  await captureScreen(page, 'playlists-revoked');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'playlists-folder-notice');

  await getButton(page, /^Weeknight cooking/).click();
  await captureScreen(page, 'playlists-folder-revoked');

  await pressSimulatorButton(page, 'Delete the playlist');
  await getButton(page, 'Reconnect').click();
  await captureScreen(page, 'playlists-folder-deleted');

  await launchApp(page, '/playlists');
  await captureScreen(page, 'playlists-deleted');
});
