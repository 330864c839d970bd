import { getAppKey, type InstalledApp } from '../installed-app';

/** The `installedAt` of every app that a scan has seen, by `getAppKey`. `null` when only a previous phone listed it. */
export type KnownApps = ReadonlyMap<string, number | null>;

/** Two phones can report equal times for their many system apps, so a majority alone would miss some transfers. */
const MIN_TRANSFERRED_APP_COUNT = 10;

/** True on a phone's first scan: nothing is known, or a transfer from another phone installed the apps anew. */
export function isBaselineScan(apps: readonly InstalledApp[], knownApps: KnownApps): boolean {
  const recordedApps = apps.filter((app) => typeof knownApps.get(getAppKey(app)) === 'number');
  const changedCount = recordedApps.filter((app) => app.installedAt !== knownApps.get(getAppKey(app))).length;
  return knownApps.size === 0 || changedCount > recordedApps.length / 2 || changedCount >= MIN_TRANSFERRED_APP_COUNT;
}

/** An app of the previous phone that this phone lists for the first time. */
export function isRestoredApp(app: InstalledApp, knownApps: KnownApps): boolean {
  return knownApps.get(getAppKey(app)) === null;
}

/** An app that returns with its old `installedAt`, as one on a memory card does after boot, is not new. */
export function isNewInstallation(app: InstalledApp, knownApps: KnownApps): boolean {
  const knownInstalledAt = knownApps.get(getAppKey(app));
  return knownInstalledAt === undefined || (knownInstalledAt !== null && app.installedAt > knownInstalledAt);
}
