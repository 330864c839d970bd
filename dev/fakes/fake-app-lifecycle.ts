import { createEmitter } from '@/domain/create-emitter';
import type { AppLifecycle } from '@/ports/app-lifecycle';

export type FakeAppLifecycle = AppLifecycle & {
  enterForeground(): void;
  /** Returns whether a listener consumed the press. */
  pressBack(): boolean;
  setInitialUrl(url: string | null): void;
};

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundTransitions = createEmitter();
  const backListeners = new Set<() => boolean>();
  let initialUrl: string | null = null;
  return {
    subscribeToForeground: foregroundTransitions.subscribe,
    subscribeToBackPress(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    pressBack: () => [...backListeners].reverse().some((listener) => listener()),
    getInitialUrl: async () => initialUrl,
    enterForeground: () => foregroundTransitions.emit(),
    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}
