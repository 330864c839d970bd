import type { InstalledApp } from '@/domain/installed-app';
import type { Dependencies } from '@/ports/dependencies';
import { reconcileInstalledApps, refreshInstalledFlags } from '@/services/apps/reconcile-installed-apps';

import { createCoalescedTask } from './create-coalesced-task';
import { combineStopFunctions, subscribeToLayoutCommits } from './task-subscriptions';

/** Android sends no package event to a stopped app, so the scan also runs at launch and on each return. */
export function startAppScan(dependencies: Dependencies): () => void {
  const { appLifecycle, database, installedApps } = dependencies;
  let scannedApps: InstalledApp[] = [];

  const scan = createCoalescedTask('appScan', async () => {
    scannedApps = await installedApps.listApps();
    await reconcileInstalledApps(dependencies, scannedApps);
  });
  // A shortcut that comes back from Trash or a backup carries the flag of another time or phone.
  const flagRefresh = createCoalescedTask('installedFlagRefresh', () => refreshInstalledFlags(database, scannedApps));

  const stopFunctions = [
    scan.stop,
    flagRefresh.stop,
    appLifecycle.subscribeToForeground(scan.request),
    installedApps.subscribeToChanges(scan.request),
    subscribeToLayoutCommits(database, flagRefresh.request),
  ];
  scan.request();
  return combineStopFunctions(stopFunctions);
}
