export interface ImageProcessor {
  downscaleImage(uri: string, maxSizePx: number): Promise<string>;
}
