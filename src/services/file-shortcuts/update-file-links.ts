import { selectFileTargets, selectTrashedFileLinks, updateTrashedFileLinks } from '@/database/file-shortcuts';
import { selectItemsByIds } from '@/database/select-items';
import { updateItems } from '@/database/write-items';
import { getFileExtension } from '@/domain/files/file-names';
import { applyFileLink, getFileInfo, isDirectoryShortcut, type FileLink } from '@/domain/files/file-shortcut';
import { guessMimeType } from '@/domain/files/mime-types';
import { createMoveResolver, type EntryMove, type MovedTarget } from '@/domain/files/resolve-moved-target';
import { parseStorageLocation } from '@/domain/files/storage-location';
import type { FileInfo, Item } from '@/domain/item';
import { splitIntoBatches } from '@/domain/long-task';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlTransaction } from '@/ports/sql-database';

const BATCH_SIZE = 500;

type LinkDependencies = Pick<Dependencies, 'database' | 'clock'>;

async function relinkItems(
  transaction: SqlTransaction,
  { itemIds, updatedAt }: { itemIds: readonly string[]; updatedAt: number },
  getLink: (item: Item) => FileLink | null | undefined,
): Promise<void> {
  const items = (await selectItemsByIds(transaction, itemIds)).flatMap((item) => {
    const link = getLink(item);
    return link ? applyFileLink(item, link, updatedAt) : [];
  });
  await updateItems(transaction, items);
}

/** An item that has been deleted meanwhile is skipped. */
export function updateFileLinks(
  { database, clock }: LinkDependencies,
  linksByItemId: ReadonlyMap<string, FileLink>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const itemIds of splitIntoBatches([...linksByItemId.keys()], BATCH_SIZE)) {
      await relinkItems(transaction, { itemIds, updatedAt: clock.getTime() }, (item) => linksByItemId.get(item.id));
    }
  });
}

function createMovedLink(fileInfo: FileInfo, { uri, displayName = fileInfo.displayName }: MovedTarget): FileLink {
  const hasNewType =
    !isDirectoryShortcut({ fileInfo }) && getFileExtension(displayName) !== getFileExtension(fileInfo.displayName);
  return {
    target: uri,
    fileInfo: {
      ...fileInfo,
      displayName,
      mimeType: hasNewType ? guessMimeType(displayName) : fileInfo.mimeType,
      relativePath: parseStorageLocation(uri)?.relativePath ?? null,
    },
  };
}

/** Updates the shortcuts, those in Trash included, to the moved entries and to everything inside them. */
export function updateMovedShortcuts(
  { database, clock }: LinkDependencies,
  moves: readonly EntryMove[],
): Promise<void> {
  const resolveTarget = createMoveResolver(moves);
  function getMovedLink(target: string, fileInfo: FileInfo): FileLink | null {
    const movedTarget = resolveTarget(target);
    return movedTarget && createMovedLink(fileInfo, movedTarget);
  }
  return database.runTransaction(async (transaction) => {
    for (const batch of splitIntoBatches(await selectFileTargets(transaction), BATCH_SIZE)) {
      const itemIds = batch.filter(({ target }) => resolveTarget(target) !== null).map(({ id }) => id);
      await relinkItems(transaction, { itemIds, updatedAt: clock.getTime() }, (item) =>
        getMovedLink(item.target, getFileInfo(item)),
      );
    }
    const trashChanges = (await selectTrashedFileLinks(transaction)).flatMap(({ target, fileInfo }) => {
      const link = getMovedLink(target, fileInfo);
      return link ? { previousTarget: target, link } : [];
    });
    await updateTrashedFileLinks(transaction, trashChanges);
  });
}
