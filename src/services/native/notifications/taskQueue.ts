type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Runs tasks one at a time, in order. A rejected task does not stop later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastResult = Promise.resolve();
  return task => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
