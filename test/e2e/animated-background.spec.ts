import { isDeepStrictEqual } from 'node:util';

import { expect, test, type Page } from '@playwright/test';

import { getButton, launchApp } from './support/preview';
import { setSimulatorToggle } from './support/simulator';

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

async function observeFrames(page: Page) {
  const initialCommitCount = await page.evaluate<number>('getCommitCount()');
  const initialBounds = await getGlow(page).boundingBox();
  await page.evaluate(waitForFrames, FRAME_COUNT);
  return {
    hasGlowMoved: !isDeepStrictEqual(await getGlow(page).boundingBox(), initialBounds),
    commitCount: (await page.evaluate<number>('getCommitCount()')) - initialCommitCount,
  };
}

test('an animated background moves without a React commit', async ({ page }) => {
  await page.addInitScript(installCommitCounter);
  await openAnimatedFolder(page);
  await page.waitForFunction('getCommitCount() > 0');

  // Polled, because the save and the startup tasks can still commit.
  await expect.poll(() => observeFrames(page)).toEqual({ hasGlowMoved: true, commitCount: 0 });
});

test('an animated background stops under reduced motion', async ({ page }) => {
  await openAnimatedFolder(page);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect(getGlow(page)).toHaveCSS('animation-play-state', 'paused');
});
