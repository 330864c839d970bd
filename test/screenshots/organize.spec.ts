import { expect, test, type Page } from '@playwright/test';

import { captureScreen, saveScreenshot } from './capture-screen';
import { pressButtons } from '../e2e/support/press-buttons';
import { getButton, launchApp, loadSampleLayout } from '../e2e/support/preview';
import { pressSimulatorButton, setSimulatorToggle } from '../e2e/support/simulator';

const LONG_PRESS_MS = 900;

function searchFor(page: Page, text: string) {
  return page.getByRole('textbox', { name: 'Search everything' }).fill(text);
}

async function deleteAllMatches(page: Page, text: string, firstResultName: RegExp) {
  await searchFor(page, text);
  await getButton(page, firstResultName).click({ delay: LONG_PRESS_MS });
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '1 selected', exact: true })).toBeHidden();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No results')).toBeVisible();
}

test('search', async ({ page }) => {
  await launchApp(page, '/search');
  await loadSampleLayout(page);
  await captureScreen(page, 'search-start');

  await searchFor(page, 'lis');
  await getButton(page, 'Open Lisbon in three days').waitFor();
  await captureScreen(page, 'search-results');

  await getButton(page, 'Open Lisbon in three days').click();
  await getButton(page, /^Lisbon trip,/).click({ delay: LONG_PRESS_MS });
  await page.getByRole('checkbox', { name: /^Packing list/ }).click();
  await captureScreen(page, 'search-selection');

  await getButton(page, 'End selection').click();
  await page.getByRole('checkbox', { name: /^Videos/ }).click();
  await searchFor(page, 'tram');
  await getButton(page, 'Search all types').waitFor();
  await captureScreen(page, 'search-filtered-out');

  await getButton(page, 'Search all types').click();
  await searchFor(page, 'zebra');
  await getButton(page, 'Clear search').waitFor();
  await captureScreen(page, 'search-no-results');

  await getButton(page, 'Clear search').click();
  await page.getByText('Recently opened').waitFor();
  await captureScreen(page, 'search-recent');
});

test('trash', async ({ page }) => {
  await launchApp(page, '/search');
  await loadSampleLayout(page);
  await deleteAllMatches(page, 'tra', /^Travel,/);
  await deleteAllMatches(page, 'bu', /^Budget,/);
  await launchApp(page, '/trash');
  await getButton(page, 'Restore Budget').waitFor();
  await captureScreen(page, 'trash');

  await getButton(page, /^Budget,/).click();
  await captureScreen(page, 'trash-entry-menu');

  await getButton(page, 'Restore').click();
  await getButton(page, 'Show').waitFor();
  await captureScreen(page, 'trash-restored');

  await getButton(page, 'Empty Trash').click();
  await captureScreen(page, 'trash-confirm');

  await getButton(page, 'Delete forever').click();
  await page.getByText('Trash is empty').waitFor();
  await captureScreen(page, 'trash-empty');
});

test('AI sort', async ({ page }) => {
  await launchApp(page, '/ai-sort');
  await page.getByText('Nothing to sort').waitFor();
  await captureScreen(page, 'ai-sort-nothing');

  await loadSampleLayout(page);
  await page.getByRole('switch').nth(1).click();
  await captureScreen(page, 'ai-sort');

  await page
    .getByRole('button', { name: /^Review/ })
    .first()
    .click();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await captureScreen(page, 'ai-sort-group');

  await getButton(page, 'Rename').click();
  await captureScreen(page, 'ai-sort-rename');
});

test('default app folders', async ({ page }) => {
  await launchApp(page, '/default-folders');
  await getButton(page, 'Root, Create folders in').waitFor();
  await captureScreen(page, 'default-folders');

  await page.getByRole('switch', { name: /^Add a few well-known apps/ }).click();
  await getButton(page, 'Review Social').click();
  await captureScreen(page, 'default-folders-group');

  await getButton(page, 'Done').click();
  await getButton(page, /^Add \d+ apps/).click();
  await getButton(page, 'Undo').waitFor();
  await captureScreen(page, 'default-folders-result');

  await launchApp(page, '/default-folders');
  await page.getByText('Nothing is missing').waitFor();
  await captureScreen(page, 'default-folders-complete');

  await setSimulatorToggle(page, 'Listing apps fails', true);
  await page.getByRole('button', { name: 'Back' }).click();
  await launchApp(page, '/default-folders');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'default-folders-error');
});

test('a slow Undo', async ({ page }) => {
  await launchApp(page, '/playlists');
  await pressSimulatorButton(page, 'Add a playlist of 100,000 videos');
  await getButton(page, 'Connect YouTube').click();
  await page.getByRole('switch', { name: /Long playlist/ }).click();
  await getButton(page, 'Show').click();
  await page.getByText('100,000 shortcuts').waitFor();
  await pressButtons(page, 'Menu', 'Select all', 'Delete');
  await page.getByText('Delete 100,000 items?').waitFor();
  await pressButtons(page, 'Delete', 'Undo');
  await page.getByText('Undoing…').waitFor();
  // The notice would close before axe has finished.
  await saveScreenshot(page, 'pending-notice');
});
