import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from './dependencies-context';
import { DEVICE_QUERY_KEY } from './query-client';

export const NOTIFICATION_ACCESS_QUERY_KEY = [DEVICE_QUERY_KEY, 'notificationAccess'];

/** Whether Android lets this app count notifications. */
export function useNotificationAccess(): UseQueryResult<boolean> {
  const { notificationBadges } = useDependencies();
  return useQuery({ queryKey: NOTIFICATION_ACCESS_QUERY_KEY, queryFn: () => notificationBadges.hasAccess() });
}
