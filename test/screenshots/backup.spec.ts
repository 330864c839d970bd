import { readFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { captureScreen } from './capture-screen';
import { chooseFiles, getButton, launchApp, loadSampleLayout } from '../e2e/support/preview';
import { pressSimulatorButton, selectSimulatorOption, setSimulatorToggle } from '../e2e/support/simulator';

const ARCHIVE = readFileSync('test/fixtures/version-1/backup.zip');
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

function chooseArchive(page: Page, buttonName: string | RegExp, bytes: Uint8Array) {
  const file = {
    name: 'home-organizer-2027-01-10-120000.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(bytes),
  };
  return chooseFiles(page, () => getButton(page, buttonName).click(), file);
}

async function launchWithPro(page: Page) {
  await launchApp(page, '/backup');
  await loadSampleLayout(page);
  await setSimulatorToggle(page, 'Owns Pro', true);
  await expect(page.getByRole('switch', { name: /Weekly export/ })).toBeVisible();
}

test('local backups', async ({ page }) => {
  await launchApp(page, '/backup');
  await captureScreen(page, 'backup-empty');

  await loadSampleLayout(page);
  await getButton(page, 'Backup now').click();
  await getButton(page, /Manual/).click();
  await captureScreen(page, 'backup-actions');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'backup-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, /Manual/).click();
  await getButton(page, 'Restore').click();
  await captureScreen(page, 'backup-restore');

  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Open library')).toBeVisible();
  await captureScreen(page, 'backup-restored');

  await getButton(page, 'Close').click();
  await page.getByText(/^The app keeps/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'backup-list');
});

test('import', async ({ page }) => {
  await launchWithPro(page);
  await chooseArchive(page, /^Import, /, ARCHIVE.subarray(0, 500));
  await expect(page.getByText("Can't import this file")).toBeVisible();
  await captureScreen(page, 'backup-import-failure');

  const newerLayout = strToU8('{"application":"app.homeorganizer","version":2}');
  await chooseArchive(page, 'Choose another file', zipSync({ 'layout.json': newerLayout }));
  await expect(page.getByText('Backup from a newer version')).toBeVisible();
  await captureScreen(page, 'backup-import-newer');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose another file').click(),
  ]);
  await captureScreen(page, 'backup-progress');

  const buffer = Buffer.from(zipSync(unzipSync(ARCHIVE, { filter: ({ name }) => !/\.(png|jpg|ttf)$/.test(name) })));
  await chooser.setFiles({ name: 'home-organizer-2027-01-10-120000.zip', mimeType: 'application/zip', buffer });
  await expect(page.getByText('How to import')).toBeVisible();
  await captureScreen(page, 'backup-import-preview');

  await getButton(page, 'Merge into my library').click();
  await expect(getButton(page, /to relink/)).toBeVisible();
  await captureScreen(page, 'backup-import-result');
});

test('weekly export', async ({ page }) => {
  await launchWithPro(page);
  await selectSimulatorOption(page, 'Directory picker returns', 'SD card');
  await getButton(page, 'Backup now').click();
  await page.getByRole('switch', { name: /Weekly export/ }).click();
  await expect(page.getByText(/Last saved/)).toBeVisible();
  await captureScreen(page, 'backup-weekly');

  await setSimulatorToggle(page, 'Memory card inserted', false);
  await page.clock.setSystemTime(Date.now() + WEEK_MS + 60_000);
  await pressSimulatorButton(page, 'Return to the app');
  await expect(page.getByText(/^Weekly export failed/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'backup-weekly-failure');
});

test('failed automatic backup', async ({ page }) => {
  await launchWithPro(page);
  await setSimulatorToggle(page, 'Storage nearly full', true);
  // The fake phone stores a picked file, which takes the remaining space.
  await chooseArchive(page, /^Import, /, new Uint8Array(299_900));
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await page.clock.setSystemTime(Date.now() + WEEK_MS);
  await pressSimulatorButton(page, 'Return to the app');
  await expect(getButton(page, 'Details')).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'backup-failure-notice');

  await getButton(page, 'Details').click();
  await expect(page.getByText(/^Automatic backup failed on/)).toBeVisible();
  await captureScreen(page, 'backup-daily-failure');
});
