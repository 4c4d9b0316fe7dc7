import { expect, it } from 'vitest';
import { getPeriodLength } from './frequency';

it.each([
  ['2027-01-04', '2027-01-04', 'daily', 1],
  ['2027-01-04', '2027-01-10', 'weekly', 7],
  ['2027-01-21', '2027-01-31', 'tenDay', 10],
  ['2027-01-04', '2027-01-17', 'biweekly', 14],
  ['2027-01-01', '2027-01-15', 'semimonthly', 15],
  ['2028-02-16', '2028-02-29', 'semimonthly', 15],
  ['2027-02-01', '2027-02-28', 'monthly', 30],
  ['2027-01-15', '2027-01-31', 'other', 17],
])('reads %s to %s as %s with %i base days', (start, end, frequency, baseDays) => {
  expect(getPeriodLength({ start, end })).toEqual({ frequency, baseDays });
});

it.each([
  ['biweekly', '2028-02-16', '2028-02-29', 'biweekly', 14],
  ['semimonthly', '2028-02-16', '2028-02-29', 'semimonthly', 15],
  ['tenDay', '2027-01-21', '2027-01-31', 'tenDay', 10],
  ['semimonthly', '2027-01-21', '2027-01-31', 'other', 11],
  ['weekly', '2027-02-21', '2027-02-28', 'other', 8],
  ['semimonthly', '2027-01-01', '2027-01-31', 'monthly', 30],
])(
  'in a %s group, %s to %s is %s with %i days',
  (groupFrequency, start, end, frequency, baseDays) => {
    expect(getPeriodLength({ start, end, frequency: groupFrequency })).toEqual({
      frequency,
      baseDays,
    });
  },
);
