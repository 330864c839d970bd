import type { LauncherShortcut } from '@/domain/home-screen/launcher-shortcut';

export interface ShortcutManager {
  isPinningSupported(): Promise<boolean>;
  /** Resolves to false when the launcher refuses. Otherwise it asks the user, whose answer is not reported. */
  requestPin(shortcut: LauncherShortcut): Promise<boolean>;
  listPinnedIds(): Promise<string[]>;
  /** Changes existing shortcuts by id. Resolves to false when Android rate-limits the app in the background. */
  updateShortcuts(shortcuts: LauncherShortcut[]): Promise<boolean>;
  /** Replaces the menu of the app's own icon. Resolves to false when rate-limited. */
  setDynamicShortcuts(shortcuts: LauncherShortcut[]): Promise<boolean>;
}
