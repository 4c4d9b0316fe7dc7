import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createQuota, createSemaphore } from './concurrency';

it('starts a waiting task when a running one fails', async () => {
  const runTask = createSemaphore(1);
  const events = [];

  await Promise.allSettled([
    runTask(async () => {
      await setImmediate();
      events.push('first');
      throw new Error('the task failed');
    }),
    runTask(async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

it('rejects a reservation that exceeds the quota together with another', async () => {
  const withQuota = createQuota('bytes', 10);

  const result = withQuota((reserve) => {
    reserve(6);
    return withQuota(async (reserveOther) => reserveOther(5));
  });

  await expect(result).rejects.toMatchObject({ problem: { status: 429 } });
});

it('releases a reservation when its task ends', async () => {
  const withQuota = createQuota('bytes', 10);
  await withQuota(async (reserve) => reserve(10));

  await expect(withQuota(async (reserve) => reserve(10))).resolves.toBeUndefined();
});
