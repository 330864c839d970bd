import type { WidgetSnapshot } from '@/domain/home-screen/widget-snapshot';
import type { WidgetManager } from '@/ports/widget-manager';

import { serializeForLauncher } from './serialize-for-launcher';
import { requireWidgetsModule } from '../../modules/home-screen/home-screen-module';

export function createAndroidWidgetManager(): WidgetManager {
  const widgets = requireWidgetsModule();
  return {
    listWidgetIds: () => widgets.listWidgetIds(),
    async readSnapshotSettings(widgetId) {
      const snapshotJson = await widgets.readSnapshot(widgetId);
      return snapshotJson === null ? null : (JSON.parse(snapshotJson) as WidgetSnapshot).settings;
    },
    writeSnapshot: (widgetId, snapshot) => widgets.writeSnapshot(widgetId, serializeForLauncher(snapshot)),
    getScreenMetrics: () => widgets.getScreenMetrics(),
    isPinningSupported: () => widgets.isPinningSupported(),
    requestPin: (snapshot) => widgets.requestPin(serializeForLauncher(snapshot)),
    subscribeToChanges(listener) {
      const subscription = widgets.addListener('onWidgetsChanged', listener);
      return () => subscription.remove();
    },
    showHomeScreen: () => widgets.showHomeScreen(),
  };
}
