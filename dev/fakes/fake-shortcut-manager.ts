import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LauncherShortcut } from '@/domain/home-screen/launcher-shortcut';
import type { ShortcutManager } from '@/ports/shortcut-manager';

import type { FakePlatform } from './fake-platform';

type FakeShortcutState = {
  pinnedShortcuts: LauncherShortcut[];
  dynamicShortcuts: LauncherShortcut[];
  isPinningSupported: boolean;
};

export type FakeShortcutManager = ShortcutManager & {
  store: StoreApi<FakeShortcutState>;
  removePinnedShortcut(shortcutId: string): void;
  setPinningSupported(isPinningSupported: boolean): void;
  setRateLimited(isRateLimited: boolean): void;
};

/** A launcher whose user accepts every pin request. */
export function createFakeShortcutManager({ activityLog }: FakePlatform): FakeShortcutManager {
  const store = createStore<FakeShortcutState>(() => ({
    pinnedShortcuts: [],
    dynamicShortcuts: [],
    isPinningSupported: true,
  }));
  let isRateLimited = false;

  function changeState(changes: Partial<FakeShortcutState>): boolean {
    if (!isRateLimited) {
      store.setState(changes);
    }
    return !isRateLimited;
  }

  function listOtherPinnedShortcuts(shortcutId: string): LauncherShortcut[] {
    return store.getState().pinnedShortcuts.filter(({ id }) => id !== shortcutId);
  }

  return {
    store,
    removePinnedShortcut: (shortcutId) => store.setState({ pinnedShortcuts: listOtherPinnedShortcuts(shortcutId) }),
    setPinningSupported: (isPinningSupported) => store.setState({ isPinningSupported }),
    setRateLimited(value) {
      isRateLimited = value;
    },
    isPinningSupported: async () => store.getState().isPinningSupported,
    async requestPin(shortcut) {
      const { isPinningSupported } = store.getState();
      if (isPinningSupported) {
        store.setState({ pinnedShortcuts: [...listOtherPinnedShortcuts(shortcut.id), shortcut] });
        activityLog.addEntry(`Pinned ${shortcut.label}`);
      }
      return isPinningSupported;
    },
    listPinnedIds: async () => store.getState().pinnedShortcuts.map(({ id }) => id),
    updateShortcuts: async (shortcuts) =>
      changeState({
        pinnedShortcuts: store
          .getState()
          .pinnedShortcuts.map(
            (pinnedShortcut) => shortcuts.find(({ id }) => id === pinnedShortcut.id) ?? pinnedShortcut,
          ),
      }),
    setDynamicShortcuts: async (dynamicShortcuts) => changeState({ dynamicShortcuts }),
  };
}
