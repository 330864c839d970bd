import { splitIntoBatches } from '@/domain/long-task';
import type { PlaylistItem } from '@/domain/playlists/playlist';
import type { PlaylistEntry } from '@/domain/playlists/playlist-link';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { listJsonFields, selectJsonObjects } from './select-json-array';

const BATCH_SIZE = 1_000;

export type SyncedVideo = { itemId: string; entryId: string; thumbnailRef: string | null };

export function selectEntryTitles(
  reader: SqlReader,
  folderId: string,
): Promise<Pick<PlaylistEntry, 'entryId' | 'upstreamTitle'>[]> {
  const sql = 'SELECT * FROM playlistEntries WHERE folderId = $folderId';
  return selectJsonObjects(reader, { fields: listJsonFields(['entryId', 'upstreamTitle']), sql }, { folderId });
}

/** The children of `folderId` that sync still manages, in manual order. */
export function selectSyncedVideos(reader: SqlReader, folderId: string): Promise<SyncedVideo[]> {
  const sql = `SELECT id AS itemId, sourceRef AS entryId, thumbnailRef FROM items
    WHERE parentId = $folderId AND source = 'playlist' ORDER BY type <> 'folder', sortIndex`;
  const fields = listJsonFields(['itemId', 'entryId', 'thumbnailRef']);
  return selectJsonObjects(reader, { fields, sql }, { folderId });
}

export async function upsertPlaylistEntries(
  transaction: SqlTransaction,
  folderId: string,
  upstreamItems: readonly PlaylistItem[],
): Promise<void> {
  for (const batch of splitIntoBatches(upstreamItems, BATCH_SIZE)) {
    await transaction.execute(
      `INSERT OR REPLACE INTO playlistEntries (folderId, entryId, videoId, upstreamTitle)
       SELECT $folderId, value ->> 0, value ->> 1, value ->> 2 FROM json_each($rows)`,
      { folderId, rows: JSON.stringify(batch.map(({ entryId, videoId, title }) => [entryId, videoId, title])) },
    );
  }
}

export async function deletePlaylistEntries(
  transaction: SqlTransaction,
  folderId: string,
  entryIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    'DELETE FROM playlistEntries WHERE folderId = $folderId AND entryId IN (SELECT value FROM json_each($entryIds))',
    { folderId, entryIds: JSON.stringify(entryIds) },
  );
}

export async function updateThumbnailRefs(transaction: SqlTransaction, videos: readonly SyncedVideo[]): Promise<void> {
  await transaction.execute(
    'UPDATE items SET thumbnailRef = batch.value ->> 1 FROM json_each($rows) AS batch WHERE items.id = batch.value ->> 0',
    { rows: JSON.stringify(videos.map(({ itemId, thumbnailRef }) => [itemId, thumbnailRef])) },
  );
}
