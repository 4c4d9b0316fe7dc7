import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createThrottle } from './throttle';

async function measureConcurrency(throttle) {
  let runningCount = 0;
  let maxRunningCount = 0;
  async function runStep() {
    maxRunningCount = Math.max(maxRunningCount, ++runningCount);
    await setImmediate();
    runningCount--;
  }
  await Promise.all([throttle(runStep), throttle(runStep), throttle(runStep)]);
  return maxRunningCount;
}

it('runs steps at once while the process is idle', async () => {
  expect(await measureConcurrency(createThrottle({ isBusy: () => false }))).toBe(3);
});

it('runs one step at a time while the process is busy', async () => {
  expect(await measureConcurrency(createThrottle({ isBusy: () => true }))).toBe(1);
});

it('runs the step that follows a failed one', async () => {
  const throttle = createThrottle({ isBusy: () => true });

  const results = await Promise.allSettled([
    throttle(() => Promise.reject(new Error('failed'))),
    throttle(async () => 'done'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'done' }]);
});
