import { selectRecentFolders } from '@/database/select-folders';
import { requireFolder, selectItemsByIds } from '@/database/select-items';
import type { HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import {
  createFolderShortcut,
  createSearchShortcut,
  parseShortcutId,
  applyCustomLabel,
  type LauncherShortcut,
} from '@/domain/home-screen/launcher-shortcut';
import type { Dependencies } from '@/ports/dependencies';

import { loadIconContext, type IconDependencies } from './load-icon-context';

/** Launchers show four entries in an icon's menu, and Search is one. */
const RECENT_FOLDER_COUNT = 3;

export async function buildFolderShortcut(
  dependencies: IconDependencies,
  { folderId, theme }: { folderId: string; theme: HomeScreenTheme },
): Promise<LauncherShortcut> {
  const folder = await requireFolder(dependencies.database, folderId);
  return createFolderShortcut(folder, await loadIconContext(dependencies, { items: [folder], theme }));
}

/** The menu of the app's own icon: Search, then the folders that were opened last. */
export async function buildDynamicShortcuts(
  dependencies: IconDependencies,
  theme: HomeScreenTheme,
): Promise<LauncherShortcut[]> {
  const folders = await selectRecentFolders(dependencies.database, RECENT_FOLDER_COUNT);
  const context = await loadIconContext(dependencies, { items: folders, theme });
  return [createSearchShortcut(context.theme), ...folders.map((folder) => createFolderShortcut(folder, context))];
}

/** The current label and icon of each quick link. One to a deleted folder is omitted, so it stays as it was. */
export async function buildPinnedShortcuts(
  dependencies: IconDependencies & Pick<Dependencies, 'shortcutManager'>,
  theme: HomeScreenTheme,
): Promise<LauncherShortcut[]> {
  const links = (await dependencies.shortcutManager.listPinnedIds()).flatMap((id) => parseShortcutId(id) ?? []);
  const folders = await selectItemsByIds(dependencies.database, [...new Set(links.map((link) => link.folderId))]);
  const context = await loadIconContext(dependencies, { items: folders, theme });
  return folders.flatMap((folder) => {
    const shortcut = createFolderShortcut(folder, context);
    return links
      .filter(({ folderId }) => folderId === folder.id)
      .map(({ customLabel }) => (customLabel === null ? shortcut : applyCustomLabel(shortcut, customLabel)));
  });
}
