import { selectItems } from '@/database/select-items';
import { ROOT_FOLDER_ID, type Item } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';
import { insertBookmark, insertFolder } from '@test/support/items';

import { getChildren } from './items';

type StorageDependencies = Pick<Dependencies, 'database' | 'clock' | 'idGenerator'>;

/**
 * Inserts one item for each path, parents first, and returns the ids by name. A path that ends with a slash is a
 * folder: `['A/', 'A/B/', 'A/B/link']`.
 */
export async function insertTree(dependencies: StorageDependencies, paths: string[]) {
  const ids: Record<string, string> = {};
  for (const path of paths) {
    const [name = '', parentName = ''] = path.split('/').filter(Boolean).reverse();
    const insert = path.endsWith('/') ? insertFolder : insertBookmark;
    ids[name] = (await insert(dependencies, { name, parentId: ids[parentName] ?? ROOT_FOLDER_ID })).id;
  }
  return ids;
}

/** The tree in display order, in the notation of `insertTree`. For shallow trees only. */
export async function getTreePaths(dependencies: Pick<Dependencies, 'database'>, folderId = ROOT_FOLDER_ID) {
  const paths: string[] = [];
  for (const { id, type, name } of await getChildren(dependencies, folderId)) {
    if (type === 'folder') {
      paths.push(`${name}/`, ...(await getTreePaths(dependencies, id)).map((childPath) => `${name}/${childPath}`));
    } else {
      paths.push(name);
    }
  }
  return paths;
}

/** Every row of the tree, the root included, ordered by id. */
export function getAllItems({ database }: Pick<Dependencies, 'database'>): Promise<Item[]> {
  return selectItems(database, 'ORDER BY id');
}

export async function findItem(dependencies: Pick<Dependencies, 'database'>, name: string) {
  return (await getAllItems(dependencies)).find((item) => item.name === name);
}
