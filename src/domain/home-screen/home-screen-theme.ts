import type { ThemeMode } from '../settings';

export type ColorScheme = 'light' | 'dark';

/** The launcher switches between the two `#rrggbb` values by itself, while the app is not running. */
export type ThemedColor = Record<ColorScheme, string>;

/** The part of the design system's theme that the home screen uses. */
export type Palette = {
  colors: Record<'surface' | 'text' | 'outline' | 'primary' | 'onPrimary', string>;
  getTones(color: string): { container: string; onContainer: string };
};

export type HomeScreenTheme = Record<ColorScheme, Palette>;

export function getThemedColor(theme: HomeScreenTheme, selectColor: (palette: Palette) => string): ThemedColor {
  return { light: selectColor(theme.light), dark: selectColor(theme.dark) };
}

export function createFixedColor(color: string): ThemedColor {
  return { light: color, dark: color };
}

/** A mode other than `system` uses one palette for both of the launcher's schemes. */
export function applyThemeMode(theme: HomeScreenTheme, themeMode: ThemeMode): HomeScreenTheme {
  return themeMode === 'system' ? theme : { light: theme[themeMode], dark: theme[themeMode] };
}
