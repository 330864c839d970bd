import { test } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { getButton, launchApp, loadSampleLayout } from '../e2e/support/preview';

test('settings and the folder picker', async ({ page }) => {
  await launchApp(page, '/settings');
  await loadSampleLayout(page);
  await captureScreen(page, 'settings');

  await getButton(page, /Open at startup/).click();
  await captureScreen(page, 'settings-startup');

  await page.getByRole('radio', { name: 'A folder I choose' }).click();
  await captureScreen(page, 'folder-picker');

  await getButton(page, 'New folder').click();
  await getButton(page, 'Create').click();
  await captureScreen(page, 'new-folder-error');
});
