const ICON_SIZE_DP = 48;
const BYTES_PER_PIXEL = 4;
/** Android rejects a widget update whose bitmaps exceed this many bytes for each pixel of the screen. */
const ANDROID_LIMIT_BYTES_PER_SCREEN_PIXEL = 6;
/** The shares of that limit. They add up to less than half, because the light and the dark views hold each bitmap. */
const ICON_SHARE = 0.3;
const BACKGROUND_SHARE = 0.15;
const MAX_BACKGROUND_PIXEL_COUNT = 400_000;

export type ScreenMetrics = { widthPx: number; heightPx: number; density: number };

export type BitmapBudget = { iconSizePx: number; backgroundPixelCount: number };

/** The largest bitmaps that keep one update of a widget with `cellCount` cells under Android's limit. */
export function getBitmapBudget({ widthPx, heightPx, density }: ScreenMetrics, cellCount: number): BitmapBudget {
  const limitPixelCount = (widthPx * heightPx * ANDROID_LIMIT_BYTES_PER_SCREEN_PIXEL) / BYTES_PER_PIXEL;
  // Each cell has one bitmap. Thumbnails have a second, the play glyph, which they share.
  const bitmapCount = cellCount + 1;
  const maxIconSizePx = Math.sqrt((limitPixelCount * ICON_SHARE) / bitmapCount);
  return {
    iconSizePx: Math.floor(Math.min(ICON_SIZE_DP * density, maxIconSizePx)),
    backgroundPixelCount: Math.floor(Math.min(limitPixelCount * BACKGROUND_SHARE, MAX_BACKGROUND_PIXEL_COUNT)),
  };
}
