import { deletePlaylistLinks, selectActiveLinks, selectLinkKeys, upsertPlaylistLink } from '@/database/playlist-links';
import { resolveFolderId } from '@/database/select-items';
import { createImportedName } from '@/domain/names';
import { UNTITLED_PLAYLIST_NAME, type Playlist } from '@/domain/playlists/playlist';
import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import type { Dependencies } from '@/ports/dependencies';

import { appendItem } from '../append-items';

export type LinkRequest = { playlist: Pick<Playlist, 'id' | 'title'>; destinationId: string };

/** Creates the playlist's folder, still empty, in `destinationId`. A playlist that has a folder keeps it. */
export function linkPlaylist(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { playlist: { id: playlistId, title }, destinationId }: LinkRequest,
): Promise<PlaylistLink> {
  return dependencies.database.runTransaction(async (transaction) => {
    const activeLink = (await selectActiveLinks(transaction)).find((link) => link.playlistId === playlistId);
    if (activeLink !== undefined) {
      return activeLink;
    }
    // An earlier folder of this playlist is in Trash. If it is restored, it is an ordinary folder.
    const trashedLinks = (await selectLinkKeys(transaction)).filter((link) => link.playlistId === playlistId);
    await deletePlaylistLinks(
      transaction,
      trashedLinks.map((link) => link.folderId),
    );

    const folder = await appendItem(dependencies, transaction, {
      parentId: await resolveFolderId(transaction, destinationId),
      draft: { type: 'folder', ...createImportedName(title, UNTITLED_PLAYLIST_NAME) },
    });
    const link: PlaylistLink = {
      folderId: folder.id,
      playlistId,
      title,
      lastSyncedAt: null,
      status: 'ok',
      failureReason: null,
    };
    await upsertPlaylistLink(transaction, link);
    return link;
  });
}
