import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { getButton, launchApp, loadSampleLayout, operateSimulator } from '../e2e/support/preview';
import { pressSimulatorButton, setSimulatorToggle } from '../e2e/support/simulator';

async function chooseFolder(page: Page, ...path: string[]) {
  await getButton(page, 'Root, Folder').click();
  for (const name of path) {
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }
  await expect(page.getByRole('dialog').getByLabel('Path')).toContainText(path.at(-1) ?? '');
  await getButton(page, 'Choose this folder').click();
}

async function addToHomeScreen(page: Page) {
  await getButton(page, 'Add to home screen').click();
  await expect(getButton(page, 'Add to home screen')).toBeHidden();
}

function openLink(page: Page, link: string) {
  return operateSimulator(page, async (panel) => {
    await panel.getByLabel('Incoming link').fill(link);
    await panel.getByRole('button', { name: 'Open link' }).click();
  });
}

test('widgets, quick links and the simulated home screen', async ({ page }) => {
  await launchApp(page, '/widgets');
  await loadSampleLayout(page);
  await captureScreen(page, 'widgets-empty');

  await getButton(page, 'Add a widget').click();
  await chooseFolder(page, 'Work');
  await captureScreen(page, 'widget-config');
  await addToHomeScreen(page);

  await getButton(page, 'Add a widget').click();
  await chooseFolder(page, 'Travel', 'Lisbon trip');
  await page.getByRole('radio', { name: /^Landscape/ }).click();
  await page
    .getByRole('img', { name: /^Widget preview/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'widget-config-landscape');
  await getButton(page, 'Fewer columns').click({ clickCount: 2, delay: 50 });
  await getButton(page, 'More rows').click();
  await addToHomeScreen(page);

  await pressSimulatorButton(page, 'Place a widget');
  await getButton(page, 'More columns').click({ clickCount: 2, delay: 50 });
  await getButton(page, 'More rows').click();
  await page.getByRole('switch', { name: /^Background/ }).click();
  await page
    .getByRole('img', { name: /^Widget preview/ })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'widget-config-transparent');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await captureScreen(page, 'widgets');

  await launchApp(page, '/quick-link');
  await chooseFolder(page, 'Recipes');
  await captureScreen(page, 'quick-link');
  await addToHomeScreen(page);

  await operateSimulator(page, async (panel) => {
    await panel.getByRole('group', { name: 'Widget 1' }).getByRole('button', { name: 'MDN Web Docs' }).click();
    await expect(panel.getByText('Opened https://developer.mozilla.org/')).toBeVisible();
    await panel.getByRole('button', { name: 'Quick link Recipes' }).click();
    await expect(page.getByRole('heading', { name: 'Recipes' })).toBeVisible();
  });
  await operateSimulator(page, async (panel) => {
    await panel.getByRole('button', { name: 'Organizer' }).click();
    await panel.getByRole('button', { name: 'Recipes', exact: true }).scrollIntoViewIfNeeded();
    await page.screenshot({ path: `screenshots/${test.info().project.name}/simulator-home-screen.png` });
  });
});

test('unsupported launchers and broken links', async ({ page }) => {
  await launchApp(page, '/quick-link');
  await setSimulatorToggle(page, 'Launcher supports pinning', false);
  await expect(page.getByLabel('Label')).toHaveValue('Root');
  await page.getByLabel('Label').fill('');
  await captureScreen(page, 'quick-link-unsupported');

  await getButton(page, 'Add a widget').click();
  await captureScreen(page, 'widget-config-unsupported');

  await openLink(page, 'homeorganizer://widget/404');
  await captureScreen(page, 'widget-config-removed');

  await getButton(page, 'See my widgets').click();
  await captureScreen(page, 'widgets-unsupported');

  await openLink(page, 'homeorganizer://folder/99999999-0000-4000-8000-000000000000');
  await captureScreen(page, 'link-deleted-folder');

  await launchApp(page, '/no-such-route');
  await captureScreen(page, 'link-not-found');
});
