export interface TaskLimiter {
  /**
   * Calls `startTask` once fewer than the maximum number of tasks are running. The returned function
   * ends the task, or removes it from the queue.
   */
  enqueueTask(startTask: () => void, options: { hasPriority: boolean }): () => void;
}

export function createTaskLimiter(maxRunningCount: number): TaskLimiter {
  let queuedTasks: (() => void)[] = [];
  const runningTasks = new Set<() => void>();

  function startQueuedTasks(): void {
    for (const startTask of queuedTasks.splice(0, maxRunningCount - runningTasks.size)) {
      runningTasks.add(startTask);
      startTask();
    }
  }

  return {
    enqueueTask(startTask, { hasPriority }) {
      queuedTasks = hasPriority ? [startTask, ...queuedTasks] : [...queuedTasks, startTask];
      startQueuedTasks();
      return () => {
        queuedTasks = queuedTasks.filter((task) => task !== startTask);
        runningTasks.delete(startTask);
        startQueuedTasks();
      };
    },
  };
}
