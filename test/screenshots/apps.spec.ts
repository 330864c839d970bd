import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { getButton, launchApp, loadSampleLayout, operateSimulator } from '../e2e/support/preview';
import { selectSimulatorOption, setSimulatorToggle } from '../e2e/support/simulator';

function getCheckbox(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox', { name, exact: true });
}

async function runAppTrigger(page: Page, appName: string, buttonName: string, clickCount = 1) {
  await operateSimulator(page, async (panel) => {
    await panel.getByLabel('Installed app', { exact: true }).selectOption(appName);
    await panel.getByRole('button', { name: buttonName }).click({ clickCount });
  });
}

test('installed apps', async ({ page }) => {
  await launchApp(page, '/installed-apps');
  await loadSampleLayout(page);
  await expect(getButton(page, 'Root, Destination')).toBeVisible();
  await captureScreen(page, 'installed-apps');

  await getCheckbox(page, 'Work profile').click();
  await getButton(page, 'Select all').click();
  await captureScreen(page, 'installed-apps-work');

  await page.getByLabel('Search apps').fill('zebra');
  await captureScreen(page, 'installed-apps-no-match');

  await getButton(page, 'Add 4 apps').click();
  await expect(page.getByText('4 apps added')).toBeVisible();
  await captureScreen(page, 'installed-apps-added');
});

test('installed apps that are all in a folder, and a failed list', async ({ page }) => {
  await launchApp(page, '/installed-apps');
  await getButton(page, 'Select all').click();
  await getButton(page, /^Add \d+ apps/).click();
  await expect(page.getByText(/apps added/)).toBeVisible();
  await launchApp(page, '/installed-apps');
  await getCheckbox(page, 'Not in a folder yet').click();
  await setSimulatorToggle(page, 'Listing apps fails', true);
  await captureScreen(page, 'installed-apps-tidy');

  await launchApp(page, '/installed-apps');
  await expect(page.getByText("Can't load your apps")).toBeVisible();
  await captureScreen(page, 'installed-apps-error');
});

test('badges', async ({ page }) => {
  await launchApp(page, '/badges');
  await captureScreen(page, 'badges');

  await selectSimulatorOption(page, 'When asked for access', 'deny');
  await getButton(page, 'Allow notification access').click();
  await captureScreen(page, 'badges-refused');

  await selectSimulatorOption(page, 'When asked for access', 'unavailable');
  await getButton(page, 'Allow notification access').click();
  await captureScreen(page, 'badges-unavailable');

  await setSimulatorToggle(page, 'Notification access', true);
  await expect(page.getByRole('switch', { name: 'Show badges' })).toBeChecked();
  await captureScreen(page, 'badges-on');

  await setSimulatorToggle(page, 'Notification access', false);
  await expect(page.getByText('Notification access was turned off')).toBeVisible();
  await captureScreen(page, 'badges-revoked');

  await launchApp(page, '/settings');
  await page.getByRole('switch', { name: /Live icons/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-apps');

  await getButton(page, /Newly installed apps/).click();
  await captureScreen(page, 'settings-auto-add');
});

test('badges, live icons and an uninstalled app in the browser', async ({ page }) => {
  await launchApp(page, '/badges');
  await loadSampleLayout(page);
  await getButton(page, 'Allow notification access').click();
  await runAppTrigger(page, 'Telegram', 'Post a notification', 3);
  await runAppTrigger(page, 'Signal', 'Post a notification', 2);
  await runAppTrigger(page, 'Duolingo', 'Uninstall');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Social.*2/)).toBeVisible();
  await captureScreen(page, 'browser-badges');

  await getButton(page, /^Tools/).click();
  await captureScreen(page, 'browser-live-icons');
});

test('the app picker', async ({ page }) => {
  await launchApp(page, '/edit?type=app');
  await getButton(page, /Choose an app/).click();
  await captureScreen(page, 'app-picker');
});

test('an app that was installed while the organizer was closed', async ({ page }) => {
  await launchApp(page);
  await loadSampleLayout(page);
  await operateSimulator(page, async (panel) => {
    await panel.getByLabel('App to install').selectOption('Bluesky');
    await Promise.all([
      page.waitForEvent('load'),
      panel.getByRole('button', { name: 'Install while the app is closed' }).click(),
    ]);
  });
  await expect(getButton(page, /^Bluesky/)).toBeVisible();
  await captureScreen(page, 'browser-auto-added');
});
