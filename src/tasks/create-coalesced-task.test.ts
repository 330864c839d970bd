import { createCoalescedTask } from './create-coalesced-task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('merges the requests of one delay into one run', async () => {
  const work = jest.fn().mockResolvedValue(undefined);
  const task = createCoalescedTask('example', work, 100);

  task.request();
  task.request();
  await jest.runAllTimersAsync();

  expect(work).toHaveBeenCalledTimes(1);
});

test('runs again after a request that arrives during a run', async () => {
  const work = jest.fn().mockResolvedValue(undefined);
  const task = createCoalescedTask('example', work);
  work.mockImplementationOnce(async () => task.request());

  task.request();
  await jest.runAllTimersAsync();

  expect(work).toHaveBeenCalledTimes(2);
});

test('does not run after it is stopped', async () => {
  const work = jest.fn().mockResolvedValue(undefined);
  const task = createCoalescedTask('example', work, 100);

  task.request();
  task.stop();
  await jest.runAllTimersAsync();

  expect(work).not.toHaveBeenCalled();
});
