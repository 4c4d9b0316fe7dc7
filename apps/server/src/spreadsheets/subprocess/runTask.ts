import { fork } from 'node:child_process';
import { RateLimitError, SizeLimitError } from '@workforce/domain/errors';
import pLimit from 'p-limit';

const MAX_HEAP_MB = 256;
const TIMEOUT_MS = 20_000;
/** A waiting task's request holds a database connection, and other requests need the rest. */
const MAX_PENDING_TASK_COUNT = 8;
const RETRY_AFTER_SECONDS = 5;

/** The modules beside this one. */
type TaskName = 'parseCsv' | 'parseXlsx' | 'writeXlsx';

interface TaskResponse<Result> {
  result: Result;
  failure?: { message: string; isLimit: boolean };
}

/** The task's library rejected the input. */
export class TaskError extends Error {}

class SpreadsheetSizeError extends SizeLimitError {
  constructor(detail: string) {
    super('SPREADSHEET_TOO_LARGE', detail);
  }
}

const runExclusively = pLimit(1);

function startTask<Result>(name: TaskName, input: object): Promise<Result> {
  const child = fork(new URL(`${name}.ts`, import.meta.url), {
    env: { TZ: 'UTC' },
    execArgv: ['--import', 'tsx', `--max-old-space-size=${MAX_HEAP_MB}`],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: TIMEOUT_MS,
  });

  return new Promise<Result>((resolve, reject) => {
    child.on('error', reject);
    child.once('message', ({ result, failure }: TaskResponse<Result>) => {
      if (!failure) resolve(result);
      else if (failure.isLimit) reject(new SpreadsheetSizeError(failure.message));
      else reject(new TaskError(failure.message));
    });
    child.once('exit', (exitCode, signal) => {
      const limitDetail = `${name} exceeded ${MAX_HEAP_MB} MB or ${TIMEOUT_MS} ms`;
      if (signal) reject(new SpreadsheetSizeError(limitDetail));
      else reject(new Error(`${name} exited with code ${exitCode}`));
    });
    child.send(input);
  }).finally(() => child.kill());
}

/**
 * Runs a spreadsheet library in a child process. The libraries block the event loop, and one
 * distant cell in a small workbook makes them allocate gigabytes, which aborts the whole process
 * even from a worker thread. Tasks run one at a time, so `MAX_HEAP_MB` bounds their total.
 * `loadInput` is called when the task starts, so a queued task holds no input in memory.
 */
export async function runLazyTask<Result>(
  name: TaskName,
  loadInput: () => Promise<object>,
): Promise<Result> {
  if (runExclusively.activeCount + runExclusively.pendingCount >= MAX_PENDING_TASK_COUNT) {
    throw new RateLimitError('concurrentSpreadsheets', RETRY_AFTER_SECONDS);
  }

  return runExclusively(async () => startTask<Result>(name, await loadInput()));
}

export function runTask<Result>(name: TaskName, input: object): Promise<Result> {
  return runLazyTask(name, async () => input);
}
