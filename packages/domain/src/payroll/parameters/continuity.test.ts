import { expect, it } from 'vitest';
import { assertContinuousEntry } from './continuity';
import { legalEntries } from './legalEntries';

// The built-in UMA changes on 1 February, and its last entry ends on 31 January 2027.

function findErrors(fields, ownEntries = []) {
  try {
    assertContinuousEntry({ name: 'uma', value: '120.00', ...fields }, [
      ...legalEntries,
      ...ownEntries,
    ]);
    return undefined;
  } catch (error) {
    return error.problem.errors;
  }
}

it.each([
  { validFrom: '2027-02-01' },
  { validFrom: '2027-02-01', validTo: '2028-01-31' },
  { validFrom: '2025-06-01', validTo: '2026-01-31' },
  { name: 'aguinaldoDays', validFrom: '2027-06-01', validTo: null },
])('accepts %j', (fields) => {
  expect(findErrors(fields)).toBeUndefined();
});

it('rejects a validFrom that leaves days without a value', () => {
  expect(findErrors({ validFrom: '2027-02-05' })).toMatchObject({
    validFrom: { code: 'PARAMETER_GAP', parameters: { date: '2027-02-01' } },
  });
});

it('rejects an entry that would expire before the next one starts', () => {
  const name = 'subsidyIncomeCap';
  const laterEntry = { id: 'own', name, validFrom: '2029-01-01', validTo: '2029-12-31' };

  expect(findErrors({ name, validFrom: '2027-03-01' }, [laterEntry])).toMatchObject({
    validFrom: { code: 'PARAMETER_GAP', parameters: { date: '2028-01-01' } },
  });
});

it.each([
  ['uma', '2025-12-31', 'PARAMETER_GAP', '2026-01-01'],
  ['uma', '2026-02-01', 'PARAMETER_OVERLAP', '2026-01-31'],
  ['isrTableDaily', null, 'PARAMETER_OVERLAP', '2025-12-31'],
  ['aguinaldoDays', '2025-12-31', 'PARAMETER_GAP', '2026-01-01'],
])('rejects a %s from June 2025 through %s with %s', (name, validTo, code, date) => {
  expect(findErrors({ name, validFrom: '2025-06-01', validTo })).toMatchObject({
    validTo: { code, parameters: { date } },
  });
});
