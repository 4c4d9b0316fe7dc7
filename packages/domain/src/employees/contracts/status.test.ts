import { expect, it } from 'vitest';
import { getContractStatus, getEffectiveEnd } from './status';

const TODAY = '2027-01-12';
const contract = { start: '2026-06-01', end: null, terminationDate: null, hasSuccessor: false };

it.each([
  [{}, 'current'],
  [{ start: '2027-01-13' }, 'upcoming'],
  [{ end: '2027-02-12' }, 'current'],
  [{ end: '2027-02-11' }, 'ending'],
  [{ end: '2027-01-12' }, 'ending'],
  [{ end: '2027-01-11' }, 'expired'],
  [{ end: '2027-01-31', hasSuccessor: true }, 'current'],
  [{ end: '2027-01-11', hasSuccessor: true }, 'ended'],
  [{ terminationDate: '2027-01-12' }, 'current'],
  [{ terminationDate: '2027-01-11' }, 'ended'],
  [{ start: '2027-02-01', terminationDate: '2027-01-31' }, 'cancelled'],
])('on 2027-01-12, a contract with %j is %s', (fields, expectedStatus) => {
  expect(getContractStatus({ ...contract, ...fields }, TODAY)).toBe(expectedStatus);
});

it.each([
  [{ terminationDate: '2027-01-10' }, '2027-01-10'],
  [{ end: '2027-03-31', terminationDate: '2027-01-10' }, '2027-01-10'],
  [{ end: '2026-12-31', terminationDate: '2027-01-10' }, '2026-12-31'],
  [{ start: '2027-02-01', end: '2027-02-28', terminationDate: '2027-01-10' }, '2027-02-28'],
])('the effective end of a contract with %j is %s', (fields, expectedEnd) => {
  expect(getEffectiveEnd({ ...contract, ...fields })).toBe(expectedEnd);
});
