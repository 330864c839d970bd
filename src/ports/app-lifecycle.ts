export interface AppLifecycle {
  /** Calls `listener` on each transition from background to foreground, but not at launch. */
  subscribeToForeground(listener: () => void): () => void;
  /** The newest listener runs first, and returns true to consume the press. */
  subscribeToBackPress(listener: () => boolean): () => void;
  /** The link that started the process, if any. */
  getInitialUrl(): Promise<string | null>;
}
