import type { Backdrop } from '@/domain/appearance/backdrop';
import {
  addOpacity,
  BLACK,
  compositeColors,
  ensureContrast,
  getContrastRatio,
  isDarkColor,
  WHITE,
} from '@/domain/appearance/color';
import { createTheme, type Theme, type ThemeColors } from '@/ui/create-theme';

/** Below this ratio a panel is indistinguishable from the background. */
const MIN_PANEL_CONTRAST = 1.15;

type PanelColors = Pick<ThemeColors, 'surface' | 'surfaceHigh'>;

function createPanelColors({ colors, isDark }: Theme, backdropColor: string): PanelColors {
  if (getContrastRatio(colors.surface, backdropColor) < MIN_PANEL_CONTRAST) {
    const tint = isDark ? WHITE : colors.primary;
    return { surface: addOpacity(tint, 0.08), surfaceHigh: addOpacity(tint, 0.14) };
  }
  return isDark
    ? { surface: addOpacity(colors.surface, 0.78), surfaceHigh: addOpacity(colors.surfaceHigh, 0.88) }
    : { surface: addOpacity(colors.surface, 0.84), surfaceHigh: addOpacity(colors.surface, 0.68) };
}

/** A theme with translucent panels, whose text is readable both on them and directly on `backdrop`. */
export function createBackdropTheme(appTheme: Theme, { baseColor, seedColor, worstCaseColor }: Backdrop): Theme {
  const isDark = isDarkColor(worstCaseColor);
  const theme = createTheme({ seedColor: seedColor ?? appTheme.seedColor, isDark });
  const panelColors = createPanelColors(theme, worstCaseColor);
  // Sheets and dialogs inherit the theme, so panels are also drawn over `overlay`.
  const backgrounds = [worstCaseColor, theme.colors.overlay].flatMap((color) => [
    color,
    compositeColors(panelColors.surface, color),
    compositeColors(panelColors.surfaceHigh, color),
  ]);
  const getReadableColor = (role: keyof ThemeColors): string =>
    ensureContrast(theme.colors[role], backgrounds, isDark ? WHITE : BLACK);
  return {
    ...theme,
    fonts: appTheme.fonts,
    colors: {
      ...theme.colors,
      ...panelColors,
      background: baseColor,
      text: getReadableColor('text'),
      textSecondary: getReadableColor('textSecondary'),
      primary: getReadableColor('primary'),
      error: getReadableColor('error'),
    },
  };
}
