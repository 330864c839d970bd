import type { Page } from '@playwright/test';

import { operateSimulator } from './preview';

export function pressSimulatorButton(page: Page, name: string) {
  return operateSimulator(page, (panel) => panel.getByRole('button', { name }).click());
}

export function setSimulatorToggle(page: Page, label: string, isChecked: boolean) {
  return operateSimulator(page, (panel) => panel.getByLabel(label, { exact: true }).setChecked(isChecked));
}

export function selectSimulatorOption(page: Page, label: string, option: string) {
  return operateSimulator(page, (panel) => panel.getByLabel(label, { exact: true }).selectOption(option));
}
