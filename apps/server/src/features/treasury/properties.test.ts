import fc from 'fast-check';
import { expect, it } from 'vitest';
import { actionKinds } from '../../../test/ledger/actions';
import { batchesArbitrary, runBatches } from '../../../test/ledger/batches';

it('keeps the ledger consistent under random, concurrent and repeated actions', async () => {
  const acceptedKinds = [];

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      acceptedKinds.push(...(await runBatches(batches)));
    }),
    { numRuns: 10, unbiased: true },
  );

  // A server that rejects every action would satisfy the invariants too. About 600 are generated.
  expect(new Set(acceptedKinds)).toEqual(new Set(actionKinds));
  expect(acceptedKinds.length).toBeGreaterThan(300);
}, 120_000);
