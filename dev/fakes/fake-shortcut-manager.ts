import type { ShortcutManager } from '@/ports/shortcut-manager';

import type { FakePlatform } from './fake-platform';

export type FakeShortcutManager = ShortcutManager;

export function createFakeShortcutManager(_platform: FakePlatform): FakeShortcutManager {
  return { isPinningSupported: async () => true };
}
