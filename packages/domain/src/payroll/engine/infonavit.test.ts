import { expect, it } from 'vitest';
import { calculateTestLine, sumParts } from '../../../test/payroll';
import { Decimal, serializeMoney } from '../../money';

const percentage = { type: 'percentage', value: '20' };
const fixedFee = { type: 'fixedFee', value: '1770' };
const umiFactor = { type: 'umiFactor', value: '20' };
const newYearWeek = { start: '2026-12-28', end: '2027-01-03' };

function calculateCreditPayment(fields) {
  const { creditPayment, excessOverCap = 0 } = sumParts(calculateTestLine(fields));
  return serializeMoney(Decimal.sum(creditPayment, excessOverCap));
}

it.each([
  [percentage, '1259.16'], // 419.72 × 20% × 15
  [fixedFee, '900.00'], // 1770 × 2 × 15/59
  [umiFactor, '1025.19'], // 20 × 100.81 × 2 × 15/59
])('discounts the credit %j', (credit, expected) => {
  expect(calculateCreditPayment({ credit })).toBe(expected);
});

it.each([
  [percentage, '1175.22'], // 419.72 × 20% × 14
  [fixedFee, '900.00'],
  [umiFactor, '1025.19'],
])('subtracts an absence only from a percentage: %j', (credit, expected) => {
  expect(calculateCreditPayment({ credit, absenceDates: ['2027-01-05'] })).toBe(expected);
});

it('discounts from startDate', () => {
  const credit = { ...fixedFee, startDate: '2027-01-11' };

  expect(calculateCreditPayment({ credit })).toBe('300.00'); // 1770 × 2 × 5/59
});

it('withholds neither credit nor insurance before startDate', () => {
  const credit = { ...fixedFee, startDate: '2027-01-16' };

  expect(calculateTestLine({ credit }).infonavit).toBe('0.00');
});

it('calculates each bimester by its own length', () => {
  // 3540 × 4/61 = 232.13, and 3540 × 3/59 = 180.00
  expect(calculateCreditPayment({ ...newYearWeek, credit: fixedFee })).toBe('412.13');
});

it('adds the insurance only of a bimester that is not yet insured', () => {
  const line = calculateTestLine({
    ...newYearWeek,
    credit: fixedFee,
    insuredBimesters: ['2026-11-01'],
  });

  expect(line).toMatchObject({
    insuredBimesters: ['2027-01-01'],
    infonavit: '427.13',
  });
});

it("caps a minimum-wage employee's credit, but not the insurance, at 20% of the pay", () => {
  const line = calculateTestLine({ dailyWage: '348.12', credit: { ...fixedFee, value: '5000' } });

  expect(line.infonavit).toBe('1059.36'); // 5221.80 × 20% + 15.00
});

it('caps the days at the minimum wage before a raise', () => {
  const fields = {
    dailyWage: '348.12',
    raise: { validFrom: '2027-01-15', dailyWage: '350.00' },
    credit: { ...fixedFee, value: '6000' },
  };

  // 14 × 348.12 × 20% = 974.74, and 12000 × 15/59 − 12000 × 14/59 = 3050.85 − 2847.46
  expect(calculateCreditPayment(fields)).toBe('1178.13');
});

it('applies the earlier notice until the new one starts', () => {
  const credit = { ...percentage, startDate: '2027-01-11' };
  const earlierNotices = [{ ...fixedFee, startDate: null }];

  // 3540 × 10/59 + 419.72 × 20% × 5
  expect(calculateCreditPayment({ credit, earlierNotices })).toBe('1019.72');
});
