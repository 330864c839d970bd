import { getAnimatedBackground } from '../appearance/animated-backgrounds';
import { getBackdrop, IMAGE_SCRIM_COLOR } from '../appearance/backdrop';
import { BLACK, isDarkColor, WHITE } from '../appearance/color';
import type { FolderStyle } from '../folder-style';
import {
  applyThemeMode,
  createFixedColor,
  getThemedColor,
  type HomeScreenTheme,
  type ThemedColor,
} from './home-screen-theme';
import type { IconContext } from './launcher-icon';
import type { WidgetBackground, WidgetPicture } from './widget-snapshot';

/** A widget's background, with the text color and the theme that are readable on it. */
export type WidgetSurface = { background: WidgetBackground | null; textColor: ThemedColor; theme: HomeScreenTheme };

export function getPlainSurface(theme: HomeScreenTheme): WidgetSurface {
  return {
    background: { color: getThemedColor(theme, (palette) => palette.colors.surface), picture: null },
    textColor: getThemedColor(theme, (palette) => palette.colors.text),
    theme,
  };
}

/** White with a shadow is how launchers label their own icons on any wallpaper. */
export function getTransparentSurface(theme: HomeScreenTheme): WidgetSurface {
  return { background: null, textColor: createFixedColor(WHITE), theme };
}

function getPicture(style: FolderStyle, { getAppFileUri }: IconContext): WidgetPicture | null {
  if (style.backgroundKind === 'animated') {
    return { kind: 'glows', glows: getAnimatedBackground(style.animationId).glows };
  }
  if (style.backgroundKind === 'image' && style.backgroundImageRef !== null) {
    return { kind: 'image', uri: getAppFileUri(style.backgroundImageRef), scrimColor: IMAGE_SCRIM_COLOR };
  }
  return null;
}

/** The folder's own background, or the plain surface when it has none. */
export function getFolderSurface(style: FolderStyle, context: IconContext): WidgetSurface {
  const backdrop = getBackdrop(style);
  if (backdrop === null) {
    return getPlainSurface(context.theme);
  }
  const isDark = isDarkColor(backdrop.worstCaseColor);
  return {
    background: { color: createFixedColor(backdrop.baseColor), picture: getPicture(style, context) },
    textColor: createFixedColor(isDark ? WHITE : BLACK),
    theme: applyThemeMode(context.theme, isDark ? 'dark' : 'light'),
  };
}
