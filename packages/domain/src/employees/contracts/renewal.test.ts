import { expect, it } from 'vitest';
import { suggestNextContract, suggestRenewal } from './renewal';

it.each([
  ['one calendar month', '2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['three months', '2026-10-16', '2027-01-15', '2027-01-16', '2027-04-15'],
  ['28 days', '2027-01-04', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['one day', '2027-01-04', '2027-01-04', '2027-01-05', '2027-01-05'],
])('repeats a term of %s', (_, start, end, expectedStart, expectedEnd) => {
  expect(suggestRenewal({ kind: 'fixed', start, end })).toEqual({
    kind: 'fixed',
    start: expectedStart,
    end: expectedEnd,
  });
});

it.each([
  ['no contract', undefined, '2027-01-04'],
  [
    "an earlier employment's",
    { start: '2025-01-01', end: '2025-06-30', isFromPastEmployment: true },
    '2027-01-04',
  ],
  ['one with an end', { kind: 'fixed', start: '2027-01-04', end: '2027-01-31' }, '2027-02-01'],
  ['one without an end', { kind: 'indefinite', start: '2027-01-04', end: null }, '2027-01-12'],
])(
  'hired 2027-01-04, suggests on 2027-01-12 the start that follows %s',
  (_, latestContract, expectedStart) => {
    expect(suggestNextContract(latestContract, '2027-01-04', '2027-01-12').start).toBe(
      expectedStart,
    );
  },
);

it('follows an indefinite contract with one that has no end', () => {
  expect(suggestRenewal({ kind: 'indefinite', start: '2020-03-02', end: '2027-01-31' })).toEqual({
    kind: 'indefinite',
    start: '2027-02-01',
    end: null,
  });
});
