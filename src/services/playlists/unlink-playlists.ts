import { selectSyncedVideos } from '@/database/playlist-entries';
import { deletePlaylistLinks, selectLinkKeys } from '@/database/playlist-links';
import { selectChildIds } from '@/database/select-children';
import { selectItemsByIds } from '@/database/select-items';
import { moveSubtreesToTrash } from '@/database/trash';
import type { Item } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlReader } from '@/ports/sql-database';

type UnlinkDependencies = Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>;

/** The folder itself when it holds only synced videos. Otherwise those videos, so that the user's own items stay. */
async function selectSyncedContentIds(reader: SqlReader, folder: Item): Promise<string[]> {
  const videos = await selectSyncedVideos(reader, folder.id);
  const childIds = await selectChildIds(reader, folder);
  return childIds.length === videos.length ? [folder.id] : videos.map((video) => video.itemId);
}

/** Stops syncing `folderIds`. Their videos become ordinary shortcuts, and move to Trash unless `keepsVideos`. */
export function unlinkPlaylists(
  { database, clock, idGenerator }: UnlinkDependencies,
  { folderIds, keepsVideos }: { folderIds: readonly string[]; keepsVideos: boolean },
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const contentIdLists: string[][] = [];
    for (const folder of keepsVideos ? [] : await selectItemsByIds(transaction, folderIds)) {
      contentIdLists.push(await selectSyncedContentIds(transaction, folder));
    }
    await deletePlaylistLinks(transaction, folderIds);
    const itemIds = contentIdLists.flat();
    if (itemIds.length > 0) {
      await moveSubtreesToTrash(transaction, {
        itemIds,
        deletionId: idGenerator.createId(),
        deletedAt: clock.getTime(),
      });
    }
  });
}

/** Unlinks every playlist, then revokes and deletes the token. */
export async function disconnectAccount(
  dependencies: UnlinkDependencies & Pick<Dependencies, 'playlistAuth'>,
  { keepsVideos }: { keepsVideos: boolean },
): Promise<{ isRevoked: boolean }> {
  const folderIds = (await selectLinkKeys(dependencies.database)).map((link) => link.folderId);
  await unlinkPlaylists(dependencies, { folderIds, keepsVideos });
  return dependencies.playlistAuth.disconnect();
}
