import { CATEGORIES, type Category } from '../categories/category';
import { CATEGORY_NAMES } from '../categories/category-names';
import { getCategoryFolderKey, isDefaultFolder } from '../default-folders/default-folder';
import type { Item } from '../item';
import { normalizeSearchText } from '../search/normalize-search-text';

/** Other names that people give a folder for the whole category. */
const SYNONYMS: Partial<Record<Category, string[]>> = {
  social: ['social media', 'social networks'],
  media: ['entertainment', 'multimedia'],
  games: ['gaming'],
  tools: ['utilities'],
  productivity: ['office'],
  shopping: ['shops'],
  finance: ['finances', 'banking', 'banks'],
  travel: ['trips'],
  health: ['fitness'],
  education: ['learning'],
  sports: ['sport'],
};

/** The categories that the `name` or the default folder key of `folder` denotes. */
export function getNamedCategories(folder: Pick<Item, 'name' | 'sourceRef'>): Category[] {
  const name = normalizeSearchText(folder.name);
  return CATEGORIES.filter(
    (category) =>
      [category, CATEGORY_NAMES[category].toLowerCase(), ...(SYNONYMS[category] ?? [])].includes(name) ||
      isDefaultFolder(folder, getCategoryFolderKey(category)),
  );
}
