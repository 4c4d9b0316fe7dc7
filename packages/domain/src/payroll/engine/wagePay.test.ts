import { expect, it } from 'vitest';
import { calculateTestLine } from '../../../test/payroll';
import { listDates } from '../../calendar';

it.each([
  ['2027-01-16', '2027-01-31'],
  ['2027-02-16', '2027-02-28'],
])('pays 15 days for the half-month from %s to %s', (start, end) => {
  expect(calculateTestLine({ start, end })).toMatchObject({ daysWorked: '15', gross: '6000.00' });
});

it('pays the calendar days from a hire date inside the period', () => {
  const line = calculateTestLine({ hireDate: '2027-01-11', dailyWage: '480.00' });

  expect(line).toMatchObject({ daysWorked: '5', gross: '2400.00' });
});

it.each([
  [6, '5533.33'], // 400 × (15 − 7/6)
  [5, '5440.00'], // 400 × (15 − 7/5)
])('removes an absence with its rest-day share in a %i-day week', (workDaysPerWeek, gross) => {
  expect(calculateTestLine({ absenceDates: ['2027-01-05'], workDaysPerWeek }).gross).toBe(gross);
});

it('removes only the day itself when deductsRestDayShare is off', () => {
  const settings = { deductsRestDayShare: false };

  expect(calculateTestLine({ absenceDates: ['2027-01-05'], settings }).daysWorked).toBe('14');
});

it('removes sick days without a rest-day share', () => {
  expect(calculateTestLine({ sickDates: ['2027-01-05', '2027-01-06'] }).daysWorked).toBe('13');
});

it('pays nothing when every date of a short half-month is unpaid', () => {
  const [start, end] = ['2027-02-16', '2027-02-28'];

  expect(calculateTestLine({ start, end, sickDates: listDates(start, end) }).gross).toBe('0.00');
});

it('rounds up a gross of exactly half a centavo', () => {
  const line = calculateTestLine({ dailyWage: '400.05', absenceDates: ['2027-01-05'] });

  expect(line.gross).toBe('5534.03'); // 400.05 × 83/6 = 5534.025
});

it('pays each day at the wage of its date', () => {
  const raise = { validFrom: '2027-01-11', dailyWage: '500.00' };

  expect(calculateTestLine({ dailyWage: '450.00', raise }).gross).toBe('7000.00');
});

it('removes an absence at the wage of its date', () => {
  const raise = { validFrom: '2027-01-11', dailyWage: '500.00' };

  const line = calculateTestLine({ dailyWage: '450.00', raise, absenceDates: ['2027-01-05'] });

  expect(line.gross).toBe('6475.00'); // 7000 − 450 × 7/6
});

it.each([
  ['2027-01', '31'],
  ['2027-02', '28'],
])('pays 10 days at a raise of the 21st in %s', (month, lastDay) => {
  const raise = { validFrom: `${month}-21`, dailyWage: '500.00' };

  const line = calculateTestLine({ start: `${month}-16`, end: `${month}-${lastDay}`, raise });

  expect(line.gross).toBe('7000.00'); // 5 × 400 + 10 × 500
});

it('applies the earliest wage before its date', () => {
  const wages = [{ validFrom: '2027-03-01', dailyWage: '500.00' }];

  expect(calculateTestLine({ wages }).gross).toBe('7500.00');
});
