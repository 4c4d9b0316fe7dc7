import { expect, it } from 'vitest';
import { runTask } from './runTask';

it('rejects the ninth concurrent task with 429, and finishes the other eight', async () => {
  const tasks = Array.from({ length: 9 }, () =>
    runTask('parseCsv', { bytes: Buffer.from('a,b'), maxLineCount: 1 }),
  );

  const results = await Promise.allSettled(tasks);

  expect(results.pop().reason.problem.status).toBe(429);
  expect(results.map(({ value }) => value.data)).toEqual(Array(8).fill([['a', 'b']]));
});
