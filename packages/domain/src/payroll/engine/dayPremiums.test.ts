import { describe, expect, it } from 'vitest';
import { calculateTestLine, createPremiumDay, findItem } from '../../../test/payroll';
import { listDates } from '../../calendar';

describe('the Sunday premium', () => {
  const premiumWeeks = ['2027-01-03', '2027-01-10'].map((date) => [
    createPremiumDay(date, { isSunday: true }),
  ]);

  it('is 25% of the wage, of which one UMA a Sunday is exempt', () => {
    const line = calculateTestLine({ premiumWeeks, dailyWage: '600.00' });

    expect(findItem(line, 'sundayPremium')).toMatchObject({
      satKey: '020',
      amount: '300.00',
      exempt: '234.62',
    });
  });

  it('is not paid for a Sunday before the hire', () => {
    expect(calculateTestLine({ premiumWeeks, hireDate: '2027-01-04' }).otherEarnings).toBe(
      '100.00',
    );
  });
});

describe('the vacation premium', () => {
  const vacationDates = listDates('2027-01-04', '2027-01-09');

  it('is 25% of the wage, on top of the paid days', () => {
    expect(calculateTestLine({ vacationDates })).toMatchObject({
      daysWorked: '15',
      gross: '6600.00',
    });
  });

  it("is exempt up to what is left of the year's 15 UMA", () => {
    const line = calculateTestLine({
      vacationDates,
      yearToDate: { exemptVacationPremium: '1500.00' },
    });

    expect(findItem(line, 'vacationPremium').exempt).toBe('259.65'); // 1759.65 − 1500
  });

  it('is exempt beyond that limit at the minimum wage', () => {
    const yearToDate = { exemptVacationPremium: '1759.65' };

    const line = calculateTestLine({ vacationDates, yearToDate, dailyWage: '348.12' });

    expect(findItem(line, 'vacationPremium')).toMatchObject({ amount: '522.18', taxable: '0.00' });
  });
});
