import type { UriGrants } from '@/ports/uri-grants';

import type { FakePlatform } from './fake-platform';

export type FakeUriGrants = UriGrants;

export function createFakeUriGrants(_platform: FakePlatform): FakeUriGrants {
  return { listGrantedUris: async () => [] };
}
