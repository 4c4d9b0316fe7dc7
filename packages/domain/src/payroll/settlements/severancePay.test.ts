import { expect, it } from 'vitest';
import { createPayEntry, findItem } from '../../../test/payroll';
import { calculateTestSettlement, mapAmounts } from '../../../test/settlements';
import { severanceConcepts } from '../items/concepts';

// By default: 500.00 a day for exactly 3 years, so the SDI is 500 × (365 + 15 + 4) / 365 = 526.03.

const seniorityPremium = '18000.00'; // 12 × 3 × 500
const threeMonthsIndemnity = '47342.70'; // 90 × 526.03
const serviceIndemnity = '31561.80'; // 20 × 3 × 526.03

function calculateSeverance(fields) {
  const { items } = calculateTestSettlement(fields);
  return mapAmounts({ items: items.filter(({ concept }) => severanceConcepts.includes(concept)) });
}

it.each([
  ['resignation', {}],
  ['contractEnd', {}],
  ['justifiedDismissal', { seniorityPremium }],
  ['death', { seniorityPremium }],
  ['closure', { seniorityPremium, threeMonthsIndemnity }],
  ['unjustifiedDismissal', { seniorityPremium, threeMonthsIndemnity }],
  ['workerRescission', { seniorityPremium, threeMonthsIndemnity, serviceIndemnity }],
])('pays what the law gives for %s', (reason, expected) => {
  expect(calculateSeverance({ reason })).toEqual(expected);
});

it.each([
  ['unjustifiedDismissal', serviceIndemnity],
  ['resignation', undefined],
])('with includesServiceIndemnity, %s pays %s for the years served', (reason, expected) => {
  const amounts = calculateSeverance({ reason, includesServiceIndemnity: true });

  expect(amounts.serviceIndemnity).toBe(expected);
});

it.each([
  ['2011-07-02', undefined],
  ['2011-07-01', '90000.00'], // 12 × 15 × 500
])('pays a resigning employee hired on %s a seniority premium of %s', (hireDate, expected) => {
  expect(calculateSeverance({ hireDate }).seniorityPremium).toBe(expected);
});

it('limits the wage of the seniority premium to two minimum wages', () => {
  const amounts = calculateSeverance({ reason: 'death', dailyWage: '2000.00' });

  expect(amounts.seniorityPremium).toBe('22682.88'); // 12 × 3 × 630.08
});

it.each([
  ['2026-04-02', '23609.70'], // 90 / 2 days at 500 × 383 / 365 = 524.66
  ['2023-07-01', '115726.60'], // (180 + 2 × 20) × 526.03
])('applies the fixed-term rule to a contract since %s', (hireDate, expected) => {
  const amounts = calculateSeverance({ reason: 'workerRescission', isFixedTerm: true, hireDate });

  expect(amounts.serviceIndemnity).toBe(expected);
});

it('adds a daily allowance and the variable pay of the last 30 days to the SDI', () => {
  const line = calculateTestSettlement({
    reason: 'closure',
    wageDayCount: 10,
    payEntries: [
      createPayEntry('dailyAllowance', { amount: '20.00' }),
      createPayEntry('bonus', { amount: '300.00' }),
    ],
    variablePayRecords: [
      { variablePay: '600.00', wageDays: '15' },
      { variablePay: '900.00', wageDays: '15' },
      { variablePay: '5000.00', wageDays: '15' },
    ],
  });

  // 526.03 + 20 + (300 + 600 + 900 × 5 / 15) / 30
  expect(findItem(line, 'threeMonthsIndemnity').facts.integratedWage).toBe('586.03');
});

it.each([
  ['2026-01-01', '0.00'],
  ['2025-12-30', '10557.90'], // 90 × 117.31
])('counts more than six months as a year: hired on %s, %s is exempt', (hireDate, expected) => {
  const line = calculateTestSettlement({ hireDate, separationPayment: '20000.00' });

  expect(findItem(line, 'separationPayment').exempt).toBe(expected);
});
