import { APPLICATION_ID } from '@/domain/application-id';
import { AppScanError, type AppCategory, type InstalledApp } from '@/domain/installed-app';
import { isPackageName } from '@/domain/targets/is-valid-target';
import type { InstalledApps } from '@/ports/installed-apps';

import {
  requireInstalledAppsModule,
  type NativeInstalledApp,
} from '../../modules/installed-apps/installed-apps-module';

/** Indexed by `ApplicationInfo.category`. */
const APP_CATEGORIES: AppCategory[] = [
  'game',
  'audio',
  'video',
  'image',
  'social',
  'news',
  'maps',
  'productivity',
  'accessibility',
];

/** The system package `android` has no dot, so it is not a valid target. */
function isShortcutTarget({ packageName }: NativeInstalledApp): boolean {
  return packageName !== APPLICATION_ID && isPackageName(packageName);
}

function convertApp(app: NativeInstalledApp): InstalledApp {
  return { ...app, label: app.label.trim() || app.packageName, category: APP_CATEGORIES[app.category] ?? null };
}

export function createAndroidInstalledApps(): InstalledApps {
  const nativeModule = requireInstalledAppsModule();
  return {
    async listApps() {
      try {
        return (await nativeModule.listApps()).filter(isShortcutTarget).map(convertApp);
      } catch (error) {
        throw new AppScanError(error);
      }
    },
    async listLiveIcons(time) {
      const date = new Date(time);
      const localTime = { dayOfMonth: date.getDate(), hour: date.getHours(), minute: date.getMinutes() };
      const icons = await nativeModule.listLiveIcons(localTime);
      return icons.flatMap(({ iconUri, ...app }) => (iconUri === null ? [] : [{ ...app, iconUri }]));
    },
    listCachedIcons: () => nativeModule.listCachedIcons(),
    launchApp: ({ packageName, profileId }) => nativeModule.launchApp(packageName, profileId),
    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onPackagesChanged', listener);
      return () => subscription.remove();
    },
  };
}
