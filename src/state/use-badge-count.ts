import { useQuery } from '@tanstack/react-query';

import type { Item } from '@/domain/item';
import { getBadgeCounts } from '@/services/apps/get-badge-counts';

import { useDependencies } from './dependencies-context';
import { DATABASE_QUERY_KEY } from './query-client';

export const BADGE_COUNTS_QUERY_KEY = [DATABASE_QUERY_KEY, 'badgeCounts'];

/** An app's notification count, or the sum for a folder's subtree. Every cell reads the same query. */
export function useBadgeCount(item: Item): number {
  const dependencies = useDependencies();
  const { data: badgeCount = 0 } = useQuery({
    queryKey: BADGE_COUNTS_QUERY_KEY,
    queryFn: () => getBadgeCounts(dependencies),
    select: (counts) => counts.get(item.id) ?? 0,
  });
  return badgeCount;
}
