import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { getButton, launchApp, operateSimulator } from '../e2e/support/preview';

function pressSimulatorButton(page: Page, name: string) {
  return operateSimulator(page, (panel) => panel.getByRole('button', { name }).click());
}

function toggleSimulatorOption(page: Page, label: string) {
  return operateSimulator(page, (panel) => panel.getByLabel(label, { exact: true }).click());
}

function setResponse(page: Page, response: string) {
  return operateSimulator(page, (panel) => panel.getByLabel('YouTube response').selectOption(response));
}

async function syncFirstPlaylist(page: Page) {
  await launchApp(page, '/playlists');
  await getButton(page, 'Connect YouTube').click();
  await page.getByRole('switch', { name: /Weeknight cooking/ }).click();
  await expect(page.getByText('8 added, 0 removed')).toBeVisible();
}

test('connecting', async ({ page }) => {
  await launchApp(page, '/playlists');
  await captureScreen(page, 'playlists-connect');

  await toggleSimulatorOption(page, 'Cancel sign-in');
  await getButton(page, 'Connect YouTube').click();
  await captureScreen(page, 'playlists-sign-in-cancelled');

  await toggleSimulatorOption(page, 'Cancel sign-in');
  await setResponse(page, 'noChannel');
  await getButton(page, 'Connect YouTube').click();
  await captureScreen(page, 'playlists-no-channel');

  await setResponse(page, 'ok');
  await pressSimulatorButton(page, 'Delete all playlists');
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'playlists-none');

  await toggleSimulatorOption(page, 'Build has a client id');
  await launchApp(page, '/playlists');
  await captureScreen(page, 'playlists-unavailable');
});

test('syncing', async ({ page }) => {
  await syncFirstPlaylist(page);
  await captureScreen(page, 'playlists-synced');

  await page.getByRole('switch', { name: /Weeknight cooking/ }).click();
  await captureScreen(page, 'playlists-stop-syncing');
  await getButton(page, 'Cancel').click();

  await toggleSimulatorOption(page, 'Slow responses');
  await getButton(page, 'Sync now').click();
  await captureScreen(page, 'playlists-progress');
  await getButton(page, 'Cancel').click();
  await toggleSimulatorOption(page, 'Slow responses');

  await setResponse(page, 'quotaExceeded');
  await getButton(page, 'Sync now').click();
  await captureScreen(page, 'playlists-try-later');

  await toggleSimulatorOption(page, 'Online');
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
