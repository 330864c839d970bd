import { AssetTooLargeError, InvalidFontError, InvalidImageError } from '@/domain/appearance/asset-errors';
import { formatBytes } from '@/domain/format';
import { MAX_PICKED_ASSET_BYTES } from '@/domain/limits';

export function getStyleErrorMessage(error: unknown): string | null {
  if (error instanceof InvalidImageError) return "That file isn't an image. Choose a JPEG, PNG, GIF or WebP file.";
  if (error instanceof InvalidFontError) return "That file isn't a font. Choose a .ttf or .otf file.";
  if (error instanceof AssetTooLargeError) {
    return `That file is too large. Images and fonts can be up to ${formatBytes(MAX_PICKED_ASSET_BYTES)}.`;
  }
  return null;
}
