import { selectAppShortcutLocations, updateInstalledFlags, updateStaleProfileIds } from '@/database/app-shortcuts';
import { recordBaseline, selectKnownApps, upsertKnownApps } from '@/database/known-apps';
import { resolveFolderId } from '@/database/select-items';
import { selectSettings } from '@/database/settings';
import { isBaselineScan, isNewInstallation, isRestoredApp } from '@/domain/apps/compare-scan';
import { createAppDraft } from '@/domain/apps/create-app-draft';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlDatabase, SqlTransaction } from '@/ports/sql-database';

import { appendItem } from '../append-items';
import { ensureDefaultFolder } from '../default-folders/ensure-default-folder';

type ReconcileDependencies = Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>;

/** Flags each app shortcut by whether `apps` lists its app. No phone has zero apps, so an empty list changes nothing. */
export async function refreshInstalledFlags(database: SqlDatabase, apps: readonly InstalledApp[]): Promise<void> {
  if (apps.length === 0) {
    return;
  }
  const workApps = apps.filter((app) => app.profileId !== null);
  await database.runTransaction(async (transaction) => {
    await updateStaleProfileIds(transaction, workApps);
    await updateInstalledFlags(transaction, apps.map(getAppKey));
  });
}

async function autoAddApps(
  dependencies: ReconcileDependencies,
  transaction: SqlTransaction,
  apps: readonly InstalledApp[],
): Promise<void> {
  const { autoAddMode, autoAddFolderId } = await selectSettings(transaction);
  if (autoAddMode === 'off') {
    return;
  }
  const keysWithShortcut = new Set((await selectAppShortcutLocations(transaction)).map(getAppKey));
  for (const app of apps.filter((candidate) => !keysWithShortcut.has(getAppKey(candidate)))) {
    const parentId =
      autoAddMode === 'category'
        ? await ensureDefaultFolder(dependencies, transaction, app)
        : await resolveFolderId(transaction, autoAddFolderId);
    await appendItem(dependencies, transaction, { parentId, draft: createAppDraft(app, 'appScan') });
  }
}

/** Updates the library from `apps`, the result of one scan. A phone's first scan only records a baseline. */
export async function reconcileInstalledApps(
  dependencies: ReconcileDependencies,
  apps: readonly InstalledApp[],
): Promise<void> {
  const { database } = dependencies;
  await refreshInstalledFlags(database, apps);
  const knownApps = await selectKnownApps(database);
  if (isBaselineScan(apps, knownApps)) {
    await database.runTransaction((transaction) => recordBaseline(transaction, apps), 'bookkeeping');
    return;
  }
  const newApps = apps.filter((app) => isNewInstallation(app, knownApps));
  if (newApps.length > 0) {
    await database.runTransaction((transaction) => autoAddApps(dependencies, transaction, newApps));
  }
  // Recorded last, so that the next scan repeats an auto-add that failed. It skips an app that has a shortcut.
  const unrecordedApps = [...newApps, ...apps.filter((app) => isRestoredApp(app, knownApps))];
  if (unrecordedApps.length > 0) {
    await database.runTransaction((transaction) => upsertKnownApps(transaction, unrecordedApps), 'bookkeeping');
  }
}
