import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { InvalidImageError } from '@/domain/appearance/asset-formats';
import type { ImageProcessor } from '@/ports/image-processor';

const JPEG_QUALITY = 0.88;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

export function createExpoImageProcessor(): ImageProcessor {
  return {
    async downscaleImage(uri, { maxSizePx, format }) {
      // expo-image subsamples while it decodes. The manipulator alone would hold the full-size bitmap in memory.
      const image = await Image.loadAsync({ uri }, { maxWidth: maxSizePx, maxHeight: maxSizePx }).catch(
        (error: unknown) => {
          throw new InvalidImageError(uri, { cause: error });
        },
      );
      const context = ImageManipulator.manipulate(image);
      const output = await context.renderAsync();
      try {
        return (await output.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })).uri;
      } finally {
        [output, context, image].forEach((nativeObject) => nativeObject.release());
      }
    },
  };
}
