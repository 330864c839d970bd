import { getAnimatedBackground } from './animated-backgrounds';
import { addOpacity, BLACK, compositeColors, getDarkestBlend, getLightestBlend, isDarkColor, WHITE } from './color';
import type { FolderStyle } from '../folder-style';

/** Dims a background image enough that white text is readable even on a white pixel. */
export const IMAGE_SCRIM_COLOR = addOpacity(BLACK, 0.55);

/** Shows while an image loads, and in place of a missing one. */
const IMAGE_BASE_COLOR = '#2a2b33';

export type BackgroundStyle = Pick<
  FolderStyle,
  'backgroundKind' | 'backgroundColor' | 'backgroundImageRef' | 'animationId'
>;

/** What a theme needs to know about a folder's background. */
export type Backdrop = {
  baseColor: string;
  /** The source of the theme's tones. `null` keeps the app's. */
  seedColor: string | null;
  /** The color, anywhere on the background and at any time, that has the least contrast with the text. */
  worstCaseColor: string;
};

function getAnimatedBackdrop(animationId: string | null): Backdrop {
  const { baseColor, seedColor, glows } = getAnimatedBackground(animationId);
  const colors = [baseColor, ...glows.map(({ color }) => color)];
  return {
    baseColor,
    seedColor,
    worstCaseColor: isDarkColor(baseColor) ? getLightestBlend(colors) : getDarkestBlend(colors),
  };
}

/** `null` when the folder shows the app's own background. */
export function getBackdrop(style: BackgroundStyle): Backdrop | null {
  const { backgroundKind, backgroundColor, backgroundImageRef, animationId } = style;
  if (backgroundKind === 'color' && backgroundColor !== null) {
    return { baseColor: backgroundColor, seedColor: backgroundColor, worstCaseColor: backgroundColor };
  }
  if (backgroundKind === 'image' && backgroundImageRef !== null) {
    return { baseColor: IMAGE_BASE_COLOR, seedColor: null, worstCaseColor: compositeColors(IMAGE_SCRIM_COLOR, WHITE) };
  }
  return backgroundKind === 'animated' ? getAnimatedBackdrop(animationId) : null;
}
