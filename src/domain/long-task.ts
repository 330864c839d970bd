import { CancelledError } from './errors';

/** Short enough to keep a frame or two between slices without a JIT. */
const TIME_SLICE_MS = 16;

type TaskScheduler = (task: () => void) => void;

let scheduleTask: TaskScheduler = (task) => setTimeout(task, 0);

export type Progress = { completedCount: number; totalCount: number };

export type LongTaskOptions = {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
};

/** Hermes has no `AbortSignal.throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError();
  }
}

/**
 * Returns a function to await between units of long work. It yields to the event loop once the time slice is
 * spent, and rejects with `CancelledError` after `signal` aborts.
 */
export function createYieldPoint(signal?: AbortSignal): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await waitForNextTask();
      sliceStartMs = performance.now();
    }
    throwIfCancelled(signal);
  };
}

export function splitIntoBatches<Value>(values: readonly Value[], batchSize: number): Value[][] {
  const batches: Value[][] = [];
  for (let start = 0; start < values.length; start += batchSize) {
    batches.push(values.slice(start, start + batchSize));
  }
  return batches;
}

/** Replaces the timer that resumes long work. Only an entry point calls it. */
export function setTaskScheduler(scheduler: TaskScheduler): void {
  scheduleTask = scheduler;
}

/** Separates one step that cannot be sliced from the work before it. */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => scheduleTask(resolve));
}

/** Options for one phase of a task, whose progress fills the range from `startPercent` to `endPercent`. */
export function createPhaseOptions(
  { signal, onProgress }: LongTaskOptions,
  startPercent: number,
  endPercent: number,
): LongTaskOptions {
  return {
    signal,
    onProgress({ completedCount, totalCount }) {
      const fraction = completedCount / Math.max(1, totalCount);
      onProgress?.({ completedCount: startPercent + (endPercent - startPercent) * fraction, totalCount: 100 });
    },
  };
}
