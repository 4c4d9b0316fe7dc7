import { Decimal } from '@workforce/domain/money';
import { describe, expect, it } from 'vitest';
import { createPeriod, fetchPeriod } from '../../../../test/factories/payroll';
import {
  createEmployer,
  createEntry,
  LATE_DECEMBER,
  LATE_JANUARY,
} from '../../../../test/factories/payrollEntries';
import { approvePeriod } from '../../../../test/factories/settlements';
import { approveRun, createAguinaldoRun } from '../../../../test/factories/yearEnd';

async function approveInOrder(company, periods) {
  let isr = new Decimal(0);
  for (const period of periods) {
    await approvePeriod(company, period);
    isr = isr.plus((await fetchPeriod(company, period)).isrTotal);
  }
  return isr.toFixed(2);
}

describe("a month over the subsidy's cap keeps no subsidy if its second half is approved first", () => {
  // 475.71 on 6,000, and 660.75 + (8000 − 7225.96) × 17.92% = 799.46 on 8,000
  const MONTH_TAX = '1275.17';

  it.each([
    ['draft', '2027-01-10'],
    ['draft', '2027-01-20'],
    ['calculated', '2027-01-10'],
    ['calculated', '2027-01-20'],
  ])('with the first half %s, and a bonus on %s', async (status, startDate) => {
    const { company, employee } = await createEmployer();
    await createEntry(company, employee, { amount: '2000.00', startDate });
    const firstHalf = await createPeriod(company, { status });
    const secondHalf = await createPeriod(company, LATE_JANUARY);

    expect(await approveInOrder(company, [secondHalf, firstHalf])).toBe(MONTH_TAX);
  });
});

it("reverses December's subsidy with an aguinaldo that is created after its last period", async () => {
  const { company } = await createEmployer({ hireDate: '2020-01-01', dailyWage: '350.00' });
  await createPeriod(company, { start: '2026-12-01', end: '2026-12-15', status: 'approved' });
  await createPeriod(company, { ...LATE_DECEMBER, status: 'approved' });

  const period = await approveRun(company, await createAguinaldoRun(company));

  // (5,250 − 3,519.30) × 10.88% + 2 × 264.30
  expect(period.isrTotal).toBe('716.90');
});
