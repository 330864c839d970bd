import { expect, test, type Page } from '@playwright/test';

import { chooseFiles, getButton, launchApp } from './support/preview';

const BOOKMARKS_HTML = Array.from(
  { length: 2_000 },
  (_, index) => `<DT><A HREF="https://example.org/${index}">Link ${index}</A>`,
).join('\n');

async function jumpToLink1500(page: Page) {
  await launchApp(page, '/import-bookmarks');
  await chooseFiles(page, () => getButton(page, 'Choose file').click(), {
    name: 'bookmarks.html',
    mimeType: 'text/html',
    buffer: Buffer.from(BOOKMARKS_HTML),
  });
  await getButton(page, 'Import 2,000 links').click();
  await getButton(page, 'Search everything').click();
  await page.getByRole('textbox').fill('link 1500');
  await getButton(page, /^Link 1500,/).click();
  await expect(getButton(page, 'Link 1500, example.org')).toBeInViewport();
}

test('after a jump deep into a long folder, scrolling back loads its first items', async ({ page }) => {
  await jumpToLink1500(page);

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -100_000);

  await expect(getButton(page, 'Link 0, example.org')).toBeInViewport();
});
