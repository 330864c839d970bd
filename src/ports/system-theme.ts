import type { ThemeMode } from '@/domain/settings';

/** What Android draws around the app's own views. */
export interface SystemTheme {
  /** Applies to the system bars, the text selection menu and other native controls. */
  setThemeMode(themeMode: ThemeMode): void;
  /** The color that shows during rotation and behind the keyboard. */
  setWindowColor(color: string): void;
}
