import { expect, type Locator, type Page } from '@playwright/test';

/** Opens `path` on the fake phone and waits for startup. Each test has its own empty phone. */
export async function launchApp(page: Page, path = '/') {
  await page.goto(path);
  await expect(page.getByRole('heading').filter({ visible: true }).first()).toBeVisible({ timeout: 240_000 });
}

/** Opens the simulator panel, runs `operatePanel` on it and closes it again. */
export async function operateSimulator(page: Page, operatePanel: (panel: Locator) => Promise<unknown>) {
  const tab = page.getByRole('button', { name: 'Simulator', exact: true });
  const panel = page.getByRole('complementary', { name: 'Simulator panel' });
  await tab.dispatchEvent('click');
  await operatePanel(panel);
  if (await panel.isVisible()) {
    await tab.dispatchEvent('click');
  }
}

export async function loadSampleLayout(page: Page) {
  await operateSimulator(page, async (panel) => {
    await panel.getByRole('button', { name: 'Load sample layout' }).click();
    await expect(panel).toBeHidden();
  });
}

/** The topmost visible button with that name. A string matches the whole name. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
}

/** Answers the file picker that `openPicker` opens. */
export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<unknown>,
  files: Parameters<Page['setInputFiles']>[1],
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}
