import { expect, it } from 'vitest';
import { getNextPeriod } from './payCalendar';
import { suggestPeriods } from './suggestPeriods';

it('suggests the current half-month and week to a company without periods', () => {
  expect(suggestPeriods('2027-01-31', { frequency: null, nextPeriod: null })).toEqual([
    { kind: 'currentHalfMonth', start: '2027-01-16', end: '2027-01-31' },
    { kind: 'currentWeek', start: '2027-01-25', end: '2027-01-31' },
  ]);
});

it.each([
  ['2027-02-01', '2027-02-15', '2027-02-16', '2027-02-28'],
  ['2027-01-16', '2027-01-31', '2027-02-01', '2027-02-15'],
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2027-01-11', '2027-01-20', '2027-01-21', '2027-01-31'],
  ['2027-01-25', '2027-01-31', '2027-02-01', '2027-02-07'],
  ['2027-01-06', '2027-01-20', '2027-01-21', '2027-02-04'],
])(
  'suggests only the period after %s to %s while that one runs',
  (lastStart, lastEnd, start, end) => {
    const nextPeriod = getNextPeriod({ start: lastStart, end: lastEnd });

    expect(suggestPeriods(lastEnd, { frequency: null, nextPeriod })).toEqual([
      { kind: 'next', start, end },
    ]);
  },
);
