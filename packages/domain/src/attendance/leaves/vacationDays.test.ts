import { expect, it } from 'vitest';
import { getAnniversary, getEntitlement, getVacationDays, listEntitlements } from './vacationDays';

it.each([
  [1, 12],
  [2, 14],
  [5, 20],
  [6, 22],
  [10, 22],
  [11, 24],
  [35, 32],
  [36, 34],
])('gives service year %i the %i days of LFT art. 76', (serviceYear, expectedDays) => {
  expect(getVacationDays(serviceYear)).toBe(expectedDays);
});

it.each([
  ['2021-12-31', 1, 6],
  ['2022-01-01', 1, 12],
  ['2010-03-01', 4, 12],
  ['2010-03-01', 5, 14],
  ['2010-03-01', 9, 14],
  ['2010-03-01', 10, 16],
  ['2010-03-01', 13, 24],
])('from %s, year %i earns %i days by the table then in force', (hireDate, year, expectedDays) => {
  expect(getEntitlement(hireDate, year).earnedDays).toBe(expectedDays);
});

it.each([
  ['2024-02-29', 3, '2027-03-01'],
  ['2024-02-29', 4, '2028-02-29'],
  ['2025-03-01', 3, '2028-03-01'],
])('puts the anniversary of %s after %i years on %s', (hireDate, year, expectedDate) => {
  expect(getAnniversary(hireDate, year)).toBe(expectedDate);
});

it.each([
  ['2026-01-01', 0],
  ['2027-05-31', 0],
  ['2027-06-01', 1],
])('lists through %s %i entitlements of a hire on 2026-06-01', (date, expectedCount) => {
  expect(listEntitlements('2026-06-01', date)).toHaveLength(expectedCount);
});
