import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/durations';
import type { Clock } from '@/ports/clock';
import type { Dependencies } from '@/ports/dependencies';

import { refreshQueries } from './query-client';
import { BADGE_COUNTS_QUERY_KEY } from './use-badge-count';
import { CACHED_ICONS_QUERY_KEY, INSTALLED_APPS_QUERY_KEY, LIVE_ICONS_QUERY_KEY } from './use-installed-apps';
import { NOTIFICATION_ACCESS_QUERY_KEY } from './use-notification-access';

/** Midnight is a minute boundary too. React Native suspends timers in the background, so no tick runs there. */
function subscribeToMinuteBoundaries(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (clock.getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      listener();
      scheduleTick();
    }, delayMs);
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Refreshes the apps, icons and badges on screen when a package, a notification or the time changes. */
export function startAppQueryRefresh(
  queryClient: QueryClient,
  { clock, installedApps, notificationBadges }: Pick<Dependencies, 'clock' | 'installedApps' | 'notificationBadges'>,
): () => void {
  function refreshKeys(...queryKeys: QueryKey[]): void {
    for (const queryKey of queryKeys) {
      void refreshQueries(queryClient, queryKey);
    }
  }
  const unsubscribeFunctions = [
    installedApps.subscribeToChanges(() =>
      refreshKeys(INSTALLED_APPS_QUERY_KEY, LIVE_ICONS_QUERY_KEY, CACHED_ICONS_QUERY_KEY),
    ),
    notificationBadges.subscribeToChanges(() => refreshKeys(BADGE_COUNTS_QUERY_KEY, NOTIFICATION_ACCESS_QUERY_KEY)),
    subscribeToMinuteBoundaries(clock, () => refreshKeys(LIVE_ICONS_QUERY_KEY)),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
