export type DownscaleOptions = { maxSizePx: number; format: 'jpeg' | 'png' };

export interface ImageProcessor {
  /**
   * Writes a copy whose longer side is at most `maxSizePx` to a temporary file, and resolves to its URI. The caller
   * deletes that file. Rejects with `InvalidImageError` when the image cannot be decoded.
   */
  downscaleImage(uri: string, options: DownscaleOptions): Promise<string>;
}
