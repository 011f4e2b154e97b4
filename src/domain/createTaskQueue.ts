type EnqueueTask = (task: () => Promise<void> | undefined) => Promise<void>;

/** Returns a function that runs tasks one at a time. A rejected task does not stop later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
