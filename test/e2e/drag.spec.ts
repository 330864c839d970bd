import { expect, test, type Page } from '@playwright/test';

import { dragItem, holdItem } from './support/gestures';
import { getButton, launchApp, loadSampleLayout } from './support/preview';

const SHORTCUT_LABEL = /^(Telegram|Duolingo|Lease 2027),/;

/** In reading order, which the DOM of a recycling list does not follow. */
function getNamesByPosition(page: Page, label: RegExp) {
  return page.getByRole('button', { name: label }).evaluateAll((cells) =>
    cells
      .map((cell) => ({ name: cell.ariaLabel.split(',')[0], box: cell.getBoundingClientRect() }))
      .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
      .map(({ name }) => name),
  );
}

async function showSampleLayout(page: Page, viewMode: 'grid' | 'list') {
  await launchApp(page);
  await loadSampleLayout(page);
  if (viewMode === 'list') {
    await getButton(page, 'Show as list').click();
    await expect(getButton(page, 'Options for Social')).toBeVisible();
  }
}

for (const viewMode of ['grid', 'list'] as const) {
  test(`the order after a drag in the ${viewMode} is stored`, async ({ page }) => {
    await showSampleLayout(page, viewMode);

    await dragItem(page, getButton(page, /^Telegram,/), getButton(page, /^Lease 2027,/));

    await expect.poll(() => getNamesByPosition(page, SHORTCUT_LABEL)).toEqual(['Duolingo', 'Lease 2027', 'Telegram']);
    await getButton(page, /^Social,/).click();
    await getButton(page, 'Back').click();
    await expect.poll(() => getNamesByPosition(page, SHORTCUT_LABEL)).toEqual(['Duolingo', 'Lease 2027', 'Telegram']);
  });

  test(`a selection that is dropped on a folder in the ${viewMode} moves into it`, async ({ page }) => {
    await showSampleLayout(page, viewMode);
    await holdItem(page, getButton(page, /^Duolingo,/));
    await page.mouse.up();

    await dragItem(page, getButton(page, /^Telegram,/), getButton(page, /^Media,/));

    await expect(getButton(page, 'Media, 9 items')).toBeVisible();
  });
}

test('a long press after a jump to the first row selects only the pressed item', async ({ page }) => {
  await showSampleLayout(page, 'grid');
  await getButton(page, 'Search everything').click();
  await page.getByRole('textbox').fill('Social');
  await getButton(page, 'Social, Root').click();

  await holdItem(page, getButton(page, /^Telegram,/));

  await expect(page.getByRole('heading', { name: /selected$/ })).toHaveText('1 selected');
});

test('a drag at the bottom edge scrolls the list', async ({ page }) => {
  await showSampleLayout(page, 'list');
  await holdItem(page, getButton(page, /^Telegram,/));

  await page.mouse.move(200, 760, { steps: 4 });

  await expect(getButton(page, /^Strava,/)).toBeInViewport();
});

test('returning to a folder restores its scroll position', async ({ page }) => {
  await showSampleLayout(page, 'list');
  const folder = getButton(page, /^Tools,/);
  await folder.hover();
  await page.mouse.wheel(0, 250);
  await expect(page.getByRole('heading', { name: 'Root' })).not.toBeInViewport();
  await folder.hover();
  const { y: expectedY } = await folder.boundingBox();
  await folder.click();

  await getButton(page, 'Back').click();

  await expect.poll(async () => (await folder.boundingBox())?.y).toBeCloseTo(expectedY, -1);
});
