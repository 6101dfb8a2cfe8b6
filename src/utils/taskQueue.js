/**
 * Creates a queue that runs async tasks one at a time, in call order.
 * @returns {(task: () => Promise<*>) => Promise<*>} Enqueues `task` and settles
 * with its result. A rejected task does not block later tasks.
 */
export function createTaskQueue() {
  let lastTask = Promise.resolve();

  return function enqueueTask(task) {
    lastTask = lastTask.then(
      () => task(),
      () => task(),
    );
    return lastTask;
  };
}
