import { expect, it } from 'vitest';
import { deriveMonthTaxDays } from './deriveFigures';

it.each([
  ['2027-01-15', 'semimonthly', '15'],
  ['2027-01-31', 'semimonthly', '30'],
  ['2027-02-28', null, '30'],
  ['2027-01-31', 'tenDay', '30'],
  ['2027-01-31', 'monthly', '30.4'],
  // Paid on the 1st, the 8th and the 15th.
  ['2027-01-15', 'weekly', '21'],
  ['2027-01-08', null, '14'],
  ['2027-01-29', 'biweekly', '42'],
])('derives for %s and frequency %s %s tax days', (asOf, frequency, expectedDays) => {
  expect(deriveMonthTaxDays(asOf, { frequency, firstHireDate: '2020-01-01' })).toBe(expectedDays);
});

it("counts only the month's payments since the hire", () => {
  expect(
    deriveMonthTaxDays('2027-01-15', { frequency: 'weekly', firstHireDate: '2027-01-11' }),
  ).toBe('7');
});
