import type { NotificationBadges } from '@/ports/notification-badges';

import type { FakePlatform } from './fake-platform';

export type FakeNotificationBadges = NotificationBadges;

export function createFakeNotificationBadges(_platform: FakePlatform): FakeNotificationBadges {
  return { hasAccess: async () => false };
}
