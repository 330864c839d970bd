import { formatCount, formatNumber } from '../format';

export type SyncCounts = { addedCount: number; removedCount: number };

export type SyncResult = SyncCounts & { syncedPlaylistCount: number; failedPlaylistCount: number };

/** For example "3 added, 1 removed". */
export function describeSyncResult(result: SyncResult): string {
  const { addedCount, removedCount, syncedPlaylistCount, failedPlaylistCount } = result;
  if (syncedPlaylistCount === 0) {
    return "Couldn't sync. Nothing was changed.";
  }
  const counts = `${formatNumber(addedCount)} added, ${formatNumber(removedCount)} removed`;
  return failedPlaylistCount === 0 ? counts : `${counts}. ${formatCount(failedPlaylistCount, 'playlist')} didn't sync.`;
}
