import type { Layout } from '@/domain/backup/layout';
import { ROOT_FOLDER_ID } from '@/domain/item';
import { splitIntoBatches, type LongTaskOptions } from '@/domain/long-task';
import type { SqlTransaction } from '@/ports/sql-database';

import { deleteUnreachablePlaylistLinks } from './playlist-links';
import { requireFolder } from './select-items';
import { updateSettings } from './settings';
import { insertItems } from './write-items';

const ENTRY_BATCH_SIZE = 2_000;

async function deletePlaylists(transaction: SqlTransaction, folderIdQuery: string, parameters = {}): Promise<void> {
  await transaction.execute(`DELETE FROM playlistLinks WHERE folderId IN (${folderIdQuery})`, parameters);
  await transaction.execute(`DELETE FROM playlistEntries WHERE folderId IN (${folderIdQuery})`, parameters);
}

/** Replaces the link that a folder with the same id left behind when it went to Trash. */
export async function insertPlaylists(
  transaction: SqlTransaction,
  { playlistLinks, playlistEntries }: Pick<Layout, 'playlistLinks' | 'playlistEntries'>,
): Promise<void> {
  const links = JSON.stringify(playlistLinks);
  await deletePlaylists(transaction, "SELECT value ->> 'folderId' FROM json_each($links)", { links });
  await transaction.execute(
    `INSERT OR REPLACE INTO playlistLinks (folderId, playlistId, title, lastSyncedAt, status, failureReason)
     SELECT value ->> 'folderId', value ->> 'playlistId', value ->> 'title', value ->> 'lastSyncedAt',
       value ->> 'status', value ->> 'failureReason'
     FROM json_each($links)`,
    { links },
  );
  for (const batch of splitIntoBatches(playlistEntries, ENTRY_BATCH_SIZE)) {
    await transaction.execute(
      `INSERT OR REPLACE INTO playlistEntries (folderId, entryId, videoId, upstreamTitle)
       SELECT value ->> 'folderId', value ->> 'entryId', value ->> 'videoId', value ->> 'upstreamTitle'
       FROM json_each($entries)`,
      { entries: JSON.stringify(batch) },
    );
  }
}

/**
 * Overwrites the tree, its playlists and the layout settings with `layout`, whose items include the root. Trash,
 * widgets and device settings stay.
 */
export async function replaceLayout(
  transaction: SqlTransaction,
  layout: Layout,
  options: LongTaskOptions,
): Promise<void> {
  const { name } = await requireFolder(transaction, ROOT_FOLDER_ID);
  const items = layout.items.map((item) => (item.id === ROOT_FOLDER_ID ? { ...item, name } : item));
  // Without a WHERE clause, SQLite frees whole pages instead of updating each index for each row.
  await transaction.execute('DELETE FROM items');
  await insertItems(transaction, items, options);
  await deletePlaylists(transaction, 'SELECT id FROM items');
  await insertPlaylists(transaction, layout);
  await deleteUnreachablePlaylistLinks(transaction);
  await updateSettings(transaction, layout.settings);
}
