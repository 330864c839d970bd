import type { Page } from '@playwright/test';

import { getButton } from './preview';

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}
