import { InvalidImageError } from '@/domain/appearance/asset-errors';
import { detectImageFormat } from '@/domain/appearance/asset-formats';
import type { Dependencies } from '@/ports/dependencies';
import type { DownscaleOptions } from '@/ports/image-processor';

import { readAssetHeader } from './read-asset-header';

const DOWNSCALE_OPTIONS = {
  // PNG keeps transparency.
  icon: { maxSizePx: 384, format: 'png' },
  background: { maxSizePx: 2560, format: 'jpeg' },
} satisfies Record<string, DownscaleOptions>;

/** Copies an image that the user picks into app storage. Resolves to its reference, or `null` after a cancel. */
export async function pickImage(
  {
    documentPicker,
    fileStreams,
    imageProcessor,
    appFiles,
  }: Pick<Dependencies, 'documentPicker' | 'fileStreams' | 'imageProcessor' | 'appFiles'>,
  usage: keyof typeof DOWNSCALE_OPTIONS,
): Promise<string | null> {
  const [file] = await documentPicker.pickFiles({ mimeTypes: ['image/*'] });
  if (file === undefined) {
    return null;
  }
  const { header } = await readAssetHeader(fileStreams, file.uri);
  const format = detectImageFormat(header);
  if (format === null) {
    throw new InvalidImageError(file.uri);
  }
  if (format !== 'still') {
    return (await appFiles.importFile(file.uri, format)).reference;
  }
  const options = DOWNSCALE_OPTIONS[usage];
  const temporaryUri = await imageProcessor.downscaleImage(file.uri, options);
  try {
    return (await appFiles.importFile(temporaryUri, options.format)).reference;
  } finally {
    await fileStreams.deleteFile(temporaryUri);
  }
}
