import { expect, it } from 'vitest';
import { Decimal } from '../../money';
import { calculateDailyContributions, resolveContributionRates } from './contributions';
import { getEmployerOldAgePercent } from './employerRates';

function calculateForWage(dailyWage) {
  return calculateDailyContributions(
    new Decimal(dailyWage),
    resolveContributionRates('2027-01-01', '0.5'),
  );
}

// A wage of 400 has an SBC of 400 × 1.0493 = 419.72, which is 3.58 times the UMA of 117.31.
it('adds both shares of the monthly branches', () => {
  // 117.31 × 20.4% + (419.72 − 351.93) × 1.5% + 419.72 × (0.95 + 1.425 + 2.375 + 1 + 0.5)%
  expect(calculateForWage(400).imss.toFixed()).toBe('51.18059');
});

it('adds old age, retirement and housing', () => {
  // 419.72 × (7.479 + 1.125 + 2 + 5)%
  expect(calculateForWage(400).rcvAndInfonavit.toFixed()).toBe('65.4931088');
});

it('caps the SBC at 25 UMA', () => {
  // 2,932.75 × (8.603 + 1.125 + 2 + 5)%
  expect(calculateForWage(9000).rcvAndInfonavit.toFixed()).toBe('490.59042');
});

it.each([
  ['3.504', '2027-01-01', '7.164'],
  ['3.505', '2027-01-01', '7.479'],
  ['3.505', '2026-12-31', '6.613'],
  ['4.14', '2035-01-01', '11.875'],
])('gives %s UMA on %s the old-age rate %s', (sbcInUma, date, expectedPercent) => {
  expect(getEmployerOldAgePercent(new Decimal(sbcInUma), date)).toBe(expectedPercent);
});
