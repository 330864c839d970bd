import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

// react-native-web removes the role of a sheet while a dialog covers it.
const COVERED_OVERLAY_SELECTOR = '[aria-modal]:not([role])';
const TRANSITION_DURATION_MS = 400;

/** Saves `screenshots/<variant>/<name>.png`. */
export async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${test.info().project.name}/${name}.png`,
    style: '.simulator-tab, .simulator-notice, .__expo_fast_refresh { display: none !important }',
  });
}

/** Saves a screenshot, and fails the test on a serious or critical axe finding. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await saveScreenshot(page, name);
  const { violations } = await new AxeBuilder({ page })
    .exclude('.simulator-tab')
    .exclude(COVERED_OVERLAY_SELECTOR)
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`));
  expect.soft(findings, `axe findings on screen=${name}`).toEqual([]);
}
