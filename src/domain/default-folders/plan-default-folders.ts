import { createAppDraft } from '../apps/create-app-draft';
import { searchApps } from '../apps/search-apps';
import { createItem } from '../create-item';
import { getAppKey, type InstalledApp } from '../installed-app';
import type { Item } from '../item';
import { DEFAULT_FOLDER_KEYS, getAppFolderKey, isSubfolderOfOther, type DefaultFolderKey } from './default-folder';
import { SUGGESTED_APPS } from './suggested-apps';

const MIN_SUBFOLDER_APP_COUNT = 3;

/** What the library already holds. */
export type DefaultFolderContext = {
  foldersByKey: ReadonlyMap<DefaultFolderKey, Item>;
  /** The `getAppKey` of every app that has a shortcut anywhere. */
  shortcutAppKeys: ReadonlySet<string>;
};

/** `items` are shortcuts that are not stored yet. Each has its `getAppKey` as its id. */
export type PlannedFolder = { key: DefaultFolderKey; items: Item[] };

function listAbsentSuggestions(installedApps: readonly InstalledApp[]): InstalledApp[] {
  const packageNames = new Set(installedApps.map((app) => app.packageName));
  return SUGGESTED_APPS.filter((app) => !packageNames.has(app.packageName)).map((app) => ({
    ...app,
    profileId: null,
    category: null,
    iconUri: null,
    installedAt: 0,
  }));
}

function planShortcut(app: InstalledApp, isInstalled: boolean): { key: DefaultFolderKey; item: Item } {
  const placement = { id: getAppKey(app), parentId: null, sortIndex: 0, createdAt: 0 };
  return { key: getAppFolderKey(app), item: createItem({ ...createAppDraft(app, 'appScan'), isInstalled }, placement) };
}

/** Assigns each app without a shortcut to a default folder, by label. Folders that gain nothing are omitted. */
export function planDefaultFolders(
  installedApps: readonly InstalledApp[],
  { foldersByKey, shortcutAppKeys }: DefaultFolderContext,
  includesSuggestedApps: boolean,
): PlannedFolder[] {
  const shortcuts = [
    ...searchApps(installedApps, '').map((app) => planShortcut(app, true)),
    ...(includesSuggestedApps ? listAbsentSuggestions(installedApps) : []).map((app) => planShortcut(app, false)),
  ].filter(({ item }) => !shortcutAppKeys.has(item.id));

  const keysMergedIntoOther = DEFAULT_FOLDER_KEYS.filter(
    (key) =>
      isSubfolderOfOther(key) &&
      !foldersByKey.has(key) &&
      shortcuts.filter((shortcut) => shortcut.key === key).length < MIN_SUBFOLDER_APP_COUNT,
  );
  const resolveKey = (key: DefaultFolderKey): DefaultFolderKey => (keysMergedIntoOther.includes(key) ? 'other' : key);

  return DEFAULT_FOLDER_KEYS.map((key) => ({
    key,
    items: shortcuts.filter((shortcut) => resolveKey(shortcut.key) === key).map(({ item }) => item),
  })).filter(({ items }) => items.length > 0);
}
