import { setTimeout } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { LoadMonitor } from './loadMonitor';

/** Runs one step of long work, such as a batch of payroll lines. */
export type Throttle = <Result>(runStep: () => Promise<Result>) => Promise<Result>;

/** As a fraction of the step's own time, so that it suits any machine. */
const PAUSE_RATIO = 0.5;

async function runAndPause<Result>(runStep: () => Promise<Result>): Promise<Result> {
  const startTime = performance.now();
  const result = await runStep();
  await setTimeout(PAUSE_RATIO * (performance.now() - startTime));
  return result;
}

/** While the process is busy, steps run one at a time and with pauses, to leave cores for requests. */
export function createThrottle({ isBusy }: Pick<LoadMonitor, 'isBusy'>): Throttle {
  const runInTurn = pLimit(1);
  return (runStep) => (isBusy() ? runInTurn(() => runAndPause(runStep)) : runStep());
}
