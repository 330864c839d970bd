import type { Item } from '../item';
import { applyThemeMode, type HomeScreenTheme } from './home-screen-theme';
import { createGlyphIcon, createLauncherIcon, type IconContext, type LauncherIcon } from './launcher-icon';
import { createFolderLink, SEARCH_LINK } from '../links/create-links';

const FOLDER_ID_PREFIX = 'folder';

/** A pinned quick link, or an entry in the menu of the app's own icon. */
export type LauncherShortcut = { id: string; label: string; link: string; icon: LauncherIcon };

export function createSearchShortcut(theme: HomeScreenTheme): LauncherShortcut {
  const icon = createGlyphIcon('magnify', theme.light.colors.primary, applyThemeMode(theme, 'light'));
  return { id: 'search', label: 'Search', link: SEARCH_LINK, icon };
}

/** The shortcut whose label follows the folder's name. Launchers keep one icon for both schemes. */
export function createFolderShortcut(folder: Item, context: IconContext): LauncherShortcut {
  return {
    id: `${FOLDER_ID_PREFIX}:${folder.id}`,
    label: folder.name,
    link: createFolderLink(folder.id),
    icon: createLauncherIcon(folder, { ...context, theme: applyThemeMode(context.theme, 'light') }),
  };
}

/** A copy of a folder's shortcut that keeps `label` when the folder is renamed. */
export function applyCustomLabel(shortcut: LauncherShortcut, label: string): LauncherShortcut {
  return { ...shortcut, id: `${shortcut.id}:${encodeURIComponent(label)}`, label };
}

/** `null` for a shortcut that opens no folder. */
export function parseShortcutId(shortcutId: string): { folderId: string; customLabel: string | null } | null {
  const [prefix, folderId, encodedLabel] = shortcutId.split(':');
  if (prefix !== FOLDER_ID_PREFIX || folderId === undefined) {
    return null;
  }
  return { folderId, customLabel: encodedLabel === undefined ? null : decodeURIComponent(encodedLabel) };
}
