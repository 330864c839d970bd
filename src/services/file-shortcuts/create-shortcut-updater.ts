import { selectFileTargets, selectTrashedFileLinks, updateTrashedFileLinks } from '@/database/file-shortcuts';
import { getFileExtension } from '@/domain/files/file-names';
import { getFileInfo, isDirectoryShortcut, type FileLink } from '@/domain/files/file-shortcut';
import { guessMimeType } from '@/domain/files/mime-types';
import {
  createMoveResolver,
  listAncestors,
  type EntryMove,
  type MovedTarget,
} from '@/domain/files/resolve-moved-target';
import { getEntryKey, parseStorageLocation } from '@/domain/files/storage-location';
import type { FileInfo } from '@/domain/item';
import { visitInSlices } from '@/domain/sliced-work';
import type { Dependencies } from '@/ports/dependencies';

import { relinkItems } from './update-file-links';

/** Updates the shortcuts, those in Trash included, to the moved entries and to everything inside them, all or none. */
export type ShortcutUpdater = (moves: readonly EntryMove[]) => Promise<void>;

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

/** Returns a function that finds the `shortcuts` to the source of a move, or to anything inside it. */
async function indexShortcuts<Shortcut extends { target: string }>(
  shortcuts: readonly Shortcut[],
): Promise<(moves: readonly EntryMove[]) => Shortcut[]> {
  const shortcutsByKey = new Map<string, Shortcut[]>();
  await visitInSlices(shortcuts, (shortcut) => {
    for (const key of [
      getEntryKey(shortcut.target),
      ...listAncestors(shortcut.target).map((ancestor) => ancestor.key),
    ]) {
      const group = shortcutsByKey.get(key) ?? [];
      group.push(shortcut);
      shortcutsByKey.set(key, group);
    }
  });
  return (moves) => [...new Set(moves.flatMap((move) => shortcutsByKey.get(getEntryKey(move.sourceUri)) ?? []))];
}

/** Reads the library once, so that a transfer can update the shortcuts after each entry and stay linear. */
export async function createShortcutUpdater({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<ShortcutUpdater> {
  const findItems = await indexShortcuts(await selectFileTargets(database));
  const findTrashedLinks = await indexShortcuts(await selectTrashedFileLinks(database));
  return async (moves) => {
    const itemIds = findItems(moves).map((item) => item.id);
    const trashedLinks = findTrashedLinks(moves);
    if (itemIds.length === 0 && trashedLinks.length === 0) {
      return;
    }
    const resolveTarget = createMoveResolver(moves);
    function getMovedLink(target: string, fileInfo: FileInfo): FileLink | null {
      const movedTarget = resolveTarget(target);
      return movedTarget && createMovedLink(fileInfo, movedTarget);
    }
    const trashChanges = trashedLinks.flatMap(({ target, fileInfo }) => {
      const link = getMovedLink(target, fileInfo);
      return link ? { previousTarget: target, link } : [];
    });
    await database.runTransaction(async (transaction) => {
      await relinkItems(transaction, { itemIds, updatedAt: clock.getTime() }, (item) =>
        getMovedLink(item.target, getFileInfo(item)),
      );
      if (trashChanges.length > 0) {
        await updateTrashedFileLinks(transaction, trashChanges);
      }
    });
  };
}
