import { Linking } from 'react-native';

import { getAppKey, type BadgeCount } from '@/domain/installed-app';
import type { NotificationBadges } from '@/ports/notification-badges';

import {
  requireNotificationBadgesModule,
  type NativeNotification,
} from '../../modules/notification-badges/notification-badges-module';

/** A group summary repeats its children, and an ongoing notification, such as a player, marks nothing unread. */
function isCounted({ canShowBadge, isGroupSummary, isOngoing }: NativeNotification): boolean {
  return canShowBadge && !isGroupSummary && !isOngoing;
}

function countByApp(notifications: NativeNotification[]): BadgeCount[] {
  const countsByAppKey = new Map<string, BadgeCount>();
  for (const { packageName, profileId, number } of notifications.filter(isCounted)) {
    const appKey = getAppKey({ packageName, profileId });
    const count = (countsByAppKey.get(appKey)?.count ?? 0) + Math.max(1, number);
    countsByAppKey.set(appKey, { packageName, profileId, count });
  }
  return [...countsByAppKey.values()];
}

export function createAndroidNotificationBadges(): NotificationBadges {
  const nativeModule = requireNotificationBadgesModule();
  return {
    hasAccess: () => nativeModule.hasAccess(),
    openAccessSettings: () => nativeModule.openAccessSettings(),
    openAppInfo: () => Linking.openSettings(),
    listCounts: async () => countByApp(await nativeModule.listNotifications()),
    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onNotificationsChanged', listener);
      return () => subscription.remove();
    },
  };
}
