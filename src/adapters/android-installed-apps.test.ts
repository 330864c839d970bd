import { AppScanError } from '@/domain/installed-app';

import { createAndroidInstalledApps } from './android-installed-apps';

const mockNativeModule = {
  listApps: jest.fn(),
  listLiveIcons: jest.fn(),
  launchApp: jest.fn(),
  addListener: jest.fn(),
};

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

const NATIVE_APP = {
  packageName: 'com.spotify.music',
  profileId: '10',
  label: 'Spotify',
  category: 1,
  iconUri: 'file:///data/icons/a.png',
  installedAt: 1_000,
};

beforeEach(() => jest.resetAllMocks());

test('converts a native app', async () => {
  mockNativeModule.listApps.mockResolvedValue([NATIVE_APP]);

  expect(await createAndroidInstalledApps().listApps()).toEqual([{ ...NATIVE_APP, category: 'audio' }]);
});

test.each([
  [-1, null],
  [0, 'game'],
  [8, 'accessibility'],
  [9, null],
])('converts category %d to %s', async (category, expectedCategory) => {
  mockNativeModule.listApps.mockResolvedValue([{ ...NATIVE_APP, category }]);

  expect(await createAndroidInstalledApps().listApps()).toMatchObject([{ category: expectedCategory }]);
});

test('labels an app with a blank label by its package name', async () => {
  mockNativeModule.listApps.mockResolvedValue([{ ...NATIVE_APP, label: ' ' }]);

  expect(await createAndroidInstalledApps().listApps()).toMatchObject([{ label: 'com.spotify.music' }]);
});

test.each(['app.homeorganizer', 'android'])('omits the package %s', async (packageName) => {
  mockNativeModule.listApps.mockResolvedValue([{ ...NATIVE_APP, packageName }]);

  expect(await createAndroidInstalledApps().listApps()).toEqual([]);
});

test('rejects with AppScanError when the native list fails', async () => {
  mockNativeModule.listApps.mockRejectedValue(new Error('DeadObjectException'));

  await expect(createAndroidInstalledApps().listApps()).rejects.toBeInstanceOf(AppScanError);
});

test('requests live icons for the local time', async () => {
  mockNativeModule.listLiveIcons.mockResolvedValue([]);

  await createAndroidInstalledApps().listLiveIcons(new Date(2027, 0, 31, 23, 59).getTime());

  expect(mockNativeModule.listLiveIcons).toHaveBeenCalledWith({ dayOfMonth: 31, hour: 23, minute: 59 });
});

test('omits a live icon that could not be drawn', async () => {
  mockNativeModule.listLiveIcons.mockResolvedValue([
    { packageName: 'com.example.clock', profileId: null, iconUri: null },
    { packageName: 'com.example.calendar', profileId: null, iconUri: 'file:///data/icons/b.png' },
  ]);

  expect(await createAndroidInstalledApps().listLiveIcons(0)).toEqual([
    { packageName: 'com.example.calendar', profileId: null, iconUri: 'file:///data/icons/b.png' },
  ]);
});

test('launches an app in its profile', async () => {
  await createAndroidInstalledApps().launchApp({ packageName: 'com.spotify.music', profileId: '10' });

  expect(mockNativeModule.launchApp).toHaveBeenCalledWith('com.spotify.music', '10');
});

test('subscribes to package events', () => {
  const listener = jest.fn();

  createAndroidInstalledApps().subscribeToChanges(listener);

  expect(mockNativeModule.addListener).toHaveBeenCalledWith('onPackagesChanged', listener);
});

test('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  mockNativeModule.addListener.mockReturnValue({ remove });
  const unsubscribe = createAndroidInstalledApps().subscribeToChanges(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
