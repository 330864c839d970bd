import { isBaselineScan } from './compare-scan';
import type { InstalledApp } from '../installed-app';

function createScan(appCount: number, changedCount: number): InstalledApp[] {
  return Array.from({ length: appCount }, (_, index) => ({
    packageName: `com.example.app${index}`,
    profileId: null,
    label: `App ${index}`,
    category: null,
    iconUri: null,
    installedAt: index < changedCount ? 2000 : 1000,
  }));
}

test.each([
  [8, 4, false],
  [8, 5, true],
  [100, 9, false],
  [100, 10, true],
])('appCount=%i with changedCount=%i install times yields isBaseline=%s', (appCount, changedCount, expected) => {
  const knownApps = new Map(createScan(appCount, 0).map((app) => [app.packageName, app.installedAt]));

  expect(isBaselineScan(createScan(appCount, changedCount), knownApps)).toBe(expected);
});
