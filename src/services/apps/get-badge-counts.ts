import { selectBadgeCounts } from '@/database/app-shortcuts';
import { selectSettings } from '@/database/settings';
import type { Dependencies } from '@/ports/dependencies';

/** The badge of every item that has one, by item id. No notification is read while badges are off. */
export async function getBadgeCounts({
  database,
  notificationBadges,
}: Pick<Dependencies, 'database' | 'notificationBadges'>): Promise<Map<string, number>> {
  const { badgesEnabled } = await selectSettings(database);
  return badgesEnabled ? selectBadgeCounts(database, await notificationBadges.listCounts()) : new Map();
}
