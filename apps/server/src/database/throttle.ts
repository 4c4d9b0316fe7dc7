import pLimit from 'p-limit';
import type { LoadMonitor } from './loadMonitor';

/** Runs one step of long work, such as a batch of payroll lines. */
export type Throttle = <Result>(runStep: () => Promise<Result>) => Promise<Result>;

/** While the process is busy, steps run one at a time, which leaves cores free for its requests. */
export function createThrottle({ isBusy }: Pick<LoadMonitor, 'isBusy'>): Throttle {
  const runInTurn = pLimit(1);
  return (runStep) => (isBusy() ? runInTurn(runStep) : runStep());
}
