import type { ImageProcessor } from '@/ports/image-processor';

import type { FakePlatform } from './fake-platform';

export type FakeImageProcessor = ImageProcessor;

export function createFakeImageProcessor(_platform: FakePlatform): FakeImageProcessor {
  return { downscaleImage: async (uri) => uri };
}
