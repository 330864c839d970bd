import { createYieldPoint, waitForNextTask, type LongTaskOptions } from './long-task';

const SLICE_LENGTH = 100;

/** `forEach` with yield points and progress. It also visits the values that `visit` appends. */
export async function visitInSlices<Value>(
  values: readonly Value[],
  visit: (value: Value, index: number) => void,
  { signal, onProgress }: LongTaskOptions = {},
): Promise<void> {
  const yieldIfDue = createYieldPoint(signal);
  // Consecutive passes that each stay below the time slice would otherwise add up to one long task.
  if (values.length > SLICE_LENGTH) {
    await waitForNextTask();
  }
  let index = 0;
  for (const value of values) {
    visit(value, index++);
    if (index % SLICE_LENGTH === 0) {
      onProgress?.({ completedCount: index, totalCount: values.length });
      await yieldIfDue();
    }
  }
}

export async function mapInSlices<Value, Result>(
  values: readonly Value[],
  transform: (value: Value, index: number) => Result,
  options?: LongTaskOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  await visitInSlices(values, (value, index) => results.push(transform(value, index)), options);
  return results;
}
