export type CoalescedTask = {
  /** Schedules a run. Requests during the delay or during a run merge into one further run. */
  request: () => void;
  stop: () => void;
};

/** Background work has no screen to report to: a failure is logged, and the next request tries again. */
export function createCoalescedTask(name: string, work: () => Promise<unknown>, delayMs = 0): CoalescedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;

  async function runWork(): Promise<void> {
    timer = undefined;
    isRequested = false;
    isRunning = true;
    try {
      await work();
    } catch (error) {
      console.warn(`task=${name} failed`, error);
    }
    isRunning = false;
    scheduleRun();
  }

  function scheduleRun(): void {
    if (isRequested && !isRunning && !isStopped) {
      timer ??= setTimeout(() => void runWork(), delayMs);
    }
  }

  return {
    request() {
      isRequested = true;
      scheduleRun();
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
