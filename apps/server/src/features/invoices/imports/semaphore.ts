type Task<Result> = () => Promise<Result>;

/** The returned function runs at most `concurrency` tasks at once, in the order of its calls. */
export function createSemaphore(
  concurrency: number,
): <Result>(task: Task<Result>) => Promise<Result> {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;

  return async (task) => {
    if (runningCount < concurrency) runningCount++;
    else await new Promise<void>((resolve) => waitingTasks.push(resolve));

    try {
      return await task();
    } finally {
      const startNextTask = waitingTasks.shift();
      if (startNextTask) startNextTask();
      else runningCount--;
    }
  };
}
