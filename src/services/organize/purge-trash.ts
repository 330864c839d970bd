import { deleteUnreachablePlaylistLinks } from '@/database/playlist-links';
import { deleteAllTrashedRows, deleteTrashedRows, deleteTrashedRowsUpTo } from '@/database/trash';
import { TRASH_RETENTION_MS, type TrashEntryKey } from '@/domain/trash';
import type { Dependencies } from '@/ports/dependencies';

// App-owned files and URI grants that lose their last reference here are released by their own cleanup tasks.

export function deleteTrashEntry(
  { database }: Pick<Dependencies, 'database'>,
  { deletionId, trashRootId }: TrashEntryKey,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteTrashedRows(transaction, { deletionId, trashRootId });
    await deleteUnreachablePlaylistLinks(transaction);
  });
}

export function emptyTrash({ database }: Pick<Dependencies, 'database'>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await deleteAllTrashedRows(transaction);
    await deleteUnreachablePlaylistLinks(transaction);
  });
}

export function deleteExpiredTrash({ database, clock }: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if ((await deleteTrashedRowsUpTo(transaction, clock.getTime() - TRASH_RETENTION_MS)) > 0) {
      await deleteUnreachablePlaylistLinks(transaction);
    }
  });
}
