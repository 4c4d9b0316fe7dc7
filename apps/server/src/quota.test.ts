import { expect, it } from 'vitest';
import { createQuota } from './quota';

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
