import { deleteWidgetConfigs, selectWidgetConfigs, upsertWidgetConfig } from '@/database/widget-configs';
import type { WidgetConfig, WidgetSettings } from '@/domain/home-screen/widget-settings';
import type { Dependencies } from '@/ports/dependencies';

type WidgetDependencies = Pick<Dependencies, 'database' | 'widgetManager'>;

/** `settings` is `null` while the widget is not configured. */
export type PlacedWidget = { widgetId: number; settings: WidgetSettings | null };

/** The widgets on the home screen. One that was just pinned or restored has its settings only in its snapshot. */
export async function listPlacedWidgets({ database, widgetManager }: WidgetDependencies): Promise<PlacedWidget[]> {
  const configs = await selectWidgetConfigs(database);
  const storedSettings = new Map(configs.map(({ widgetId, ...settings }) => [widgetId, settings]));
  return Promise.all(
    (await widgetManager.listWidgetIds()).map(async (widgetId) => ({
      widgetId,
      settings: storedSettings.get(widgetId) ?? (await widgetManager.readSnapshotSettings(widgetId)),
    })),
  );
}

/** Makes the stored configurations match the home screen, which also changes while the app is closed. */
export async function reconcileWidgets(dependencies: WidgetDependencies): Promise<PlacedWidget[]> {
  const { database } = dependencies;
  // In this order, a configuration that is saved meanwhile is never taken for that of a removed widget.
  const storedIds = (await selectWidgetConfigs(database)).map(({ widgetId }) => widgetId);
  const widgets = await listPlacedWidgets(dependencies);

  const removedIds = storedIds.filter((storedId) => !widgets.some(({ widgetId }) => widgetId === storedId));
  const newConfigs = widgets.flatMap(({ widgetId, settings }): WidgetConfig[] =>
    settings === null || storedIds.includes(widgetId) ? [] : [{ ...settings, widgetId }],
  );
  if (removedIds.length > 0 || newConfigs.length > 0) {
    await database.runTransaction(async (transaction) => {
      await deleteWidgetConfigs(transaction, removedIds);
      for (const config of newConfigs) {
        await upsertWidgetConfig(transaction, config);
      }
    });
  }
  return widgets;
}
