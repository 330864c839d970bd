import { expect, type Locator, type Page } from '@playwright/test';

/** Longer than the app's long press. */
const HOLD_DURATION_MS = 600;

async function getPoint(locator: Locator, { x = 0.5, y = 0.5 } = {}) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

/** Presses `item` until it is selected, and keeps the button down. */
export async function holdItem(page: Page, item: Locator) {
  await item.hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: /selected$/ })).toBeVisible();
  await page.waitForTimeout(HOLD_DURATION_MS);
}

/** `position` is the drop point as fractions of the target's width and height. */
export async function dragItem(page: Page, item: Locator, target: Locator, position?: { x?: number; y?: number }) {
  await holdItem(page, item);
  const { x, y } = await getPoint(target, position);
  await page.mouse.move(x, y, { steps: 8 });
  await page.mouse.up();
}
