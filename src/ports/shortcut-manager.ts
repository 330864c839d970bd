export interface ShortcutManager {
  isPinningSupported(): Promise<boolean>;
}
