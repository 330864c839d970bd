import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

// The join omits a link whose folder is in Trash. Restoring the folder makes the link active again.
const SELECT_ACTIVE_LINKS = `SELECT folderId, playlistId, title, lastSyncedAt, status, failureReason
  FROM playlistLinks JOIN items ON items.id = playlistLinks.folderId`;

export function selectActiveLinks(reader: SqlReader): Promise<PlaylistLink[]> {
  return reader.selectRows<PlaylistLink>(`${SELECT_ACTIVE_LINKS} ORDER BY playlistLinks.rowid`);
}

export async function selectActiveLink(reader: SqlReader, folderId: string): Promise<PlaylistLink | null> {
  const [link] = await reader.selectRows<PlaylistLink>(`${SELECT_ACTIVE_LINKS} WHERE folderId = $folderId`, {
    folderId,
  });
  return link ?? null;
}

/** Every link, also those whose folder is in Trash. */
export function selectLinkKeys(reader: SqlReader): Promise<Pick<PlaylistLink, 'folderId' | 'playlistId'>[]> {
  return reader.selectRows('SELECT folderId, playlistId FROM playlistLinks');
}

export async function upsertPlaylistLink(transaction: SqlTransaction, link: PlaylistLink): Promise<void> {
  await transaction.execute(
    `INSERT INTO playlistLinks (folderId, playlistId, title, lastSyncedAt, status, failureReason)
     VALUES ($folderId, $playlistId, $title, $lastSyncedAt, $status, $failureReason)
     ON CONFLICT (folderId) DO UPDATE SET (title, lastSyncedAt, status, failureReason) =
       (excluded.title, excluded.lastSyncedAt, excluded.status, excluded.failureReason)`,
    link,
  );
}

/** Makes each folder an ordinary one: its link and entries go, and its videos become `manual`, also those in Trash. */
export async function deletePlaylistLinks(transaction: SqlTransaction, folderIds: readonly string[]): Promise<void> {
  if (folderIds.length === 0) {
    return;
  }
  const parameters = { folderIds: JSON.stringify(folderIds) };
  for (const tableName of ['playlistLinks', 'playlistEntries']) {
    await transaction.execute(
      `DELETE FROM ${tableName} WHERE folderId IN (SELECT value FROM json_each($folderIds))`,
      parameters,
    );
  }
  for (const tableName of ['items', 'trashedItems']) {
    await transaction.execute(
      `UPDATE ${tableName} SET source = 'manual', sourceRef = NULL
       WHERE source = 'playlist' AND parentId IN (SELECT value FROM json_each($folderIds))`,
      parameters,
    );
  }
}

/** A playlist link outlives its folder for as long as Trash can restore that folder. */
export async function deleteUnreachablePlaylistLinks(transaction: SqlTransaction): Promise<void> {
  for (const tableName of ['playlistLinks', 'playlistEntries']) {
    await transaction.execute(
      `DELETE FROM ${tableName}
       WHERE folderId NOT IN (SELECT id FROM items)
         AND folderId NOT IN (SELECT id FROM trashedItems WHERE type = 'folder')`,
    );
  }
}
