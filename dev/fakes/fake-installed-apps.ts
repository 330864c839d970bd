import type { InstalledApps } from '@/ports/installed-apps';

import type { FakePlatform } from './fake-platform';

export type FakeInstalledApps = InstalledApps;

export function createFakeInstalledApps(_platform: FakePlatform): FakeInstalledApps {
  return { listApps: async () => [], launchApp: async () => false, subscribeToChanges: () => () => undefined };
}
