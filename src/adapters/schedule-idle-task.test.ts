import { setTaskScheduler, waitForNextTask } from '@/domain/long-task';

import { scheduleIdleTask } from './schedule-idle-task';

test('resumes long work from an idle callback instead of a timer', async () => {
  const mockRequestIdleCallback = jest.fn();
  globalThis.requestIdleCallback = mockRequestIdleCallback;
  setTaskScheduler(scheduleIdleTask);
  const nextTask = waitForNextTask();

  mockRequestIdleCallback.mock.lastCall[0]();

  await expect(nextTask).resolves.toBeUndefined();
});
