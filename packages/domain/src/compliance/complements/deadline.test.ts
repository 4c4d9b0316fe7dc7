import { expect, it } from 'vitest';
import { getComplementDeadline, getFirstTimelyPaymentDate } from './deadline';

it.each([
  ['2026-12-01', '2027-01-05'],
  ['2027-01-31', '2027-02-05'],
  // A Saturday.
  ['2027-05-20', '2027-06-05'],
])('gives a payment of %s the deadline %s', (paymentDate, expectedDeadline) => {
  expect(getComplementDeadline(paymentDate)).toBe(expectedDeadline);
});

it.each([
  ['2027-01-05', '2026-12-01'],
  ['2027-01-06', '2027-01-01'],
])('on %s, takes payments before %s as overdue', (today, expectedDate) => {
  expect(getFirstTimelyPaymentDate(today)).toBe(expectedDate);
});
