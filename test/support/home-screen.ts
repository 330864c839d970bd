import { createDefaultWidgetSettings, type WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';
import { saveWidgetConfig } from '@/services/home-screen/configure-widget';
import { createHomeScreenTheme } from '@/state/create-home-screen-theme';

import type { TestDependencies } from './create-test-dependencies';

export const HOME_SCREEN_THEME = createHomeScreenTheme(null);

/** Places a widget and configures it, by default at 4 × 2. */
export async function placeWidget(dependencies: TestDependencies, folderId: string, changes?: Partial<WidgetSettings>) {
  const widgetId = dependencies.widgetManager.placeWidget();
  await saveWidgetConfig(dependencies, { ...createDefaultWidgetSettings(folderId), ...changes, widgetId });
  return widgetId;
}

export function getWidgetCells(snapshot: WidgetSnapshot | null) {
  return snapshot?.content.kind === 'grid' ? snapshot.content.cells : [];
}

/** The labels of a widget's cells, or its message and button. */
export function getWidgetTexts({ widgetManager }: TestDependencies, widgetId: number) {
  const snapshot = widgetManager.getSnapshot(widgetId);
  return snapshot?.content.kind === 'message'
    ? [snapshot.content.text, snapshot.content.button.label]
    : getWidgetCells(snapshot).map((cell) => cell.label);
}

export function getPinnedLabels({ shortcutManager }: TestDependencies) {
  return shortcutManager.store.getState().pinnedShortcuts.map((shortcut) => shortcut.label);
}
