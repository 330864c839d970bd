import {
  deletePlaylistEntries,
  selectEntryTitles,
  selectSyncedVideos,
  upsertPlaylistEntries,
} from '@/database/playlist-entries';
import { selectActiveLink, upsertPlaylistLink } from '@/database/playlist-links';
import { selectItemsByIds } from '@/database/select-items';
import { moveSubtreesToTrash } from '@/database/trash';
import { updateItems } from '@/database/write-items';
import type { ItemDraft } from '@/domain/item';
import { splitIntoBatches } from '@/domain/long-task';
import { createImportedName } from '@/domain/names';
import { planPlaylistChanges, type TitleChange } from '@/domain/playlists/plan-playlist-changes';
import { UNTITLED_PLAYLIST_NAME, UNTITLED_VIDEO_NAME, type PlaylistItem } from '@/domain/playlists/playlist';
import type { PlaylistLink } from '@/domain/playlists/playlist-link';
import type { SyncCounts } from '@/domain/playlists/sync-result';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlTransaction } from '@/ports/sql-database';

import { appendItems } from '../append-items';

const BATCH_SIZE = 1_000;

export type PlaylistSnapshot = {
  folderId: string;
  title: string;
  items: readonly PlaylistItem[];
  /** When the first page was requested. */
  requestedAt: number;
};

function createVideoDraft({ entryId, videoId, title }: PlaylistItem): ItemDraft {
  const name = createImportedName(title, UNTITLED_VIDEO_NAME);
  return { type: 'video', ...name, target: videoId, source: 'playlist', sourceRef: entryId };
}

/** Renames only the items whose name still derives from the previous title. The user edited the others. */
async function applyTitleChanges(
  transaction: SqlTransaction,
  { changes, fallbackName, updatedAt }: { changes: readonly TitleChange[]; fallbackName: string; updatedAt: number },
): Promise<void> {
  for (const batch of splitIntoBatches(changes, BATCH_SIZE)) {
    const changesByItemId = new Map(batch.map((change) => [change.itemId, change]));
    const items = await selectItemsByIds(transaction, [...changesByItemId.keys()]);
    const renamedItems = items.flatMap((item) => {
      const change = changesByItemId.get(item.id);
      return change !== undefined && item.name === createImportedName(change.previousTitle, fallbackName).name
        ? [{ ...item, ...createImportedName(change.title, fallbackName), updatedAt }]
        : [];
    });
    await updateItems(transaction, renamedItems);
  }
}

/** Whether a concurrent sync that started later has committed. A time in the future comes from a changed clock. */
function isSuperseded({ lastSyncedAt }: PlaylistLink, requestedAt: number, currentTime: number): boolean {
  return lastSyncedAt !== null && requestedAt < lastSyncedAt && lastSyncedAt <= currentTime;
}

/**
 * Makes a linked folder match `snapshot` in one transaction. The comparison is part of that transaction, so two
 * syncs at once add each video once. A folder that was unlinked or deleted meanwhile is left alone.
 */
export function applyPlaylist(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { folderId, title, items, requestedAt }: PlaylistSnapshot,
): Promise<SyncCounts> {
  const { database, clock, idGenerator } = dependencies;
  return database.runTransaction(async (transaction) => {
    const updatedAt = clock.getTime();
    const link = await selectActiveLink(transaction, folderId);
    if (link === null || isSuperseded(link, requestedAt, updatedAt)) {
      return { addedCount: 0, removedCount: 0 };
    }
    const { addedItems, titleChanges, removedItemIds, changedEntries, removedEntryIds } = planPlaylistChanges(items, {
      entries: await selectEntryTitles(transaction, folderId),
      videos: await selectSyncedVideos(transaction, folderId),
    });

    await deletePlaylistEntries(transaction, folderId, removedEntryIds);
    await upsertPlaylistEntries(transaction, folderId, changedEntries);
    if (removedItemIds.length > 0) {
      const deletionId = idGenerator.createId();
      await moveSubtreesToTrash(transaction, { itemIds: removedItemIds, deletionId, deletedAt: updatedAt });
    }
    for (const batch of splitIntoBatches(addedItems, BATCH_SIZE)) {
      await appendItems(dependencies, transaction, { parentId: folderId, drafts: batch.map(createVideoDraft) });
    }
    await applyTitleChanges(transaction, { changes: titleChanges, fallbackName: UNTITLED_VIDEO_NAME, updatedAt });
    if (title !== link.title) {
      const changes = [{ itemId: folderId, previousTitle: link.title, title }];
      await applyTitleChanges(transaction, { changes, fallbackName: UNTITLED_PLAYLIST_NAME, updatedAt });
    }
    await upsertPlaylistLink(transaction, {
      ...link,
      title,
      lastSyncedAt: requestedAt,
      status: 'ok',
      failureReason: null,
    });
    return { addedCount: addedItems.length, removedCount: removedItemIds.length };
  });
}
