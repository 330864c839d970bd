type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

const discardOutcome = (): void => undefined;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createTaskQueue(): TaskQueue {
  // It holds no result, which can be the whole library.
  let lastCompletion = Promise.resolve();
  return (task) => {
    const result = lastCompletion.then(task);
    lastCompletion = result.then(discardOutcome, discardOutcome);
    return result;
  };
}
