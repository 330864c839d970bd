import type { ShareIntentSource } from '@/ports/share-intent-source';

import type { FakePlatform } from './fake-platform';

export type FakeShareIntentSource = ShareIntentSource;

export function createFakeShareIntentSource(_platform: FakePlatform): FakeShareIntentSource {
  return { subscribeToShares: () => () => undefined };
}
