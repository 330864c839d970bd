import type { TargetLauncher } from '@/ports/target-launcher';

import type { FakePlatform } from './fake-platform';

export type FakeTargetLauncher = TargetLauncher & {
  /** False simulates a phone on which no app handles the request. */
  setHasHandler(hasHandler: boolean): void;
};

export function createFakeTargetLauncher({ activityLog }: FakePlatform): FakeTargetLauncher {
  let hasHandler = true;
  async function openTarget(target: string): Promise<boolean> {
    if (hasHandler) {
      activityLog.addEntry(`Opened ${target}`);
    }
    return hasHandler;
  }
  return {
    openUrl: openTarget,
    openFile: ({ uri }) => openTarget(uri),
    async shareContent({ text, files }) {
      activityLog.addEntry(`Shared ${[text, ...files.map((file) => file.uri)].filter(Boolean).join('\n')}`);
    },
    setHasHandler(value) {
      hasHandler = value;
    },
  };
}
