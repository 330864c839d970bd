import { selectGeneratedFolders } from '@/database/select-default-folders';
import { selectSubfolders } from '@/database/select-folders';
import { requireFolder } from '@/database/select-items';
import {
  DEFAULT_FOLDER_KEYS,
  getDefaultFolderName,
  isDefaultFolder,
  isSubfolderOfOther,
  type DefaultFolderKey,
} from '@/domain/default-folders/default-folder';
import type { Item } from '@/domain/item';
import { findByName } from '@/domain/search/find-by-name';
import type { SqlReader } from '@/ports/sql-database';

/**
 * The folders that already serve as default folders: a generated one, wherever it is and whatever its name, otherwise
 * the user's folder of that name in `parentId` or in Other.
 */
export async function findDefaultFolders(reader: SqlReader, parentId: string): Promise<Map<DefaultFolderKey, Item>> {
  const generatedFolders = await selectGeneratedFolders(reader);
  const siblings = await selectSubfolders(reader, await requireFolder(reader, parentId));
  const findFolder = (key: DefaultFolderKey, candidates: Item[]): Item | null =>
    generatedFolders.find((folder) => isDefaultFolder(folder, key)) ??
    findByName(candidates, getDefaultFolderName(key));

  const otherFolder = findFolder('other', siblings);
  const subfoldersOfOther = otherFolder === null ? [] : await selectSubfolders(reader, otherFolder);
  const foldersByKey = new Map<DefaultFolderKey, Item>();
  for (const key of DEFAULT_FOLDER_KEYS) {
    const folder = findFolder(key, isSubfolderOfOther(key) ? [...subfoldersOfOther, ...siblings] : siblings);
    if (folder !== null) {
      foldersByKey.set(key, folder);
    }
  }
  return foldersByKey;
}
