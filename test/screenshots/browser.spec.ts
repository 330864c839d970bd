import { expect, test } from '@playwright/test';

import { captureScreen, saveScreenshot } from './capture-screen';
import { holdItem } from '../e2e/support/gestures';
import { getButton, launchApp, loadSampleLayout } from '../e2e/support/preview';

test('first launch and adding', async ({ page }) => {
  await launchApp(page);
  await expect(getButton(page, 'Import a layout')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'first-launch');

  await getButton(page, 'Add').click();
  await captureScreen(page, 'add-sheet');

  await getButton(page, 'Folder').click();
  await page.getByLabel('Name').fill('Summer in the Scottish Highlands with the whole family, August 2027');
  await getButton(page, 'Create').click();
  await getButton(page, /^Summer.*0 items/).click();
  await captureScreen(page, 'folder-empty');

  await getButton(page, 'Import items').click();
  await captureScreen(page, 'import-hub');
});

test('browsing', async ({ page }) => {
  await launchApp(page);
  await loadSampleLayout(page);
  await captureScreen(page, 'browser-grid');

  await getButton(page, 'Menu').click();
  await captureScreen(page, 'browser-menu');

  await getButton(page, 'Sort by').click();
  await captureScreen(page, 'browser-sort');

  await page.getByRole('radio', { name: /Manual/ }).click();
  await getButton(page, /^Travel,/).click();
  await getButton(page, /^Lisbon trip,/).click();
  await captureScreen(page, 'browser-list');

  await getButton(page, 'Options for Day trips').click();
  await captureScreen(page, 'item-menu');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'delete-confirmation');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'undo-snackbar');
});

test('selecting and dragging', async ({ page }) => {
  await launchApp(page);
  await loadSampleLayout(page);
  await holdItem(page, getButton(page, /^Duolingo,/));
  await page.mouse.up();
  await getButton(page, /^Lease 2027,/).click();
  await getButton(page, /^Work,/).click();
  await captureScreen(page, 'selection');

  await getButton(page, 'Cut').click();
  await captureScreen(page, 'paste-bar');
});

test('editing', async ({ page }) => {
  await launchApp(page);
  await loadSampleLayout(page);
  await getButton(page, 'Add').click();
  await getButton(page, 'Bookmark').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'editor-errors');

  await page.getByLabel('Address').fill('radio.garden');
  await captureScreen(page, 'editor-duplicate');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'editor-discard');

  await launchApp(page);
  await captureScreen(page, 'editor-recovery');

  await getButton(page, 'Discard').click();
  await holdItem(page, getButton(page, /^Telegram,/));
  await page.mouse.up();
  await getButton(page, 'More').click();
  await captureScreen(page, 'selection-more');

  await getButton(page, 'Edit').click();
  await captureScreen(page, 'editor-app');
});

test('dragging', async ({ page }) => {
  await launchApp(page);
  await loadSampleLayout(page);
  await holdItem(page, getButton(page, /^Social,/));
  await getButton(page, /^Work,/).hover();
  // The dragged item is dimmed for as long as the finger is down, so axe's contrast rule does not apply.
  await saveScreenshot(page, 'drag-onto-folder');
});

test('a library that cannot be opened', async ({ page, context }) => {
  await launchApp(page);
  // The first tab holds the lock on the database file.
  const secondTab = await context.newPage();
  await launchApp(secondTab);
  await getButton(secondTab, 'Retry').waitFor();
  await captureScreen(secondTab, 'startup-failure');
});
