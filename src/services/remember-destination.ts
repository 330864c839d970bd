import { selectSettings, updateSettings } from '@/database/settings';
import type { SqlDatabase } from '@/ports/sql-database';

const MAX_RECENT_DESTINATION_COUNT = 6;

/** Makes `folderId` the first of the folder picker's recent destinations. */
export function rememberDestination(database: SqlDatabase, folderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { recentDestinationIds } = await selectSettings(transaction);
    const folderIds = [folderId, ...recentDestinationIds.filter((id) => id !== folderId)];
    await updateSettings(transaction, { recentDestinationIds: folderIds.slice(0, MAX_RECENT_DESTINATION_COUNT) });
  }, 'bookkeeping');
}
