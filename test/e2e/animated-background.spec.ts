import { expect, test, type Page } from '@playwright/test';

import { getButton, launchApp } from './support/preview';
import { setSimulatorToggle } from './support/simulator';

const SETTLE_DURATION_MS = 1500;
const FRAME_COUNT = 60;

async function openAnimatedFolder(page: Page) {
  await launchApp(page, '/folder-style');
  await setSimulatorToggle(page, 'Owns Pro', true);
  await page.getByRole('checkbox', { name: 'Animated' }).click();
  await expect(getButton(page, /^Unlock with Pro/)).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Folder style' })).toBeHidden();
  await expect(getGlow(page)).toHaveCSS('animation-play-state', 'running');
}

function getGlow(page: Page) {
  return page.getByTestId('glow').first();
}

/** React reports each commit to its DevTools hook. */
function installCommitCounter() {
  const hook = {
    commitCount: 0,
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => hook.commitCount++,
    onCommitFiberUnmount: () => undefined,
  };
  Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook, getCommitCount: () => hook.commitCount });
}

async function waitForFrames(frameCount: number) {
  for (let index = 0; index < frameCount; index++) {
    await new Promise(requestAnimationFrame);
  }
}

test('an animated background moves without a React commit', async ({ page }) => {
  await page.addInitScript(installCommitCounter);
  await openAnimatedFolder(page);
  await page.waitForTimeout(SETTLE_DURATION_MS);
  const initialCommitCount = await page.evaluate<number>('getCommitCount()');
  const initialBounds = await getGlow(page).boundingBox();

  await page.evaluate(waitForFrames, FRAME_COUNT);

  expect(initialCommitCount).toBeGreaterThan(0);
  expect(await page.evaluate('getCommitCount()')).toBe(initialCommitCount);
  expect(await getGlow(page).boundingBox()).not.toEqual(initialBounds);
});

test('an animated background stops under reduced motion', async ({ page }) => {
  await openAnimatedFolder(page);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect(getGlow(page)).toHaveCSS('animation-play-state', 'paused');
});
