import type { InstalledApp } from '@/domain/installed-app';
import type { Dependencies } from '@/ports/dependencies';
import { createHomeScreenWriter } from '@/services/home-screen/create-home-screen-writer';
import { createHomeScreenTheme } from '@/state/create-home-screen-theme';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions } from './task-subscriptions';

/** Keeps widgets, quick links and the menu of the app's icon consistent with the library. */
export function startHomeScreenRefresh(dependencies: Dependencies): () => void {
  const { appLifecycle, configuration, database, deviceStorage, installedApps, widgetManager } = dependencies;

  // Every commit requests a refresh, and listing the apps is its one slow step.
  let cachedApps: Promise<InstalledApp[]> | null = null;
  function listApps(): Promise<InstalledApp[]> {
    cachedApps ??= installedApps.listApps().catch((error: unknown) => {
      cachedApps = null;
      throw error;
    });
    return cachedApps;
  }

  const writer = createHomeScreenWriter(
    { ...dependencies, installedApps: { ...installedApps, listApps } },
    createHomeScreenTheme(configuration.wallpaperColor),
  );
  // No delay: Android pauses timers as soon as the user leaves for the home screen.
  const tasks = [
    createCoalescedTask('widgetRefresh', writer.refreshWidgets),
    createCoalescedTask('shortcutRefresh', writer.refreshShortcuts),
  ];

  function requestRefresh(): void {
    tasks.forEach((task) => task.request());
  }

  function requestRefreshWithApps(): void {
    cachedApps = null;
    requestRefresh();
  }

  const stopFunctions = [
    // Bookkeeping commits count too: they change the recent folders and the order of a "recently opened" folder.
    database.subscribeToCommits(requestRefresh),
    widgetManager.subscribeToChanges(requestRefresh),
    deviceStorage.subscribeToVolumeChanges(requestRefresh),
    installedApps.subscribeToChanges(requestRefreshWithApps),
    appLifecycle.subscribeToForeground(requestRefreshWithApps),
    ...tasks.map((task) => task.stop),
  ];
  requestRefresh();
  return combineStopFunctions(stopFunctions);
}
