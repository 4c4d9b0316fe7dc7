import { expect, it } from 'vitest';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import { createPeriod, fetchLines, sendPeriodAction } from '../../../../test/factories/payroll';
import {
  createEmployer,
  fetchEntryAmounts,
  importOpening,
  LATE_JANUARY,
} from '../../../../test/factories/payrollEntries';

// At 400 a day, a half of January has a tax of 475.71 and a subsidy of 635.50 × 15 / 30.4 = 313.57.
// The fixed part of the SBC is 400 × 1.0493 = 419.72.

async function fetchLineAfter(...openings) {
  const { company } = await createEmployer();
  for (const cells of openings) await importOpening(company, cells);
  const [line] = await fetchLines(company, await createPeriod(company, LATE_JANUARY));
  return line;
}

function createMonthCells(taxable, subsidy) {
  return {
    yearTaxable: taxable,
    monthTaxable: taxable,
    yearSubsidy: subsidy,
    monthSubsidy: subsidy,
  };
}

it("reverses the earlier system's subsidy when the month's income passes 12,699.39", async () => {
  const line = await fetchLineAfter(createMonthCells('7000', '313.57'));

  expect(line.isr).toBe('789.28'); // 475.71 + 313.57
});

it("grants at month-end the rest of the month's subsidy, over the derived tax days", async () => {
  const line = await fetchLineAfter(createMonthCells('6000', '200'));

  expect(line.isr).toBe('48.57'); // 475.71 − (635.50 × 30 / 30.4 − 200)
});

it('uses only the figures of a corrected file', async () => {
  const line = await fetchLineAfter(
    createMonthCells('7000', '313.57'),
    createMonthCells('6000', '200'),
  );

  expect(line.isr).toBe('48.57');
});

it('exempts only what is left of the yearly limit of the vacation premium', async () => {
  const { company, employee } = await createEmployer();
  await importOpening(company, { exemptVacationPremium: '1700', vacationDays: 5 });
  await createApprovedLeave(company, { employee, startDate: '2027-01-18', endDate: '2027-01-19' });

  const [line] = await fetchLines(company, await createPeriod(company, LATE_JANUARY));

  // 15 × 117.31 − 1700
  expect(line.items).toContainEqual(
    expect.objectContaining({ concept: 'vacationPremium', amount: '200.00', exempt: '59.65' }),
  );
});

it('contributes on the registered SBC', async () => {
  expect((await fetchLineAfter({ registeredSbc: '480.50' })).sbc).toBe('480.50');
});

it('returns to the fixed SBC when a corrected file empties the registered one', async () => {
  const line = await fetchLineAfter({ registeredSbc: '480.50' }, { registeredSbc: '' });

  expect(line.sbc).toBe('419.72');
});

it('derives the variable part from the pay of a whole bimester, whatever SBC is registered', async () => {
  const cells = { asOf: '2026-12-31', registeredSbc: '480.50', bimesterVariablePay: '610' };

  expect((await fetchLineAfter(cells)).sbc).toBe('429.72'); // 419.72 + 610 / 61
});

it('deducts the installments of the opening balances', async () => {
  const { company } = await createEmployer();
  await importOpening(company, {
    loanBalance: '900',
    loanInstallment: '200',
    fonacotBalance: '150',
    fonacotInstallment: '400',
  });

  const period = await createPeriod(company, LATE_JANUARY);

  expect(await fetchEntryAmounts(company, period)).toEqual({ fonacot: '150.00', loan: '200.00' });
});

it('does not approve a period that the opening figures include', async () => {
  const { company } = await createEmployer();
  await importOpening(company, { yearTaxable: '6000' });
  const period = await createPeriod(company, { status: 'calculated' });

  const { body } = await sendPeriodAction(company.owner, period, 'approve');

  expect(body).toMatchObject({
    code: 'PERIOD_OVERLAPS_OPENING',
    parameters: { date: '2027-01-15' },
  });
});
