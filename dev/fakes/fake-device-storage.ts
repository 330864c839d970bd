import type { DeviceStorage } from '@/ports/device-storage';

import type { FakePlatform } from './fake-platform';

export type FakeDeviceStorage = DeviceStorage;

export function createFakeDeviceStorage(_platform: FakePlatform): FakeDeviceStorage {
  return { hasPermission: async () => false };
}
