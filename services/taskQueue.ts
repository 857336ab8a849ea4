type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in order. A failure affects only its task. */
export function createTaskQueue(): EnqueueTask {
  let lastRun: Promise<unknown> = Promise.resolve();
  return (task) => {
    const run = lastRun.then(task);
    lastRun = Promise.allSettled([run]);
    return run;
  };
}
