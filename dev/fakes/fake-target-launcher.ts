import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TargetLauncher } from '@/ports/target-launcher';

import type { FakePlatform } from './fake-platform';

export type FakeTargetLauncher = TargetLauncher & {
  store: StoreApi<{ hasHandler: boolean }>;
  /** False simulates a phone on which no app handles the request. */
  setHasHandler(hasHandler: boolean): void;
};

export function createFakeTargetLauncher({ activityLog }: FakePlatform): FakeTargetLauncher {
  const store = createStore(() => ({ hasHandler: true }));
  async function openTarget(target: string): Promise<boolean> {
    const { hasHandler } = store.getState();
    if (hasHandler) {
      activityLog.addEntry(`Opened ${target}`);
    }
    return hasHandler;
  }
  return {
    store,
    openUrl: openTarget,
    openFile: ({ uri }) => openTarget(uri),
    async shareContent({ text, files }) {
      activityLog.addEntry(`Shared ${[text, ...files.map((file) => file.uri)].filter(Boolean).join('\n')}`);
    },
    setHasHandler: (hasHandler) => store.setState({ hasHandler }),
  };
}
