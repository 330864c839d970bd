import type { Category } from '../categories/category';
import { CATEGORY_NAMES } from '../categories/category-names';
import { findMostFrequent } from '../find-most-frequent';
import type { Item } from '../item';
import { getNamedCategories } from './get-named-categories';

/** A folder for a single item would add a tap without shortening the list. */
const MIN_NEW_GROUP_SIZE = 2;

export type ClassifiedItem = { item: Item; category: Category | null; host: string | null };

type Subfolder = { folder: Item; contents: ClassifiedItem[] };

export type SortGroup = {
  /** The id of `folder`, or the category of a new one. */
  key: string;
  name: string;
  /** `null` proposes a new folder. */
  folder: Item | null;
  items: Item[];
};

/** For each key that `listKeys` yields, the folder that yields it most often. The first folder wins a tie. */
function indexFolders<Key>(
  subfolders: readonly Subfolder[],
  listKeys: (subfolder: Subfolder) => (Key | null)[],
): Map<Key | null, Item> {
  const foldersByKey = new Map<Key | null, Item>();
  const highestCounts = new Map<Key, number>();
  for (const subfolder of subfolders) {
    const counts = new Map<Key, number>();
    for (const key of listKeys(subfolder).filter((candidate) => candidate !== null)) {
      const count = (counts.get(key) ?? 0) + 1;
      counts.set(key, count);
      if (count > (highestCounts.get(key) ?? 0)) {
        highestCounts.set(key, count);
        foldersByKey.set(key, subfolder.folder);
      }
    }
  }
  return foldersByKey;
}

/**
 * A category counts when it covers at least half of the classified contents. One chat app in "Work" does not make it the
 * folder for social apps, and a mixed folder such as "Imported bookmarks" is the folder for no category.
 */
function listPrevailingCategories({ contents }: Subfolder): Category[] {
  const categories = contents.map(({ category }) => category).filter((category) => category !== null);
  const prevailingCategories = findMostFrequent(categories);
  const matches = categories.filter((category) => prevailingCategories.includes(category));
  const countPerCategory = matches.length / prevailingCategories.length;
  return countPerCategory >= categories.length / 2 ? matches : [];
}

/**
 * Groups the loose items of `parent`, largest group first. An item goes to the subfolder that holds its host, else to
 * the one named for its category, else to the one that mostly holds that category, else to a new folder.
 */
export function proposeGroups(
  parent: Item,
  looseItems: readonly ClassifiedItem[],
  subfolders: readonly Subfolder[],
): SortGroup[] {
  const foldersByHost = indexFolders(subfolders, ({ contents }) => contents.map(({ host }) => host));
  const foldersByName = indexFolders(subfolders, ({ folder }) => getNamedCategories(folder));
  const foldersByContent = indexFolders(subfolders, listPrevailingCategories);
  const parentCategories = getNamedCategories(parent);

  function chooseDestination({ category, host }: ClassifiedItem): Omit<SortGroup, 'items'> | null {
    // Inside "Travel", being about travel says nothing about where an item belongs.
    const distinctCategory = category !== null && parentCategories.includes(category) ? null : category;
    const folder =
      foldersByHost.get(host) ?? foldersByName.get(distinctCategory) ?? foldersByContent.get(distinctCategory);
    if (folder !== undefined) {
      return { key: folder.id, name: folder.name, folder };
    }
    return distinctCategory && { key: distinctCategory, name: CATEGORY_NAMES[distinctCategory], folder: null };
  }

  const groupsByKey = new Map<string, SortGroup>();
  for (const looseItem of looseItems) {
    const destination = chooseDestination(looseItem);
    if (destination !== null) {
      const group = groupsByKey.get(destination.key) ?? { ...destination, items: [] };
      group.items.push(looseItem.item);
      groupsByKey.set(destination.key, group);
    }
  }
  return [...groupsByKey.values()]
    .filter((group) => group.folder !== null || group.items.length >= MIN_NEW_GROUP_SIZE)
    .sort((left, right) => right.items.length - left.items.length);
}
