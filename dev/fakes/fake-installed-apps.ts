import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/domain/create-emitter';
import { AppScanError, getAppKey, type InstalledApp } from '@/domain/installed-app';
import type { InstalledApps } from '@/ports/installed-apps';

import type { FakePlatform } from './fake-platform';
import { drawAppIcon, drawLiveIcon } from '../sample/draw-app-icon';
import { PREINSTALLED_APPS, UNINSTALLED_APP, type SampleApp } from '../sample/sample-apps';

export type FakeApp = InstalledApp & { isOnMemoryCard: boolean };

type FakeAppsState = {
  apps: FakeApp[];
  /** Their icons stay in the cache. */
  uninstalledApps: FakeApp[];
  /** False hides the apps on the memory card, as in the first seconds after boot. */
  areMemoryCardAppsAvailable: boolean;
  isScanFailing: boolean;
};

/** `isSilent` omits the package event, as Android does while this app is closed. */
type EventOptions = { isSilent?: boolean };

/** Each `appKey` is a value of `getAppKey`: the package name, for an app in the personal profile. */
export type FakeInstalledApps = InstalledApps & {
  store: StoreApi<FakeAppsState>;
  installApp(app: SampleApp, options?: EventOptions): void;
  uninstallApp(appKey: string, options?: EventOptions): void;
  updateApp(appKey: string, changes: { label?: string; iconColor?: string }): void;
  /** Replaces every app, without a package event. */
  setApps(apps: readonly SampleApp[]): void;
  setMemoryCardAppsAvailable(areAvailable: boolean): void;
  setScanFailing(isFailing: boolean): void;
};

function createFakeApp(app: SampleApp, installedAt: number): FakeApp {
  const fields = { profileId: null, category: null, isOnMemoryCard: false, installedAt, ...app };
  return { iconUri: drawAppIcon(fields), ...fields };
}

export function createFakeInstalledApps({ activityLog, clock }: FakePlatform): FakeInstalledApps {
  const packageEvents = createEmitter();
  const store = createStore<FakeAppsState>(() => ({
    apps: PREINSTALLED_APPS.map((app) => createFakeApp(app, 0)),
    uninstalledApps: [createFakeApp(UNINSTALLED_APP, 0)],
    areMemoryCardAppsAvailable: true,
    isScanFailing: false,
  }));

  function getLaunchableApps(): FakeApp[] {
    const { apps, areMemoryCardAppsAvailable } = store.getState();
    return apps.filter((app) => areMemoryCardAppsAvailable || !app.isOnMemoryCard);
  }

  function getOtherApps(appKey: string): FakeApp[] {
    return store.getState().apps.filter((app) => getAppKey(app) !== appKey);
  }

  function changePackages(changes: Partial<FakeAppsState>, { isSilent }: EventOptions = {}): void {
    store.setState(changes);
    if (!isSilent) {
      packageEvents.emit();
    }
  }

  return {
    store,
    async listApps() {
      if (store.getState().isScanFailing) {
        throw new AppScanError('isScanFailing');
      }
      return getLaunchableApps().map(({ isOnMemoryCard, ...app }) => app);
    },
    async listLiveIcons(time) {
      return getLaunchableApps().flatMap((app) => {
        const iconUri = drawLiveIcon(app, new Date(time));
        return iconUri === null ? [] : [{ packageName: app.packageName, profileId: app.profileId, iconUri }];
      });
    },
    async listCachedIcons() {
      const { apps, uninstalledApps } = store.getState();
      const appsByKey = new Map([...uninstalledApps, ...apps].map((app) => [getAppKey(app), app]));
      return [...appsByKey.values()].flatMap(({ packageName, profileId, iconUri }) =>
        iconUri === null ? [] : [{ packageName, profileId, iconUri }],
      );
    },
    async launchApp(identity) {
      const app = getLaunchableApps().find((candidate) => getAppKey(candidate) === getAppKey(identity));
      if (app !== undefined) {
        activityLog.addEntry(`Launched ${getAppKey(app)}`);
      }
      return app !== undefined;
    },
    subscribeToChanges: packageEvents.subscribe,
    installApp(sampleApp, options) {
      const app = createFakeApp(sampleApp, clock.getTime());
      changePackages({ apps: [...getOtherApps(getAppKey(app)), app] }, options);
    },
    uninstallApp(appKey, options) {
      const { apps, uninstalledApps } = store.getState();
      const removedApps = apps.filter((app) => getAppKey(app) === appKey);
      changePackages({ apps: getOtherApps(appKey), uninstalledApps: [...uninstalledApps, ...removedApps] }, options);
    },
    updateApp(appKey, { label, iconColor }) {
      const apps = store
        .getState()
        .apps.map((app) =>
          getAppKey(app) === appKey ? { ...app, label: label ?? app.label, iconUri: drawAppIcon(app, iconColor) } : app,
        );
      changePackages({ apps });
    },
    setApps: (apps) => store.setState({ apps: apps.map((app) => createFakeApp(app, 0)) }),
    setMemoryCardAppsAvailable: (areAvailable) => changePackages({ areMemoryCardAppsAvailable: areAvailable }),
    setScanFailing: (isScanFailing) => store.setState({ isScanFailing }),
  };
}
