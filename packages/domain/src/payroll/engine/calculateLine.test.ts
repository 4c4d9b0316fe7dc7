import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateTestLine } from '../../../test/payroll';
import { addDays, listDates } from '../../calendar';
import { Decimal, serializeMoney } from '../../money';
import { listDeductionParts } from '../deductionParts';
import { deductionNames } from '../lineSchemas';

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

describe('every line', () => {
  const amount = fc.integer({ min: 1, max: 500_000 }).map((cents) => (cents / 100).toFixed(2));
  const line = fc
    .tuple(fc.nat(900), fc.nat(30))
    .chain(([startOffset, endOffset]) => {
      const start = addDays('2025-01-01', startOffset);
      const dates = listDates(start, addDays(start, endOffset));
      const date = fc.constantFrom(...dates);
      return fc.record({
        start: fc.constant(start),
        end: fc.constant(dates.at(-1)),
        hireDate: fc.oneof(fc.constant('2020-02-29'), date),
        dailyWage: amount,
        raise: fc.option(fc.record({ validFrom: date, dailyWage: amount })),
        workDaysPerWeek: fc.integer({ min: 1, max: 6 }),
        absenceDates: fc.subarray(dates, { maxLength: Math.min(3, dates.length) }),
        credit: fc.option(fc.record({ type: fc.constant('fixedFee'), value: amount })),
      });
    })
    .map(calculateTestLine);

  function assertProperty(assertLine) {
    fc.assert(fc.property(line, assertLine));
  }

  it('has gross = daysWorked × dailyWage', () => {
    assertProperty(({ gross, daysWorked, dailyWage }) => {
      expect(gross).toBe(serializeMoney(Decimal.mul(daysWorked, dailyWage)));
    });
  });

  it('has net = gross − imss − isr − infonavit', () => {
    assertProperty(({ gross, imss, isr, infonavit, net }) => {
      expect(net).toBe(serializeMoney(Decimal.sub(gross, Decimal.sum(imss, isr, infonavit))));
    });
  });

  it('has no negative value', () => {
    assertProperty(({ daysWorked, imss, isr, infonavit, net, shortfall }) => {
      expect(Math.min(daysWorked, imss, isr, infonavit, net, shortfall)).toBeGreaterThanOrEqual(0);
    });
  });

  it('has a dailyWage between its lowest and highest wage', () => {
    assertProperty(({ dailyWage, breakdown }) => {
      const wages = breakdown.wages.map((wage) => wage.dailyWage);
      expect(Number(dailyWage)).toBeGreaterThanOrEqual(Math.min(...wages));
      expect(Number(dailyWage)).toBeLessThanOrEqual(Math.max(...wages));
    });
  });

  it('has parts that add up to each deduction, unless it has a shortfall', () => {
    assertProperty((line) => {
      fc.pre(line.shortfall === '0.00');
      for (const deduction of deductionNames) {
        const amounts = listDeductionParts(line, deduction).map((part) => part.amount);
        expect(serializeMoney(Decimal.sum(0, ...amounts))).toBe(line[deduction]);
      }
    });
  });
});
