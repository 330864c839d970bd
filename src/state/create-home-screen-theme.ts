import type { HomeScreenTheme } from '@/domain/home-screen/home-screen-theme';
import { createTheme, DEFAULT_SEED_COLOR } from '@/ui/create-theme';

/** The app's own light and dark themes, for widgets and shortcut icons. */
export function createHomeScreenTheme(wallpaperColor: string | null): HomeScreenTheme {
  const seedColor = wallpaperColor ?? DEFAULT_SEED_COLOR;
  return { light: createTheme({ seedColor, isDark: false }), dark: createTheme({ seedColor, isDark: true }) };
}
