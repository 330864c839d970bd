import { expect, test } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { pressButtons } from '../e2e/support/press-buttons';
import { chooseFiles, getButton, launchApp, loadSampleLayout } from '../e2e/support/preview';
import { pressSimulatorButton, selectSimulatorOption, setSimulatorToggle } from '../e2e/support/simulator';

test('browsing files', async ({ page }) => {
  await launchApp(page, '/files');
  await captureScreen(page, 'files-home');

  await pressButtons(page, 'Camera', /^Camera, Folder/, 'Show as grid');
  await captureScreen(page, 'files-grid');

  await getButton(page, /^IMG_2042/).click({ delay: 700 });
  await pressButtons(page, /^IMG_2043/);
  await captureScreen(page, 'files-grid-selection');

  await pressButtons(page, /^IMG_2042/, 'More', 'Details');
  await captureScreen(page, 'files-details');
  await page.keyboard.press('Escape');

  await pressButtons(page, 'End selection', 'Internal storage');
  await captureScreen(page, 'files-grid-directories');

  await pressButtons(page, 'Show as list', /^Download, Folder/);
  await captureScreen(page, 'files-list');

  await pressButtons(page, 'Menu');
  await captureScreen(page, 'files-menu');

  await pressButtons(page, /^Sort by/);
  await captureScreen(page, 'files-sort');
  await page.keyboard.press('Escape');

  await page.getByLabel('Filter by name').fill('invoice');
  await captureScreen(page, 'files-no-matches');

  await pressButtons(page, 'Internal storage', /^Android, Folder/, /^data, Folder/);
  await captureScreen(page, 'files-unreadable');

  await pressButtons(page, 'Show all storage', /^SD card/);
  await setSimulatorToggle(page, 'Memory card inserted', false);
  await captureScreen(page, 'files-card-removed');

  await pressButtons(page, 'Show all storage', /^Add a location/, /^Receipts, Folder/, 'Files');
  await selectSimulatorOption(page, 'Storage permission', 'denied');
  await captureScreen(page, 'files-denied');
});

test('file operations', async ({ page }) => {
  await launchApp(page, '/files');
  await setSimulatorToggle(page, 'Slow copying', true);
  await pressButtons(page, 'Downloads', 'Options for Budget.xlsx');
  await captureScreen(page, 'files-entry-menu');

  await pressButtons(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('a/b');
  await pressButtons(page, 'Rename');
  await captureScreen(page, 'files-rename');

  await pressButtons(page, 'Cancel', 'Menu', 'Select all');
  await captureScreen(page, 'files-selection');

  await pressButtons(page, 'Delete');
  await captureScreen(page, 'files-delete');

  await pressButtons(page, 'Cancel', 'Copy to…', 'Files');
  await captureScreen(page, 'files-destination-home');

  await pressButtons(page, 'Documents');
  await captureScreen(page, 'files-destination');

  await pressButtons(page, 'Copy here');
  await captureScreen(page, 'files-conflict');

  await pressButtons(page, 'Keep both');
  await page.waitForTimeout(3_000);
  await captureScreen(page, 'files-progress');

  await pressButtons(page, 'Cancel', 'Options for Receipts', 'Details');
  await captureScreen(page, 'files-directory-details');
  await page.keyboard.press('Escape');

  await pressButtons(page, 'Files', /^Internal storage/, /^DCIM, Folder/, 'New folder');
  await page.getByLabel('Name', { exact: true }).fill('Holiday');
  await pressButtons(page, 'Create', /^Holiday, Folder/);
  await captureScreen(page, 'files-empty');
});

test('missing files and the grant limit', async ({ page }) => {
  await launchApp(page);
  await loadSampleLayout(page);
  await pressSimulatorButton(page, 'Move Documents to Archive');
  await pressButtons(page, /^Lease 2027/);
  await captureScreen(page, 'files-missing');

  await pressButtons(page, /^Find all missing files/);
  await captureScreen(page, 'files-relink');

  await pressButtons(page, 'Search phone');
  await expect(page.getByText('4 shortcuts relinked, 1 still missing')).toBeVisible();
  await pressButtons(page, /^Budget/);
  await chooseFiles(page, () => pressButtons(page, /^Relink, /), {
    name: 'Budget.xlsx',
    mimeType: 'text/csv',
    buffer: Buffer.from('1'),
  });
  await captureScreen(page, 'files-relink-done');

  await setSimulatorToggle(page, 'Near the grant limit', true);
  await pressButtons(page, 'Done', 'Add');
  await chooseFiles(page, () => pressButtons(page, /^Document/), {
    name: 'Notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('1'),
  });
  await captureScreen(page, 'files-grant-limit');
});
