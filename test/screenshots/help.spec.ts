import { expect, test } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { getButton, launchApp } from '../e2e/support/preview';
import { setSimulatorToggle } from '../e2e/support/simulator';

test('Help', async ({ page }) => {
  await launchApp(page, '/help');
  await captureScreen(page, 'help');

  await getButton(page, /^Move or copy items/).click();
  await captureScreen(page, 'help-topic');

  const videoRoute = new Promise<{ abort(): Promise<void> }>((resolve) => void page.route('**/*.mp4', resolve));
  await getButton(page, 'Play video').click();
  await captureScreen(page, 'help-loading');

  await (await videoRoute).abort();
  await captureScreen(page, 'help-error');

  await page.unroute('**/*.mp4');
  await getButton(page, 'Try again').click();
  await expect(page.getByLabel('Loading video')).toBeHidden();
  await captureScreen(page, 'help-playing');

  await setSimulatorToggle(page, 'Online', false);
  await captureScreen(page, 'help-offline');
});

test('About', async ({ page }) => {
  await launchApp(page, '/about');
  await captureScreen(page, 'about');

  await getButton(page, 'Open-source licenses').scrollIntoViewIfNeeded();
  await captureScreen(page, 'about-network');

  await getButton(page, 'Open-source licenses').click();
  await captureScreen(page, 'about-licenses');

  await getButton(page, /^AndroidX/).click();
  await captureScreen(page, 'about-license-text');
});
