export interface TaskQueue {
  /** Settles with the outcome of `task`. A rejection does not affect later tasks. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Resolves when the tasks enqueued so far have settled. */
  waitForTasks: () => Promise<void>;
}

/** Runs tasks one at a time, in the order of the calls. */
export function createTaskQueue(): TaskQueue {
  let lastCompletion = Promise.resolve();
  const ignoreOutcome = (): void => undefined;
  return {
    enqueueTask(task) {
      const result = lastCompletion.then(task);
      lastCompletion = result.then(ignoreOutcome, ignoreOutcome);
      return result;
    },
    waitForTasks: () => lastCompletion,
  };
}
