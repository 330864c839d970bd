import { selectActiveLinks, upsertPlaylistLink } from '@/database/playlist-links';
import { createPhaseOptions, type LongTaskOptions } from '@/domain/long-task';
import { markLinkFailed } from '@/domain/playlists/link-status';
import { loadAllPages } from '@/domain/playlists/load-all-pages';
import type { Playlist } from '@/domain/playlists/playlist';
import { requirePlaylistProblem, type PlaylistProblem } from '@/domain/playlists/playlist-errors';
import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import type { SyncCounts, SyncResult } from '@/domain/playlists/sync-result';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlDatabase } from '@/ports/sql-database';

import { applyPlaylist } from './apply-playlist';
import { rejectOnCancel } from './reject-on-cancel';
import { storeMissingThumbnails } from './store-missing-thumbnails';

export type SyncDependencies = Pick<Dependencies, 'database' | 'clock' | 'idGenerator' | 'playlistSource' | 'appFiles'>;

async function syncLink(
  dependencies: SyncDependencies,
  { link, playlists }: { link: PlaylistLink; playlists: readonly Playlist[] },
  options: LongTaskOptions,
): Promise<SyncCounts> {
  const { folderId, playlistId } = link;
  const requestedAt = dependencies.clock.getTime();
  const items = await loadAllPages(
    (pageToken) => rejectOnCancel(options.signal, () => dependencies.playlistSource.listItems(playlistId, pageToken)),
    createPhaseOptions(options, 0, 50).onProgress,
  );
  const title = playlists.find((playlist) => playlist.id === playlistId)?.title ?? link.title;
  const snapshot = { folderId, title, items, requestedAt };
  const counts = await applyPlaylist(dependencies, snapshot);
  await storeMissingThumbnails(dependencies, snapshot, createPhaseOptions(options, 50, 100));
  return counts;
}

function recordProblem(database: SqlDatabase, links: readonly PlaylistLink[], problem: PlaylistProblem): Promise<void> {
  return database.runTransaction(async (transaction) => {
    // The links are read again: one may have been synced or unlinked while the request was pending.
    for (const currentLink of await selectActiveLinks(transaction)) {
      if (links.some((link) => link.folderId === currentLink.folderId)) {
        await upsertPlaylistLink(transaction, markLinkFailed(currentLink, problem));
      }
    }
  });
}

/** Syncs `links` in order. A failed request is recorded on its links and leaves their videos as they were. */
export async function syncPlaylists(
  dependencies: SyncDependencies,
  links: readonly PlaylistLink[],
  options: LongTaskOptions = {},
): Promise<SyncResult> {
  const { database, playlistSource } = dependencies;
  const result = { addedCount: 0, removedCount: 0, syncedPlaylistCount: 0 };
  const percentPerLink = 100 / links.length;
  let playlists: Playlist[] | undefined;
  for (const [index, link] of links.entries()) {
    try {
      playlists ??= await rejectOnCancel(options.signal, () => playlistSource.listPlaylists());
      const linkOptions = createPhaseOptions(options, index * percentPerLink, (index + 1) * percentPerLink);
      const counts = await syncLink(dependencies, { link, playlists }, linkOptions);
      result.addedCount += counts.addedCount;
      result.removedCount += counts.removedCount;
      result.syncedPlaylistCount++;
    } catch (error) {
      const problem = requirePlaylistProblem(error);
      if (problem === 'playlistUnavailable' || problem === 'unexpectedResponse') {
        await recordProblem(database, [link], problem);
      } else {
        // The account or the connection is at fault, so the remaining links would fail in the same way.
        await recordProblem(database, links.slice(index), problem);
        break;
      }
    }
  }
  return { ...result, failedPlaylistCount: links.length - result.syncedPlaylistCount };
}

export async function syncAllPlaylists(dependencies: SyncDependencies, options?: LongTaskOptions): Promise<SyncResult> {
  return syncPlaylists(dependencies, await selectActiveLinks(dependencies.database), options);
}
