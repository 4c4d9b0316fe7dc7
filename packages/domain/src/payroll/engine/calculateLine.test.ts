import { describe, expect, it } from 'vitest';
import { calculateTestLine, createPayEntry } from '../../../test/payroll';

describe('the minimum wage', () => {
  it.each([
    ['general', '348.12'],
    ['northernBorder', '462.91'],
  ])('of the %s zone has no ISR, subsidy or IMSS', (wageZone, dailyWage) => {
    expect(calculateTestLine({ wageZone, dailyWage })).toMatchObject({
      isr: '0.00',
      subsidy: '0.00',
      imss: '0.00',
      unmetMinimumWage: null,
    });
  });

  it('is named when it rises above the wage inside the period', () => {
    const line = calculateTestLine({ start: '2026-12-28', end: '2027-01-03', dailyWage: '315.04' });

    expect(line.unmetMinimumWage).toBe('348.12');
  });
});

describe('entered values', () => {
  it('calculates ISR on the gross of the entered daysWorked', () => {
    expect(calculateTestLine({ entered: { daysWorked: '14' } })).toMatchObject({
      gross: '5600.00',
      isr: '118.62', // 207.75 + (5600 − 3537.16) × 10.88% − 313.57
      calculated: { daysWorked: '15' },
    });
  });

  it('withholds up to the pay, and shows the rest as shortfall', () => {
    expect(calculateTestLine({ entered: { infonavit: '6000.00' } })).toMatchObject({
      infonavit: '5684.26',
      net: '0.00',
      shortfall: '315.74', // 162.14 + 153.60
    });
  });
});

describe('expiredParameters', () => {
  const umiCredit = { type: 'umiFactor', value: '20' };

  it.each([
    [{}, []],
    [{ credit: { ...umiCredit, startDate: '2027-01-16' } }, []],
    [{ paymentDate: '2027-02-02', appliesSubsidy: false }, []],
    [{ credit: umiCredit }, [{ name: 'umi', date: '2027-01-01', value: '100.81' }]],
    [{ paymentDate: '2027-02-02' }, [{ name: 'uma', date: '2027-02-02', value: '117.31' }]],
    [
      { start: '2027-01-28', end: '2027-02-03' },
      [{ name: 'uma', date: '2027-02-01', value: '117.31' }],
    ],
  ])('lists only what the line %j needs', (fields, expected) => {
    expect(calculateTestLine(fields).expiredParameters).toMatchObject(expected);
  });
});

it('counts its own variable pay in the SBC of a bimester that starts after its payment', () => {
  const line = calculateTestLine({
    start: '2026-12-28',
    end: '2027-01-03',
    paymentDate: '2026-12-31',
    payEntries: [createPayEntry('bonus', { amount: '700.00' })],
    variableWages: [
      { bimesterStart: '2027-01-01', enteredAmount: null, variablePay: '560.00', wageDays: '56' },
    ],
  });

  expect(line.sbc).toBe('439.72'); // 400 × 1.0493 + (560 + 700) / (56 + 7)
});
