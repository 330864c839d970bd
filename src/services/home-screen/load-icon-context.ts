import { selectSettings } from '@/database/settings';
import { applyThemeMode, type HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import { usesAppIcon, type IconContext } from '@/domain/home-screen/launcher-icon';
import type { Item } from '@/domain/item';
import type { Dependencies } from '@/ports/dependencies';

export type IconDependencies = Pick<Dependencies, 'appFiles' | 'database' | 'installedApps'>;

/** What the launcher icons of `items` need. It lists the installed apps only when one of them shows an app's icon. */
export async function loadIconContext(
  { appFiles, database, installedApps }: IconDependencies,
  { items, theme }: { items: readonly Item[]; theme: HomeScreenTheme },
): Promise<IconContext> {
  const { themeMode } = await selectSettings(database);
  const apps = items.some(usesAppIcon) ? await installedApps.listApps() : [];
  const cachedIcons = items.some((item) => item.isInstalled === false) ? await installedApps.listCachedIcons() : [];
  return {
    theme: applyThemeMode(theme, themeMode),
    appIcons: [...apps, ...cachedIcons],
    getAppFileUri: (reference) => appFiles.getUri(reference),
  };
}
