import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { chooseFiles, getButton, launchApp, loadSampleLayout, operateSimulator } from '../e2e/support/preview';
import { formatExport, formatFolder, formatLink, formatLinks } from '../support/bookmark-html';

const RECIPES = formatFolder('Recipes', formatLink('Focaccia'), formatLink('Ramen'), formatLink('Ramen'));

const FULL_EXPORT = formatExport(
  formatFolder(
    'Bookmarks bar',
    RECIPES,
    formatFolder('Work', formatLinks(42), formatFolder('Reference material for the spring conference', formatLinks(7))),
    formatLink('Read later', 'javascript:void(save(location.href))'),
    formatLink('Most visited', 'place:sort=8&maxResults=10'),
  ),
  formatFolder('Trash', formatLink('Old news')),
);

async function chooseExport(page: Page, html: string) {
  const file = { name: 'bookmarks_10_01_2027.html', mimeType: 'text/html', buffer: Buffer.from(html) };
  await chooseFiles(page, () => getButton(page, 'Choose file').click(), file);
}

async function sendSampleShare(page: Page, sampleName: string) {
  await operateSimulator(page, async (panel) => {
    await panel.getByLabel('Sample share').selectOption(sampleName);
    await panel.getByRole('button', { name: 'Share sample' }).dispatchEvent('click');
  });
  await expect(page.getByRole('heading', { name: 'Save to a folder' })).toBeVisible();
}

async function closeShare(page: Page, buttonName: string | RegExp) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('heading', { name: 'Save to a folder' })).toBeHidden();
}

test('bookmark import', async ({ page }) => {
  await launchApp(page, '/import-bookmarks');
  await captureScreen(page, 'bookmarks-choose');

  await chooseExport(page, '{}');
  await captureScreen(page, 'bookmarks-no-links');

  await chooseExport(page, formatExport(RECIPES));
  await getButton(page, 'Import 2 links').click();
  await page.getByText('2 added, 1 skipped').waitFor();
  await captureScreen(page, 'bookmarks-result');

  await launchApp(page, '/import-bookmarks');
  await chooseExport(page, formatExport(RECIPES));
  await getButton(page, 'Root, Import into').waitFor();
  await captureScreen(page, 'bookmarks-nothing-new');

  await getButton(page, 'Back').click();
  await chooseExport(page, FULL_EXPORT);
  await captureScreen(page, 'bookmarks-preview');

  await page.mouse.move(180, 200);
  await page.mouse.wheel(0, 1_000);
  await captureScreen(page, 'bookmarks-tree');

  await getButton(page, /unsupported links/).click();
  await captureScreen(page, 'bookmarks-unsupported');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await chooseExport(page, formatExport(formatLinks(100_000)));
  await getButton(page, 'Import 100,000 links').click({ timeout: 60_000 });
  await captureScreen(page, 'bookmarks-progress');
});

test('share receiver', async ({ page }) => {
  await launchApp(page);
  await loadSampleLayout(page);
  await sendSampleShare(page, 'Web link');
  await getButton(page, 'Root, Save to').click();
  await getButton(page, 'Travel').click();
  await getButton(page, 'Lisbon trip').click();
  await page.getByRole('dialog', { name: 'Choose a folder' }).getByText('Day trips').waitFor();
  await getButton(page, 'Choose this folder').click();
  await closeShare(page, 'Save');

  await sendSampleShare(page, 'Map link');
  await captureScreen(page, 'share-map');
  await closeShare(page, 'Cancel');

  await sendSampleShare(page, 'Web link');
  await sendSampleShare(page, 'Plain text');
  await page.getByLabel('Name', { exact: true }).fill('');
  await captureScreen(page, 'share-duplicate');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await captureScreen(page, 'share-text');
  await closeShare(page, 'Save');

  await sendSampleShare(page, 'Several tabs');
  await captureScreen(page, 'share-tabs');
  await closeShare(page, 'Cancel');

  await sendSampleShare(page, 'Several files, one too large');
  await captureScreen(page, 'share-files');
  await closeShare(page, 'Save 2 items');

  await sendSampleShare(page, 'File above the limit');
  await captureScreen(page, 'share-too-large');
  await closeShare(page, 'Cancel');

  await sendSampleShare(page, 'File whose grant expired');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'share-failed');
  await closeShare(page, 'Cancel');

  await sendSampleShare(page, 'Empty share');
  await captureScreen(page, 'share-empty');
});
