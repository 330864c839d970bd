import { insertBackup } from '@/database/backups';
import { selectLayout } from '@/database/select-layout';
import { updateSettings } from '@/database/settings';
import { moveSubtreesToTrash } from '@/database/trash';
import { insertItems } from '@/database/write-items';
import { insertPlaylists, replaceLayout } from '@/database/write-layout';
import { countLayoutItems, type Layout } from '@/domain/backup/layout';
import { planMerge } from '@/domain/backup/plan-merge';
import type { Item } from '@/domain/item';
import { createPhaseOptions, throwIfCancelled, type LongTaskOptions } from '@/domain/long-task';
import type { CustomFont } from '@/domain/settings';
import type { UndoStep } from '@/domain/undo-step';

import { writeBackupFile, type LocalBackupDependencies } from './create-local-backup';
import { createInsertionUndoStep } from '../append-items';

export type ImportUndo = { kind: 'restoreBackup'; backupId: string } | { kind: 'undoSteps'; undoSteps: UndoStep[] };

export type AppliedLayout = {
  addedItems: Item[];
  /** Items that the library already had. */
  skippedItemCount: number;
  supersededItemCount: number;
  undo: ImportUndo;
};

/** Resolves to the id of the backup, or to `null`, with nothing replaced, when the library changed after it was read. */
async function tryBackUpAndReplace(
  dependencies: LocalBackupDependencies,
  layout: Layout,
  options: LongTaskOptions,
): Promise<string | null> {
  const { database } = dependencies;
  let hasChanged = false;
  const unsubscribe = database.subscribeToCommits((scope) => {
    hasChanged ||= scope === 'layout';
  });
  try {
    const record = await writeBackupFile(dependencies, 'beforeRestore', createPhaseOptions(options, 0, 50));
    return await database.runTransaction(async (transaction) => {
      if (hasChanged) {
        return null;
      }
      await insertBackup(transaction, record);
      await replaceLayout(transaction, layout, createPhaseOptions(options, 50, 100));
      throwIfCancelled(options.signal);
      return record.backup.id;
    });
  } finally {
    unsubscribe();
  }
}

/** The backup of the current layout and its replacement commit together, so it holds what a share or sync just added. */
export async function applyByReplacing(
  dependencies: LocalBackupDependencies,
  layout: Layout,
  options: LongTaskOptions,
): Promise<AppliedLayout> {
  let backupId: string | null = null;
  while (backupId === null) {
    backupId = await tryBackUpAndReplace(dependencies, layout, options);
  }
  return {
    addedItems: layout.items.slice(1),
    skippedItemCount: 0,
    supersededItemCount: 0,
    undo: { kind: 'restoreBackup', backupId },
  };
}

function mergeFonts(localFonts: readonly CustomFont[], importedFonts: readonly CustomFont[]): CustomFont[] {
  const localReferences = new Set(localFonts.map((font) => font.reference));
  return [...localFonts, ...importedFonts.filter((font) => !localReferences.has(font.reference))];
}

/** Settings stay as they are, except that the backup's fonts join the list, since merged folders may use them. */
export function applyByMerging(
  { clock, database, idGenerator }: LocalBackupDependencies,
  layout: Layout,
  options: LongTaskOptions,
): Promise<AppliedLayout> {
  const { signal } = options;
  return database.runTransaction(async (transaction) => {
    const localLayout = await selectLayout(transaction, { createdAt: clock.getTime(), signal });
    const plan = await planMerge(localLayout, layout, signal);
    const deletionId = idGenerator.createId();
    await moveSubtreesToTrash(transaction, { itemIds: plan.supersededItemIds, deletionId, deletedAt: clock.getTime() });
    await insertItems(transaction, plan.addedItems, options);
    await insertPlaylists(transaction, plan);
    await updateSettings(transaction, {
      customFonts: mergeFonts(localLayout.settings.customFonts, layout.settings.customFonts),
    });
    throwIfCancelled(signal);
    const undoSteps: UndoStep[] = [
      createInsertionUndoStep(plan.addedItems),
      { kind: 'removePlaylistLinks', folderIds: plan.playlistLinks.map((link) => link.folderId) },
      { kind: 'restoreDeletion', deletionId },
    ];
    return {
      addedItems: plan.addedItems,
      skippedItemCount: countLayoutItems(layout) - plan.addedItems.length,
      supersededItemCount: plan.supersededItemIds.length,
      undo: { kind: 'undoSteps', undoSteps },
    };
  });
}
