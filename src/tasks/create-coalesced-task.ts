type CoalescedTask = {
  /** Schedules a run. Requests during the delay or during a run merge into one further run. */
  request: () => void;
  stop: () => void;
};

/** Background work has no screen to report to: a failure is logged, and the next request tries again. */
export function createCoalescedTask(name: string, work: () => Promise<unknown>, delayMs = 0): CoalescedTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLooping = false;
  let isRequested = false;
  let isStopped = false;

  // Android pauses timers in the background, so a task without a delay uses none.
  async function waitForDelay(): Promise<void> {
    if (delayMs > 0) {
      await new Promise((resolve) => {
        timer = setTimeout(resolve, delayMs);
      });
    }
  }

  async function runLoop(): Promise<void> {
    isLooping = true;
    while (isRequested && !isStopped) {
      await waitForDelay();
      isRequested = false;
      if (!isStopped) {
        await work().catch((error: unknown) => console.warn(`task=${name} failed`, error));
      }
    }
    isLooping = false;
  }

  return {
    request() {
      isRequested = true;
      if (!isLooping) {
        void runLoop();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
