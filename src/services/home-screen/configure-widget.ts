import { requireFolder } from '@/database/select-items';
import { upsertWidgetConfig } from '@/database/widget-configs';
import type { HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import { assertValidGridSize, type WidgetConfig, type WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { Dependencies } from '@/ports/dependencies';

import { buildWidgetSnapshot, type SnapshotDependencies } from './build-widget-snapshot';

/** The commit makes the home screen refresh redraw the widget. */
export async function saveWidgetConfig(
  { database }: Pick<Dependencies, 'database'>,
  config: WidgetConfig,
): Promise<void> {
  assertValidGridSize(config);
  await database.runTransaction(async (transaction) => {
    await requireFolder(transaction, config.folderId);
    await upsertWidgetConfig(transaction, config);
  });
}

/** Asks the launcher to place a widget with `settings`. Resolves to false when it refuses. */
export async function pinWidget(
  dependencies: SnapshotDependencies,
  request: { settings: WidgetSettings; theme: HomeScreenTheme },
): Promise<boolean> {
  assertValidGridSize(request.settings);
  await requireFolder(dependencies.database, request.settings.folderId);
  return dependencies.widgetManager.requestPin(await buildWidgetSnapshot(dependencies, request));
}
