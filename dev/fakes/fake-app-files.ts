import { createAppFiles } from '@/adapters/file-io/create-app-files';
import type { AppFiles } from '@/ports/app-files';

import { createFakeFileIo } from './fake-file-io';
import type { FakePlatform } from './fake-platform';

/** The real adapter on the fake file system. */
export function createFakeAppFiles(platform: FakePlatform): AppFiles {
  return createAppFiles(createFakeFileIo(platform));
}
