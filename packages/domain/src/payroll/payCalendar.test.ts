import { expect, it } from 'vitest';
import { listEarlierPeriodsOfMonth, listLaterPeriodsOfMonth } from './payCalendar';

it.each([
  ['2027-02-01', '2027-02-15', '2027-02-15', false],
  ['2027-02-16', '2027-02-28', '2027-02-26', true],
  ['2027-01-01', '2027-01-15', '2027-01-20', true],
  ['2027-01-16', '2027-01-31', '2027-02-05', false],
  ['2027-01-18', '2027-01-24', '2027-01-24', false],
  ['2027-01-18', '2027-01-24', '2027-01-29', true],
])('treats %s to %s, paid on %s, as the last payment: %s', (start, end, paymentDate, expected) => {
  expect(listLaterPeriodsOfMonth({ start, end, paymentDate }).length === 0).toBe(expected);
});

it("lists a week of December among January's payments", () => {
  const period = { start: '2027-01-11', end: '2027-01-17', paymentDate: '2027-01-17' };

  expect(listEarlierPeriodsOfMonth(period)).toEqual([
    { start: '2027-01-04', end: '2027-01-10' },
    { start: '2026-12-28', end: '2027-01-03' },
  ]);
});

it('steps back 14 days from 16 February in a biweekly group', () => {
  const period = { start: '2028-02-16', end: '2028-02-29', paymentDate: '2028-02-29' };

  expect(listEarlierPeriodsOfMonth({ ...period, frequency: 'biweekly' })).toEqual([
    { start: '2028-02-02', end: '2028-02-15' },
    { start: '2028-01-19', end: '2028-02-01' },
  ]);
});

it.each([
  [null, true],
  ['semimonthly', false],
])('with the frequency %s, 16 to 25 January is the last payment: %s', (frequency, expected) => {
  const period = { start: '2027-01-16', end: '2027-01-25', paymentDate: '2027-01-25', frequency };

  expect(listLaterPeriodsOfMonth(period).length === 0).toBe(expected);
});
