import { expect, it } from 'vitest';
import { validateInput } from '../../validation';
import { legalTableEntries } from './legalTables';
import { newTableEntrySchema } from './schemas';
import { addUpperLimits, findUnexpectedFixedFees } from './taxTables';

const brackets = [
  { lowerLimit: '0.01', upperLimit: '1000.00', fixedFee: '0.00', ratePercent: '2' },
  { lowerLimit: '1000.01', upperLimit: '2000.00', fixedFee: '20.00', ratePercent: '10' },
  { lowerLimit: '2000.01', upperLimit: '3000.00', fixedFee: '120.00', ratePercent: '20' },
  { lowerLimit: '3000.01', upperLimit: null, fixedFee: '320.00', ratePercent: '30' },
];

function changeRow(index, changes) {
  return brackets.with(index, { ...brackets[index], ...changes });
}

function findErrors(value) {
  return validateInput(newTableEntrySchema, {
    name: 'isrTableDaily',
    validFrom: '2027-01-01',
    value,
  }).errors;
}

it.each(legalTableEntries)(
  'accepts the published $name of $validFrom without a warning',
  ({ value }) => {
    expect(findErrors(addUpperLimits(value))).toBeUndefined();
    expect(findUnexpectedFixedFees(value).size).toBe(0);
  },
);

it.each([
  [0, { lowerLimit: '1' }, 'lowerLimit', 'TAX_TABLE_GAP'],
  [1, { lowerLimit: '1000.02' }, 'lowerLimit', 'TAX_TABLE_GAP'],
  [1, { lowerLimit: '1000' }, 'lowerLimit', 'TAX_TABLE_OVERLAP'],
  [1, { upperLimit: '200' }, 'upperLimit', 'BELOW_LOWER_LIMIT'],
  [1, { upperLimit: null }, 'upperLimit', 'REQUIRED'],
  [3, { upperLimit: '9000' }, 'upperLimit', 'TAX_TABLE_ENDS'],
])('rejects row %i with %j at its %s', (index, changes, field, code) => {
  expect(findErrors(changeRow(index, changes))).toMatchObject({
    [`value.${index}.${field}`]: { code },
  });
});

it.each([
  [{ fixedFee: '200.00' }, [1, '20.00']],
  [{ ratePercent: '1' }, [2, '30.00']],
])('marks one row for the typo %j in the second', (changes, expected) => {
  expect([...findUnexpectedFixedFees(changeRow(1, changes))]).toEqual([expected]);
});
