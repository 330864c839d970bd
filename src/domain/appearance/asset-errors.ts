import { MAX_PICKED_ASSET_BYTES } from '../limits';

export class AssetTooLargeError extends Error {
  constructor(sizeBytes: number) {
    super(`sizeBytes=${sizeBytes} exceeds the limit of ${MAX_PICKED_ASSET_BYTES}`);
  }
}

export class InvalidImageError extends Error {
  constructor(uri: string, options?: ErrorOptions) {
    super(`uri=${uri} is not a decodable image`, options);
  }
}

export class InvalidFontError extends Error {
  constructor(uri: string) {
    super(`uri=${uri} is not a TrueType or OpenType font`);
  }
}
