import { searchApps } from './search-apps';
import type { InstalledApp } from '../installed-app';

function createApp(label: string, profileId: string | null = null): InstalledApp {
  return { label, profileId, packageName: 'com.example', category: null, iconUri: null, installedAt: 0 };
}

const APPS = ['Zoom', 'eBay', 'Météo France', 'Booking.com'].map((label) => createApp(label));

test.each([
  ['', ['Booking.com', 'eBay', 'Météo France', 'Zoom']],
  ['METEO', ['Météo France']],
  [' france  mét ', ['Météo France']],
  ['.com', ['Booking.com']],
  ['%', []],
])('the query "%s" finds %j', (query, expectedLabels) => {
  expect(searchApps(APPS, query).map((app) => app.label)).toEqual(expectedLabels);
});

test('lists a work-profile copy after the personal one', () => {
  const apps = [createApp('Gmail', '10'), createApp('Gmail')];

  expect(searchApps(apps, '').map((app) => app.profileId)).toEqual([null, '10']);
});
