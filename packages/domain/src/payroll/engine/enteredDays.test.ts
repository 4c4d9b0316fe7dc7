import { expect, it } from 'vitest';
import { calculateTestLine, sumParts } from '../../../test/payroll';

const credit = { type: 'percentage', value: '20' };

it('discounts a percentage credit only for the entered days', () => {
  const line = calculateTestLine({ credit, entered: { daysWorked: '4' } });

  expect(sumParts(line).creditPayment).toBe('335.78'); // 419.72 × 20% × 4
});

it('reduces IMSS for 13 entered days as for two absences', () => {
  const { imss } = calculateTestLine({ absenceDates: ['2027-01-05', '2027-01-06'] });

  expect(calculateTestLine({ entered: { daysWorked: '13' } }).imss).toBe(imss);
});

it('counts a recorded absence as worked when the entered days pay it', () => {
  const line = calculateTestLine({ absenceDates: ['2027-01-05'], entered: { daysWorked: '15' } });

  expect(line.imss).toBe('153.60');
});
