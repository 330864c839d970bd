import { CATEGORIES, type Category } from '../categories/category';
import { CATEGORY_NAMES } from '../categories/category-names';
import { getAndroidCategory, getPackageCategory } from '../categories/classify-app';
import type { InstalledApp } from '../installed-app';
import type { Item, ItemDraft } from '../item';

/** Identifies a default folder, whatever the user has named it since. */
export type DefaultFolderKey = Exclude<Category, 'productivity'> | 'other';

export const DEFAULT_FOLDER_REF_PREFIX = 'defaultFolder:';

export const TOP_LEVEL_KEYS: readonly DefaultFolderKey[] = ['social', 'media', 'tools', 'games', 'other'];

export function getCategoryFolderKey(category: Category | null): DefaultFolderKey {
  return category === 'productivity' ? 'tools' : (category ?? 'other');
}

/** In display order. The subfolders of Other follow it. */
export const DEFAULT_FOLDER_KEYS = [...new Set([...TOP_LEVEL_KEYS, ...CATEGORIES.map(getCategoryFolderKey)])];

export function isSubfolderOfOther(key: DefaultFolderKey): boolean {
  return !TOP_LEVEL_KEYS.includes(key);
}

export function getAppFolderKey(app: Pick<InstalledApp, 'packageName' | 'category'>): DefaultFolderKey {
  return getCategoryFolderKey(getPackageCategory(app.packageName) ?? getAndroidCategory(app.category));
}

export function getDefaultFolderName(key: DefaultFolderKey): string {
  return key === 'other' ? 'Other' : CATEGORY_NAMES[key];
}

export function createDefaultFolderDraft(key: DefaultFolderKey): ItemDraft {
  return {
    type: 'folder',
    name: getDefaultFolderName(key),
    source: 'appScan',
    sourceRef: DEFAULT_FOLDER_REF_PREFIX + key,
  };
}

export function isDefaultFolder(folder: Pick<Item, 'sourceRef'>, key: DefaultFolderKey): boolean {
  return folder.sourceRef === DEFAULT_FOLDER_REF_PREFIX + key;
}
