import { createAndroidNotificationBadges } from './android-notification-badges';

const mockNativeModule = { listNotifications: jest.fn(), addListener: jest.fn() };

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

const NOTIFICATION = {
  packageName: 'com.whatsapp',
  profileId: null,
  number: 0,
  canShowBadge: true,
  isGroupSummary: false,
  isOngoing: false,
};

test('counts each notification as its number, and at least as one', async () => {
  mockNativeModule.listNotifications.mockResolvedValue([NOTIFICATION, { ...NOTIFICATION, number: 4 }]);

  expect(await createAndroidNotificationBadges().listCounts()).toEqual([
    { packageName: 'com.whatsapp', profileId: null, count: 5 },
  ]);
});

test('counts the work-profile copy of an app separately', async () => {
  mockNativeModule.listNotifications.mockResolvedValue([NOTIFICATION, { ...NOTIFICATION, profileId: '10' }]);

  expect(await createAndroidNotificationBadges().listCounts()).toEqual([
    { packageName: 'com.whatsapp', profileId: null, count: 1 },
    { packageName: 'com.whatsapp', profileId: '10', count: 1 },
  ]);
});

test.each([{ canShowBadge: false }, { isGroupSummary: true }, { isOngoing: true }])(
  'ignores a notification with %j',
  async (fields) => {
    mockNativeModule.listNotifications.mockResolvedValue([{ ...NOTIFICATION, ...fields }]);

    expect(await createAndroidNotificationBadges().listCounts()).toEqual([]);
  },
);

test('subscribes to notification events', () => {
  const listener = jest.fn();

  createAndroidNotificationBadges().subscribeToChanges(listener);

  expect(mockNativeModule.addListener).toHaveBeenCalledWith('onNotificationsChanged', listener);
});
