import { createTaskQueue } from "@/services/taskQueue";

/**
 * Returns a function that runs `task` with no overlap. Calls during a run share one further run,
 * so each caller's promise belongs to a run that started after the call.
 */
export function serializeCalls(task: () => Promise<void>): () => Promise<void> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueueTask(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
