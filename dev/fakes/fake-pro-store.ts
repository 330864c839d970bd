import type { ProStore } from '@/ports/pro-store';

import type { FakePlatform } from './fake-platform';

export type FakeProStore = ProStore;

export function createFakeProStore(_platform: FakePlatform): FakeProStore {
  return { getLocalizedPrice: async () => null };
}
