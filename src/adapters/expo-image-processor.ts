import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import { InvalidImageError } from '@/domain/appearance/asset-errors';
import type { ImageProcessor } from '@/ports/image-processor';

const JPEG_QUALITY = 0.88;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** expo-image subsamples while it decodes. The manipulator alone would hold the full-size bitmap in memory. */
async function decodeImage(uri: string, maxSizePx: number): Promise<ImageManipulatorContext> {
  const image = await Image.loadAsync({ uri }, { maxWidth: maxSizePx, maxHeight: maxSizePx });
  try {
    // The context holds its own reference to the bitmap. This throws for an animated PNG, which is no bitmap.
    return ImageManipulator.manipulate(image);
  } finally {
    image.release();
  }
}

export function createExpoImageProcessor(): ImageProcessor {
  return {
    async downscaleImage(uri, { maxSizePx, format }) {
      const context = await decodeImage(uri, maxSizePx).catch((error: unknown) => {
        throw new InvalidImageError(uri, { cause: error });
      });
      const output = await context.renderAsync();
      try {
        return (await output.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })).uri;
      } finally {
        output.release();
        context.release();
      }
    },
  };
}
