import { createStore, type StoreApi } from 'zustand/vanilla';

import { getAppKey, type AppIdentity, type BadgeCount } from '@/domain/installed-app';
import type { NotificationBadges } from '@/ports/notification-badges';

import type { FakePlatform } from './fake-platform';

export const ACCESS_RESPONSES = ['grant', 'deny', 'unavailable'] as const;

/** What happens on the system page. `unavailable` is a phone without that page. */
type AccessResponse = (typeof ACCESS_RESPONSES)[number];

type FakeBadgeState = { hasAccess: boolean; accessResponse: AccessResponse; counts: Record<string, BadgeCount> };

export type FakeNotificationBadges = NotificationBadges & {
  store: StoreApi<FakeBadgeState>;
  setAccess(hasAccess: boolean): void;
  setAccessResponse(accessResponse: AccessResponse): void;
  postNotifications(app: AppIdentity, count: number): void;
  clearNotifications(): void;
};

export function createFakeNotificationBadges({ activityLog, appLifecycle }: FakePlatform): FakeNotificationBadges {
  const store = createStore<FakeBadgeState>(() => ({ hasAccess: false, accessResponse: 'grant', counts: {} }));
  return {
    store,
    hasAccess: async () => store.getState().hasAccess,
    async openAccessSettings() {
      const { accessResponse } = store.getState();
      if (accessResponse === 'unavailable') {
        return false;
      }
      activityLog.addEntry('Opened notification access settings');
      store.setState({ hasAccess: accessResponse === 'grant' });
      appLifecycle.enterForeground();
      return true;
    },
    openAppInfo: async () => activityLog.addEntry('Opened app info'),
    async listCounts() {
      const { hasAccess, counts } = store.getState();
      return hasAccess ? Object.values(counts) : [];
    },
    subscribeToChanges: (listener) => store.subscribe(() => listener()),
    setAccess: (hasAccess) => store.setState({ hasAccess }),
    setAccessResponse: (accessResponse) => store.setState({ accessResponse }),
    postNotifications({ packageName, profileId }, addedCount) {
      const appKey = getAppKey({ packageName, profileId });
      const { counts } = store.getState();
      const count = (counts[appKey]?.count ?? 0) + addedCount;
      store.setState({ counts: { ...counts, [appKey]: { packageName, profileId, count } } });
    },
    clearNotifications: () => store.setState({ counts: {} }),
  };
}
