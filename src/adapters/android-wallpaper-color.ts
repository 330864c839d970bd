import { requireSystemColorsModule } from '../../modules/system-colors/system-colors-module';

const RGB_MASK = 0xffffff;

/** The wallpaper's accent as `#rrggbb`, or `null` before Android 12. */
export function getWallpaperColor(): string | null {
  const argb = requireSystemColorsModule().getAccentColor();
  return argb === null ? null : `#${(argb & RGB_MASK).toString(16).padStart(6, '0')}`;
}
