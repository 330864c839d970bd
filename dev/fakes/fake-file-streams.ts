import { createFileStreams } from '@/adapters/file-io/create-file-streams';
import type { FileStreams } from '@/ports/file-streams';

import { createFakeFileIo } from './fake-file-io';
import type { FakePlatform } from './fake-platform';

/** The real adapter on the fake file system. */
export function createFakeFileStreams(platform: FakePlatform): FileStreams {
  return createFileStreams(createFakeFileIo(platform));
}
