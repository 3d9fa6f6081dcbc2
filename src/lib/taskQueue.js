/** Returns `runTask(task)`, which starts each async task after the earlier ones have settled. */
export function createTaskQueue() {
  let lastResult = Promise.resolve();
  return function runTask(task) {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
