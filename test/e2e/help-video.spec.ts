import { expect, test } from '@playwright/test';

import { getButton, launchApp } from './support/preview';

test('streams a help video from the dev server', async ({ page }) => {
  await launchApp(page, '/help/create-folder');

  await getButton(page, 'Play video').click();

  const getPlaybackTime = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(getPlaybackTime).toBeGreaterThan(0.2);
});
