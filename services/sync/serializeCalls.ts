/**
 * Returns a function that runs `task` with no overlap. Calls during a run share one further run,
 * so each caller's promise belongs to a run that started after the call.
 */
export function serializeCalls(task: () => Promise<void>): () => Promise<void> {
  let previousRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return () => {
    if (queuedRun) return queuedRun;
    const run = previousRun.then(() => {
      queuedRun = null;
      return task();
    });
    queuedRun = run;
    previousRun = Promise.allSettled([run]);
    return run;
  };
}
