import { expect, test, type Page } from '@playwright/test';

import { captureScreen } from './capture-screen';
import { chooseFiles, getButton, launchApp, loadSampleLayout, operateSimulator } from '../e2e/support/preview';
import { pressSimulatorButton, selectSimulatorOption, setSimulatorToggle } from '../e2e/support/simulator';

const FONT_PATH = 'node_modules/@expo-google-fonts/lora/700Bold_Italic/Lora_700Bold_Italic.ttf';
const TEXT_FILE = { name: 'notes.ttf', mimeType: 'font/ttf', buffer: Buffer.from('Not a font or an image') };

const LANDSCAPE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 90 160" width="900" height="1600">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#7cc4ff"/><stop offset=".6" stop-color="#fff1d0"/></linearGradient>
  <rect width="90" height="160" fill="url(#sky)"/><circle cx="66" cy="66" r="9" fill="#fff"/>
  <path d="M0 90 22 68 48 92 70 78 90 94V160H0Z" fill="#7d9cc4"/><path d="M0 112Q30 88 56 110T90 108V160H0Z" fill="#4f9a78"/>
  <path d="M0 134Q44 116 90 140V160H0Z" fill="#27624c"/></svg>`;

async function drawLandscape(page: Page) {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(LANDSCAPE_SVG);
  const buffer = await drawingPage.locator('svg').screenshot({ scale: 'css' });
  await drawingPage.close();
  return { name: 'landscape.png', mimeType: 'image/png', buffer };
}

function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

function selectBackgroundKind(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

async function openFolderStyle(page: Page) {
  await getButton(page, 'Menu').click();
  await getButton(page, /^Folder style/).click();
}

async function openSampleFolder(page: Page) {
  await launchApp(page);
  await loadSampleLayout(page);
  await getButton(page, /^Travel/).click();
  await getButton(page, /^Lisbon trip/).click();
  await expect(page.getByRole('heading', { name: 'Lisbon trip' })).toBeVisible();
}

test('Folder Style', async ({ page }) => {
  await openSampleFolder(page);
  await captureScreen(page, 'style-browser-animated');
  await openFolderStyle(page);
  await captureScreen(page, 'style-animated-locked');

  await setSimulatorToggle(page, 'Owns Pro', true);
  await selectOption(page, 'Bloom');
  await captureScreen(page, 'style-animated');
  await getButton(page, /^Name color/).click();
  await selectOption(page, 'White');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'style-name-warning');
  await getButton(page, /^Name color/).click();
  await getButton(page, 'Automatic').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await expect(page.locator('stop[stop-color="#53308a"]')).toHaveCount(0);
  await captureScreen(page, 'style-browser-animated-light');

  await openFolderStyle(page);
  await selectBackgroundKind(page, 'None');
  await captureScreen(page, 'style-none');
  await selectBackgroundKind(page, 'Color');
  await selectOption(page, 'Forest');
  await captureScreen(page, 'style-color');
  await selectOption(page, 'Custom background color');
  await page.getByLabel(/^Saturation and brightness/).click({ delay: 100 });
  await expect(page.getByLabel('Hex code')).not.toHaveValue('#1C4D37');
  await page.getByLabel('Hex code').fill('#E0564');
  await getButton(page, 'Use this color').click();
  await captureScreen(page, 'style-color-picker');
  await page.getByLabel('Hex code').fill('#E0564A');
  await getButton(page, 'Use this color').click();
  await getButton(page, /^Name color/).click();
  await captureScreen(page, 'style-name-color');
  await getButton(page, 'Done').click();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'style-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('glow')).toHaveCount(0);
  await captureScreen(page, 'style-browser-color');
});

test('background image and fonts', async ({ page }) => {
  await openSampleFolder(page);
  await openFolderStyle(page);
  await selectBackgroundKind(page, 'Image');
  await chooseFiles(page, () => getButton(page, /^Choose an image/).click(), TEXT_FILE);
  await captureScreen(page, 'style-image-error');
  await chooseFiles(page, () => getButton(page, /^Choose an image/).click(), await drawLandscape(page));

  await getButton(page, /^Font/).click();
  await chooseFiles(page, () => getButton(page, 'Add a font file').click(), TEXT_FILE);
  await captureScreen(page, 'style-font-error');
  await chooseFiles(page, () => getButton(page, 'Add a font file').click(), FONT_PATH);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'style-image');
  await getButton(page, /^Font/).click();
  await captureScreen(page, 'style-fonts');
  await getButton(page, /^Remove Lora/).click();
  await captureScreen(page, 'style-font-remove');
  await getButton(page, 'Cancel').click();
  await selectOption(page, /^Nunito/);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('glow')).toHaveCount(0);
  await captureScreen(page, 'style-browser-image');
});

test('custom icons', async ({ page }) => {
  await launchApp(page, '/edit?type=bookmark');
  await page.getByLabel('Name', { exact: true }).fill('Flights');
  await getButton(page, /^Icon/).click();
  await captureScreen(page, 'icon-kinds');
  await selectOption(page, /^Symbol/);
  await captureScreen(page, 'icon-glyphs');
  await page.getByLabel('Search symbols').fill('qqq');
  await captureScreen(page, 'icon-glyphs-empty');
  await page.getByLabel('Search symbols').fill('airplane');
  await selectOption(page, 'Airplane');
  await getButton(page, /^Motion/).click();
  await captureScreen(page, 'icon-motion');
  await selectOption(page, 'Swing');
  await captureScreen(page, 'icon-glyph-chosen');
  await getButton(page, /^Icon/).click();
  await chooseFiles(page, () => selectOption(page, /^Image/), await drawLandscape(page));
  await captureScreen(page, 'icon-image-chosen');
  await getButton(page, /^Icon/).click();
  await selectOption(page, /^App icon/);
  await getButton(page, /^Airbnb/).click();
  await captureScreen(page, 'icon-app-chosen');
});

test('appearance settings', async ({ page }) => {
  await launchApp(page, '/settings');
  await getButton(page, /^Font/).click();
  await selectOption(page, /^Lora/);
  await getButton(page, /^Theme/).click();
  await captureScreen(page, 'settings-theme');
});

test('Pro Upgrade', async ({ page }) => {
  await launchApp(page, '/pro');
  await captureScreen(page, 'pro');
  await getButton(page, 'Restore purchase').click();
  await captureScreen(page, 'pro-nothing-to-restore');

  await selectSimulatorOption(page, 'Next payment', 'declined');
  await getButton(page, /^Unlock Pro/).click();
  await captureScreen(page, 'pro-not-completed');

  await setSimulatorToggle(page, 'Store reachable', false);
  await getButton(page, /^Unlock Pro/).click();
  await captureScreen(page, 'pro-unreachable');

  await operateSimulator(page, async (panel) => {
    await panel.getByLabel('Store reachable').check();
    await panel.getByLabel('Next payment').selectOption('pending');
  });
  await getButton(page, /^Unlock Pro/).click();
  await captureScreen(page, 'pro-pending');

  await pressSimulatorButton(page, 'Complete the pending payment');
  await captureScreen(page, 'pro-unlocked');
});

test('Folder Style after process death', async ({ page }) => {
  await openSampleFolder(page);
  await openFolderStyle(page);
  await selectBackgroundKind(page, 'Image');
  await captureScreen(page, 'style-before-picker');

  await page.goto('/');
  await expect(page.getByText('Continue editing?')).toBeVisible({ timeout: 240_000 });
  await expect(page.getByText('Lisbon trip').first()).toBeVisible();
  await captureScreen(page, 'draft-recovery');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, /^Choose an image/)).toBeVisible();
});
