import { ROOT_FOLDER_ID, type Item } from '../item';
import { visitInSlices } from '../sliced-work';
import { BrokenTreeError, InvalidLayoutError } from './backup-errors';

export function compareSortIndexes(left: Item, right: Item): number {
  return left.sortIndex - right.sortIndex;
}

export async function groupByParentId(
  items: readonly Item[],
  signal?: AbortSignal,
): Promise<Map<string | null, Item[]>> {
  const childrenByParentId = new Map<string | null, Item[]>();
  await visitInSlices(
    items,
    (item) => {
      const siblings = childrenByParentId.get(item.parentId) ?? [];
      siblings.push(item);
      childrenByParentId.set(item.parentId, siblings);
    },
    { signal },
  );
  return childrenByParentId;
}

/** Orders `items` breadth-first, siblings by `sortIndex`. Throws unless they form one tree below the root. */
export async function sortTree(items: readonly Item[], signal?: AbortSignal): Promise<Item[]> {
  const itemsById = new Map<string | null, Item>();
  await visitInSlices(
    items,
    (item) => {
      if (itemsById.has(item.id)) {
        throw new BrokenTreeError('duplicateId', item);
      }
      itemsById.set(item.id, item);
    },
    { signal },
  );
  const root = itemsById.get(ROOT_FOLDER_ID);
  if (root?.type !== 'folder' || root.parentId !== null) {
    throw new InvalidLayoutError('items');
  }

  const childrenByParentId = await groupByParentId(items, signal);
  for (const [parentId, children] of childrenByParentId) {
    const orphan = itemsById.get(parentId)?.type === 'folder' ? undefined : children.find((child) => child !== root);
    if (orphan !== undefined) {
      throw new BrokenTreeError('missingParent', orphan);
    }
  }

  const sortedItems = [root];
  await visitInSlices(
    sortedItems,
    (item) => {
      itemsById.delete(item.id);
      childrenByParentId
        .get(item.id)
        ?.sort(compareSortIndexes)
        .forEach((child) => sortedItems.push(child));
    },
    { signal },
  );
  // Every item has a parent, so one that the root does not reach is in a cycle or below one.
  const [unreachedItem] = itemsById.values();
  if (unreachedItem !== undefined) {
    throw new BrokenTreeError('cycle', unreachedItem);
  }
  return sortedItems;
}
