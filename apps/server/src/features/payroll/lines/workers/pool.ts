import { availableParallelism } from 'node:os';
import pMap from 'p-map';
import { Piscina } from 'piscina';
import type { LineBatch } from '../lineBatch';
import type { OrdinarySetup } from '../ordinaryLines';
import type { LineTask } from './task';

/** Two keep up with the one PostgreSQL backend that reads their rows, and each takes over 100 MB. */
const THREAD_COUNT = Math.min(2, availableParallelism());
/** Lets PostgreSQL read ahead while the threads start. */
const MAX_PENDING_TASK_COUNT = 16;

/** Shared by all calculations. It starts a thread only for a task. */
const pool = new Piscina<LineTask, LineBatch>({
  filename: new URL('entryPoint.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  concurrentTasksPerWorker: 2,
  // Approve often follows Calculate, and then finds the engine compiled.
  idleTimeout: 60_000,
  // On Linux, requests get a busy core first.
  niceIncrement: 5,
  recordTiming: false,
  // A quarter of the default, which keeps 100,000 employees under 600 MB.
  resourceLimits: { maxYoungGenerationSizeMb: 12 },
});

export async function calculateInThreads(
  setup: OrdinarySetup,
  rowBatches: AsyncGenerator<string[]>,
  onBatch: (batch: LineBatch) => void,
): Promise<void> {
  await pMap(rowBatches, async (rows) => onBatch(await pool.run({ setup, rows })), {
    concurrency: MAX_PENDING_TASK_COUNT,
  });
}
