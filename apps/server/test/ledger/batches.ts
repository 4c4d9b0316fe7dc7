import fc from 'fast-check';
import { expect } from 'vitest';
import { actionArbitrary, createRequest } from './actions';
import { assertLedgerInvariants } from './invariants';
import { createLedgerCompany, readLedger } from './ledger';

const kindsWithOperation = ['pay', 'receipt', 'fee', 'transfer', 'reverse'];

/** The actions of one batch run concurrently. */
export const batchesArbitrary = fc.array(
  fc.array(actionArbitrary, { minLength: 1, maxLength: 4 }),
  {
    maxLength: 40,
    size: 'max',
  },
);

/** Returns whether the server accepted the action. */
async function sendAction(company, ledger, action) {
  const request = createRequest(company, ledger, action);
  if (!request) return false;

  const responses = await Promise.all(
    Array.from({ length: action.sendCount }, () => company.owner.post(...request)),
  );
  for (const { status, body } of responses) {
    expect([200, 201, 409, 422], `${action.kind}: ${body.detail}`).toContain(status);
    expect(body.code, `${action.kind}: ${body.detail}`).not.toBe('CONCURRENT_UPDATE');
  }
  // An import responds with 200 also when it rejects its file.
  return responses.some(({ status, body }) => status < 400 && body.counts?.imported !== 0);
}

function countOperations({ transactions }) {
  return new Set(transactions.map(({ operationId }) => operationId)).size;
}

/** Checks the ledger after each batch. Returns the kind of each accepted action. */
export async function runBatches(batches) {
  const company = await createLedgerCompany();
  const acceptedKinds = [];
  let ledger = await readLedger(company);
  const openingCount = countOperations(ledger);

  for (const [batchIndex, actions] of batches.entries()) {
    const results = await Promise.all(
      actions.map((action, index) =>
        sendAction(company, ledger, { ...action, folio: `D-${batchIndex}-${index}` }),
      ),
    );
    acceptedKinds.push(...actions.filter((_, index) => results[index]).map(({ kind }) => kind));

    ledger = await readLedger(company);
    assertLedgerInvariants(ledger);
    expect(countOperations(ledger) - openingCount, 'one operation for each accepted action').toBe(
      acceptedKinds.filter((kind) => kindsWithOperation.includes(kind)).length,
    );
  }
  return acceptedKinds;
}
