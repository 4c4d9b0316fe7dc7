import { expect, it } from 'vitest';
import { legalEntries } from './legalEntries';
import { calculateValidTo, getLatestEntry, resolveParameters } from './validity';

it.each([
  ['uma', '2027-02-01', '2028-01-31'],
  ['uma', '2027-01-10', '2027-01-31'],
  ['umi', '2027-01-01', '2027-12-31'],
  ['subsidyUmaPercent', '2028-01-01', '2028-01-31'],
  ['isrTableDaily', '2027-01-01', null],
])("ends a company's %s of %s on %s", (name, validFrom, validTo) => {
  expect(calculateValidTo(name, validFrom)).toBe(validTo);
});

it.each([
  ['2025-01-31', '108.57'],
  ['2025-02-01', '115.00'],
  ['2026-02-01', '117.31'],
])("applies a company's entry from its date until the next legal one: %s", (date, value) => {
  const companyEntry = { id: 'own', name: 'uma', validFrom: '2025-02-01', value: '115.00' };

  expect(getLatestEntry([...legalEntries, companyEntry], 'uma', date).value).toBe(value);
});

it('dates the missing entry of an expired parameter at its legal renewal', () => {
  expect(resolveParameters(legalEntries, '2027-02-05').expired).toContainEqual({
    name: 'uma',
    date: '2027-02-05',
    value: '117.31',
    renewalDate: '2027-02-01',
  });
});
