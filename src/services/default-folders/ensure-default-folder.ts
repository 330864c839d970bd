import { selectGeneratedFolders } from '@/database/select-default-folders';
import {
  createDefaultFolderDraft,
  getAppFolderKey,
  isDefaultFolder,
  isSubfolderOfOther,
  TOP_LEVEL_KEYS,
} from '@/domain/default-folders/default-folder';
import { findMostFrequent } from '@/domain/find-most-frequent';
import type { InstalledApp } from '@/domain/installed-app';
import { ROOT_FOLDER_ID } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';
import type { SqlReader, SqlTransaction } from '@/ports/sql-database';

import { appendItem } from '../append-items';
import { findDefaultFolders } from './find-default-folders';

/** The folder that holds most of the top-level default folders, or the root when there is none. */
async function findCommonParentId(reader: SqlReader): Promise<string> {
  const parentIds = (await selectGeneratedFolders(reader))
    .filter((folder) => TOP_LEVEL_KEYS.some((key) => isDefaultFolder(folder, key)))
    .map((folder) => folder.parentId);
  return findMostFrequent(parentIds)[0] ?? ROOT_FOLDER_ID;
}

/**
 * The id of the default folder for `app`. A missing one is created beside the others, except that a single app does
 * not start a subfolder of Other.
 */
export async function ensureDefaultFolder(
  dependencies: Pick<Dependencies, 'clock' | 'idGenerator'>,
  transaction: SqlTransaction,
  app: InstalledApp,
): Promise<string> {
  const parentId = await findCommonParentId(transaction);
  const foldersByKey = await findDefaultFolders(transaction, parentId);
  const preferredKey = getAppFolderKey(app);
  const key = isSubfolderOfOther(preferredKey) && !foldersByKey.has(preferredKey) ? 'other' : preferredKey;
  const folder =
    foldersByKey.get(key) ??
    (await appendItem(dependencies, transaction, { parentId, draft: createDefaultFolderDraft(key) }));
  return folder.id;
}
