import type { WidgetManager } from '@/ports/widget-manager';

import type { FakePlatform } from './fake-platform';

export type FakeWidgetManager = WidgetManager;

export function createFakeWidgetManager(_platform: FakePlatform): FakeWidgetManager {
  return { listWidgetIds: async () => [] };
}
