import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { pMapIterable } from 'p-map';
import { Piscina } from 'piscina';
import type { Throttle } from '../../../../database/throttle';
import type { LineBatch } from '../lineBatch';
import type { OrdinarySetup } from '../ordinaryLines';
import type { LineTask } from './task';

/** A third is no faster on four cores, which PostgreSQL shares, and each takes about 100 MB. */
const THREAD_COUNT = Math.min(2, availableParallelism());
/** Lets PostgreSQL read ahead while the threads start. */
const MAX_RUNNING_TASK_COUNT = 10;
/** Lets the threads continue while a partition is inserted. */
const MAX_PENDING_BATCH_COUNT = 20;

/** Shared by all calculations. It starts a thread only for a task. */
const pool = new Piscina<LineTask, LineBatch>({
  filename: new URL('entryPoint.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  concurrentTasksPerWorker: 2,
  // V8 takes about as long to compile the engine in a new thread as to calculate 10,000 lines.
  idleTimeout: Infinity,
  // On Linux, requests get a busy core first.
  niceIncrement: 10,
  // Half of the default, and as fast.
  resourceLimits: { maxYoungGenerationSizeMb: 24 },
  recordTiming: false,
});

export function calculateInThreads(
  setup: OrdinarySetup,
  rowBatches: AsyncIterable<string[]>,
  throttle: Throttle,
): AsyncIterable<LineBatch> {
  const calculationId = randomUUID();
  return pMapIterable(
    rowBatches,
    (rows) => throttle(() => pool.run({ calculationId, setup, rows })),
    {
      preserveOrder: false,
      concurrency: MAX_RUNNING_TASK_COUNT,
      backpressure: MAX_PENDING_BATCH_COUNT,
    },
  );
}
