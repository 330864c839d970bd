import { selectAppShortcutLocations } from '@/database/app-shortcuts';
import { createAppDraft } from '@/domain/apps/create-app-draft';
import { getAppKey, type InstalledApp } from '@/domain/installed-app';
import type { UndoableResult } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';

import { appendItems, createInsertionUndoStep } from '../append-items';

export type AddAppsRequest = { apps: readonly InstalledApp[]; destinationId: string };
export type AddAppsResult = UndoableResult & { addedCount: number; skippedCount: number };

/** Appends a shortcut for each of `apps` to `destinationId`, and skips those that have one in that folder. */
export function addAppShortcuts(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  { apps, destinationId }: AddAppsRequest,
): Promise<AddAppsResult> {
  return dependencies.database.runTransaction(async (transaction) => {
    const locations = await selectAppShortcutLocations(transaction);
    const presentKeys = new Set(locations.filter(({ folderId }) => folderId === destinationId).map(getAppKey));
    const drafts = apps.filter((app) => !presentKeys.has(getAppKey(app))).map((app) => createAppDraft(app, 'manual'));
    const items = await appendItems(dependencies, transaction, { parentId: destinationId, drafts });
    return {
      addedCount: items.length,
      skippedCount: apps.length - items.length,
      undoSteps: items.length === 0 ? [] : [createInsertionUndoStep(items)],
    };
  });
}
