import type { HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import type { Dependencies } from '@/ports/dependencies';

import { buildDynamicShortcuts, buildPinnedShortcuts } from './build-shortcuts';
import { buildWidgetSnapshot, type SnapshotDependencies } from './build-widget-snapshot';
import { reconcileWidgets } from './reconcile-widgets';

type HomeScreenWriter = { refreshWidgets(): Promise<void>; refreshShortcuts(): Promise<void> };

/** Sends the launcher only what differs from this writer's last successful write. */
export function createHomeScreenWriter(
  dependencies: SnapshotDependencies & Pick<Dependencies, 'shortcutManager'>,
  theme: HomeScreenTheme,
): HomeScreenWriter {
  const { shortcutManager, widgetManager } = dependencies;
  const writtenJsonByKey = new Map<string, string>();

  /** `write` resolves to false when the launcher did not take the value. */
  async function writeIfChanged(key: string, value: unknown, write: () => Promise<boolean | void>): Promise<void> {
    const json = JSON.stringify(value);
    if (writtenJsonByKey.get(key) !== json && (await write()) !== false) {
      writtenJsonByKey.set(key, json);
    }
  }

  return {
    async refreshWidgets() {
      for (const { widgetId, settings } of await reconcileWidgets(dependencies)) {
        const snapshot = await buildWidgetSnapshot(dependencies, { settings, theme });
        await writeIfChanged(`widget:${widgetId}`, snapshot, () => widgetManager.writeSnapshot(widgetId, snapshot));
      }
    },
    async refreshShortcuts() {
      const dynamicShortcuts = await buildDynamicShortcuts(dependencies, theme);
      await writeIfChanged('dynamic', dynamicShortcuts, () => shortcutManager.setDynamicShortcuts(dynamicShortcuts));
      const pinnedShortcuts = await buildPinnedShortcuts(dependencies, theme);
      await writeIfChanged('pinned', pinnedShortcuts, () => shortcutManager.updateShortcuts(pinnedShortcuts));
    },
  };
}
