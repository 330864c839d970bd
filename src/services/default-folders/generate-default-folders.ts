import { selectAppShortcutLocations } from '@/database/app-shortcuts';
import { resolveFolderId } from '@/database/select-items';
import { selectSettings, updateSettings } from '@/database/settings';
import {
  createDefaultFolderDraft,
  isSubfolderOfOther,
  type DefaultFolderKey,
} from '@/domain/default-folders/default-folder';
import type { DefaultFolderContext, PlannedFolder } from '@/domain/default-folders/plan-default-folders';
import { getAppKey } from '@/domain/installed-app';
import type { Item, ItemDraft } from '@/domain/item';
import type { UndoableResult, UndoStep } from '@/domain/undo-step';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { appendItem, appendItems, createInsertionUndoStep } from '../append-items';
import { findDefaultFolders } from './find-default-folders';

export type GenerateRequest = {
  /** Where missing top-level folders are created. A deleted folder falls back to the root. */
  parentId: string;
  plannedFolders: PlannedFolder[];
  /** Whether auto-add sends each new app to its default folder from now on. */
  sortsNewApps: boolean;
};

type GenerateResult = UndoableResult & { appCount: number };

export async function readDefaultFolderContext(reader: SqlReader, parentId: string): Promise<DefaultFolderContext> {
  return {
    foldersByKey: await findDefaultFolders(reader, await resolveFolderId(reader, parentId)),
    shortcutAppKeys: new Set((await selectAppShortcutLocations(reader)).map(getAppKey)),
  };
}

function createDraft({ id, parentId, sortIndex, createdAt, updatedAt, ...draft }: Item): ItemDraft {
  return draft;
}

async function updateAutoAddMode(transaction: SqlTransaction, sortsNewApps: boolean): Promise<UndoStep[]> {
  const { autoAddMode } = await selectSettings(transaction);
  if (sortsNewApps === (autoAddMode === 'category')) {
    return [];
  }
  await updateSettings(transaction, { autoAddMode: sortsNewApps ? 'category' : 'folder' });
  return [{ kind: 'restoreSettings', settings: { autoAddMode } }];
}

/** Stores a plan. It adds only what is still missing, so running one plan twice equals running it once. */
export function generateDefaultFolders(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>,
  request: GenerateRequest,
): Promise<GenerateResult> {
  return dependencies.database.runTransaction(async (transaction) => {
    const topLevelParentId = await resolveFolderId(transaction, request.parentId);
    const context = await readDefaultFolderContext(transaction, topLevelParentId);
    const createdFolders = new Map<DefaultFolderKey, Item>();

    async function ensureFolder(key: DefaultFolderKey): Promise<string> {
      let folder = context.foldersByKey.get(key) ?? createdFolders.get(key);
      if (folder === undefined) {
        const parentId = isSubfolderOfOther(key) ? await ensureFolder('other') : topLevelParentId;
        folder = await appendItem(dependencies, transaction, { parentId, draft: createDefaultFolderDraft(key) });
        createdFolders.set(key, folder);
      }
      return folder.id;
    }

    const shortcuts: Item[] = [];
    for (const { key, items } of request.plannedFolders) {
      const drafts = items.filter((item) => !context.shortcutAppKeys.has(item.id)).map(createDraft);
      if (drafts.length > 0) {
        const parentId = await ensureFolder(key);
        shortcuts.push(...(await appendItems(dependencies, transaction, { parentId, drafts })));
      }
    }
    const undoSteps = await updateAutoAddMode(transaction, request.sortsNewApps);
    if (shortcuts.length > 0) {
      undoSteps.push(createInsertionUndoStep([...createdFolders.values(), ...shortcuts]));
    }
    return { appCount: shortcuts.length, undoSteps };
  });
}
