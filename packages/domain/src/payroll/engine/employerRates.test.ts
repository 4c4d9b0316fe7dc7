import { expect, it } from 'vitest';
import { legalEntries } from '../parameters/legalEntries';
import { resolveParameters } from '../parameters/validity';
import { getEmployerOldAgePercent } from './employerRates';

it.each([
  ['3.504', '2027-01-01', '7.164'],
  ['3.505', '2027-01-01', '7.479'],
  ['3.505', '2026-12-31', '6.613'],
  ['4.14', '2035-01-01', '11.875'],
])('gives %s UMA on %s the old-age rate %s', (sbcInUma, date, expectedPercent) => {
  const { values } = resolveParameters(legalEntries, date);
  const terms = { sbc: values.uma.times(sbcInUma), minimumWage: values.minimumWageGeneral };

  expect(getEmployerOldAgePercent(terms, values).toFixed()).toBe(expectedPercent);
});
