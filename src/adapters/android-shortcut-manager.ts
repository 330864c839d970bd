import type { ShortcutManager } from '@/ports/shortcut-manager';

import { serializeForLauncher } from './serialize-for-launcher';
import { requireShortcutsModule } from '../../modules/home-screen/home-screen-module';

export function createAndroidShortcutManager(): ShortcutManager {
  const nativeShortcuts = requireShortcutsModule();
  return {
    isPinningSupported: () => nativeShortcuts.isPinningSupported(),
    requestPin: (shortcut) => nativeShortcuts.requestPin(serializeForLauncher(shortcut)),
    listPinnedIds: () => nativeShortcuts.listPinnedIds(),
    updateShortcuts: (shortcuts) => nativeShortcuts.updateShortcuts(serializeForLauncher(shortcuts)),
    setDynamicShortcuts: (shortcuts) => nativeShortcuts.setDynamicShortcuts(serializeForLauncher(shortcuts)),
  };
}
