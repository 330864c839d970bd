import type { DownscaleOptions, ImageProcessor } from '@/ports/image-processor';

import type { FakePlatform } from './fake-platform';

const CACHE_DIRECTORY_URI = 'file:///data/user/0/app.homeorganizer/cache/ImageManipulator/';

export type FakeImageProcessor = ImageProcessor & { listRequests(): DownscaleOptions[] };

/** Copies the bytes unchanged and records what was requested. */
export function createFakeImageProcessor({ fileSystem }: FakePlatform): FakeImageProcessor {
  const requests: DownscaleOptions[] = [];
  return {
    listRequests: () => [...requests],
    async downscaleImage(uri, options) {
      requests.push(options);
      const outputUri = `${CACHE_DIRECTORY_URI}${requests.length}.${options.format}`;
      fileSystem.writeFile(outputUri, fileSystem.readFile(uri).bytes);
      return outputUri;
    },
  };
}
