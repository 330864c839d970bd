import type { Clock } from '@/ports/clock';

import { createFakeActivityLog, type FakeActivityLog } from './fake-activity-log';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeFileSystem, type FakeFileSystem } from './fake-file-system';
import { createFakeNetworkStatus, type FakeNetworkStatus } from './fake-network-status';

/** The parts of the fake phone that several fakes share. */
export type FakePlatform = {
  activityLog: FakeActivityLog;
  appLifecycle: FakeAppLifecycle;
  clock: Clock;
  fileSystem: FakeFileSystem;
  networkStatus: FakeNetworkStatus;
};

export function createFakePlatform(clock: Clock): FakePlatform {
  return {
    activityLog: createFakeActivityLog(),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    fileSystem: createFakeFileSystem(),
    networkStatus: createFakeNetworkStatus(),
  };
}
