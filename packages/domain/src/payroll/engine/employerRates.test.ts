import { expect, it } from 'vitest';
import { Decimal } from '../../money';
import { getEmployerOldAgePercent } from './employerRates';

it.each([
  ['3.504', '2027-01-01', '7.164'],
  ['3.505', '2027-01-01', '7.479'],
  ['3.505', '2026-12-31', '6.613'],
  ['4.14', '2035-01-01', '11.875'],
])('gives %s UMA on %s the old-age rate %s', (sbcInUma, date, expectedPercent) => {
  const terms = {
    sbc: Decimal.mul(sbcInUma, 100),
    minimumWage: new Decimal(250),
    uma: new Decimal(100),
  };

  expect(getEmployerOldAgePercent(terms, date)).toBe(expectedPercent);
});
