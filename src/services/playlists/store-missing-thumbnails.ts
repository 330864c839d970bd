import { selectSyncedVideos, updateThumbnailRefs, type SyncedVideo } from '@/database/playlist-entries';
import { splitIntoBatches, type LongTaskOptions } from '@/domain/long-task';
import { requirePlaylistProblem, type PlaylistProblem } from '@/domain/playlists/playlist-errors';
import type { Dependencies } from '@/ports/dependencies';

import type { PlaylistSnapshot } from './apply-playlist';
import { rejectOnCancel } from './reject-on-cancel';

/** Downloads that run in parallel and commit together. */
const BATCH_SIZE = 20;

type ThumbnailDependencies = Pick<Dependencies, 'database' | 'playlistSource' | 'appFiles'>;

type Download = { video: SyncedVideo; url: string };

/** A failed request is a result, so that it does not discard the rest of its batch. */
async function storeThumbnail(
  { playlistSource, appFiles }: ThumbnailDependencies,
  { video, url }: Download,
): Promise<{ video: SyncedVideo; problem: PlaylistProblem | null }> {
  try {
    const { bytes, extension } = await playlistSource.downloadThumbnail(url);
    const { reference } = await appFiles.writeBytes(bytes, extension);
    return { video: { ...video, thumbnailRef: reference }, problem: null };
  } catch (error) {
    return { video, problem: requirePlaylistProblem(error) };
  }
}

/** A video whose download fails keeps its glyph, and the next sync tries again. */
export async function storeMissingThumbnails(
  dependencies: ThumbnailDependencies,
  { folderId, items }: PlaylistSnapshot,
  { signal, onProgress }: LongTaskOptions,
): Promise<void> {
  const { database } = dependencies;
  const urlsByEntryId = new Map(items.map((item) => [item.entryId, item.thumbnailUrl]));
  const downloads = (await selectSyncedVideos(database, folderId)).flatMap((video) => {
    const url = urlsByEntryId.get(video.entryId);
    return video.thumbnailRef === null && url ? [{ video, url }] : [];
  });

  let completedCount = 0;
  for (const batch of splitIntoBatches(downloads, BATCH_SIZE)) {
    const results = await rejectOnCancel(signal, () =>
      Promise.all(batch.map((download) => storeThumbnail(dependencies, download))),
    );
    const storedVideos = results.filter(({ problem }) => problem === null).map(({ video }) => video);
    await database.runTransaction((transaction) => updateThumbnailRefs(transaction, storedVideos));
    // Without a connection, each further batch would only wait for its own timeout.
    if (results.some(({ problem }) => problem === 'offline' || problem === 'timeout')) {
      return;
    }
    completedCount += batch.length;
    onProgress?.({ completedCount, totalCount: downloads.length });
  }
}
