import { expect, test } from '@playwright/test';

import { getButton, launchApp, loadSampleLayout } from './support/preview';

test('sends no request beyond the dev server while the app is used', async ({ page, context, baseURL }) => {
  const contactedHosts = new Set<string>();
  // blob: and data: URLs have no host, and never leave the browser.
  const recordHost = (url: string) => contactedHosts.add(new URL(url).host || new URL(baseURL ?? '').host);
  context.on('request', (request) => recordHost(request.url()));
  page.on('websocket', (socket) => recordHost(socket.url()));

  await launchApp(page);
  await loadSampleLayout(page);
  await getButton(page, /^Recipes,/).click();
  await getButton(page, /^Shakshuka,/).click();
  await getButton(page, 'Add').click();
  await getButton(page, 'Bookmark').click();
  await page.getByLabel('Address').fill('example.com/ramen');
  await page.getByLabel('Name', { exact: true }).fill('Ramen');
  await getButton(page, 'Save').click();
  await getButton(page, 'Search everything').click();
  await page.keyboard.type('tram');
  await getButton(page, /^Tram 28/).click();
  await expect(getButton(page, /^Boarding passes,/)).toBeVisible();
  await getButton(page, 'Menu').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Playlist sync').click();
  await expect(getButton(page, 'Connect YouTube')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Help').click();
  await getButton(page, /^Create a folder/).click();
  await expect(getButton(page, 'Play video')).toBeVisible();

  expect([...contactedHosts]).toEqual([new URL(baseURL ?? '').host]);
});
