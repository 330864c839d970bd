import { expect, test, type Page } from '@playwright/test';

import { chooseFiles, getButton, launchApp, operateSimulator } from './support/preview';

const BOOKMARKS_HTML = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<DL><p>
  <DT><A HREF="https://example.org/tides">Tide tables</A>
  <DT><A HREF="https://example.org/ferries">Ferry times</A>
</DL><p>`;

async function createAndOpenFolder(page: Page, name: string) {
  await getButton(page, 'Add').click();
  await getButton(page, 'Folder').click();
  await page.getByLabel('Name').fill(name);
  await getButton(page, 'Create').click();
  await getButton(page, `${name}, 0 items`).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('a user organizes and opens shortcuts in nested folders, and a relaunch restores the path', async ({ page }) => {
  await launchApp(page);

  await test.step('create nested folders', async () => {
    await createAndOpenFolder(page, 'Travel');
    await createAndOpenFolder(page, 'Islands');
  });

  await test.step('import bookmarks', async () => {
    await getButton(page, 'Import items').click();
    await getButton(page, /^Browser bookmarks/).click();
    await chooseFiles(page, () => getButton(page, 'Choose file').click(), {
      name: 'bookmarks.html',
      mimeType: 'text/html',
      buffer: Buffer.from(BOOKMARKS_HTML),
    });
    await getButton(page, 'Import 2 links').click();
    await expect(page.getByText('2 added, 0 skipped')).toBeVisible();
  });

  await test.step('add an installed app', async () => {
    await getButton(page, 'Add').click();
    await getButton(page, 'App').click();
    await page.getByRole('textbox').fill('airbnb');
    await page.getByRole('checkbox', { name: /^Airbnb/ }).click();
    await getButton(page, /^Add 1 app/).click();
  });

  await test.step('open the app and a link', async () => {
    await getButton(page, 'Airbnb, App').click();
    await getButton(page, /^Imported bookmarks,/).click();
    await getButton(page, /^Ferry times,/).click();
    await operateSimulator(page, (panel) =>
      expect(panel.getByRole('region', { name: 'Opened outside the app' }).getByRole('listitem')).toHaveText([
        'Opened https://example.org/ferries',
        'Launched com.airbnb.android',
      ]),
    );
  });

  await page.reload();

  await expect(page.getByRole('navigation', { name: 'Path' }).getByRole('button')).toHaveText([
    'Root',
    'Travel',
    'Islands',
    'Imported bookmarks',
  ]);
});
