import { expect, it } from 'vitest';
import { setWage } from '../../../../test/factories/employees';
import { sendReopening } from '../../../../test/factories/payGroups';
import { createPeriod, fetchLines, sendPeriodAction } from '../../../../test/factories/payroll';
import {
  createEmployer,
  createEntry,
  fetchEntries,
  fetchEntry,
  fetchEntryAmounts,
  LATE_DECEMBER,
  LATE_JANUARY,
} from '../../../../test/factories/payrollEntries';

// The minimum wage is 348.12. At 400 a day, 1 to 15 January pays 6000.00, less ISR 162.14 and
// IMSS 153.60, and the debts' cap is 30% × (400 − 348.12) × 15 = 233.46.

const LOAN = {
  concept: 'loan',
  totalAmount: '1000.01',
  installmentCount: 3,
  startDate: '2026-12-16',
};

it('deducts a loan of 1000.01 in three installments that sum to 1000.01', async () => {
  const { company, employee } = await createEmployer({ dailyWage: '800' });
  const entry = await createEntry(company, employee, LOAN);

  const installments = [];
  for (const dates of [LATE_DECEMBER, {}, LATE_JANUARY]) {
    const period = await createPeriod(company, { ...dates, status: 'approved' });
    installments.push((await fetchEntryAmounts(company, period)).loan);
  }

  expect(installments).toEqual(['333.34', '333.34', '333.33']);
  expect(await fetchEntry(company, entry)).toMatchObject({
    state: 'paidOff',
    paidAmount: '1000.01',
  });
});

it('pays a one-time bonus once, and a recurring one in each period', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, { amount: '500' });
  await createEntry(company, employee, { concept: 'attendanceBonus', percent: '5' });

  const first = await createPeriod(company, { status: 'calculated' });
  const second = await createPeriod(company, LATE_JANUARY);

  expect(await fetchEntryAmounts(company, first)).toEqual({
    bonus: '500.00',
    attendanceBonus: '300.00',
  });
  expect(await fetchEntryAmounts(company, second)).toEqual({ attendanceBonus: '300.00' });
});

it('leaves a one-time bonus to the draft in which it is dated', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, { amount: '500' });
  await createPeriod(company);

  expect(await fetchEntryAmounts(company, await createPeriod(company, LATE_JANUARY))).toEqual({});
});

it('pays a one-time bonus that is dated in a final period with the next one', async () => {
  const { company, employee } = await createEmployer();
  const finalPeriod = await createPeriod(company, { status: 'closed' });

  await createEntry(company, employee, { amount: '500' });

  const nextPeriod = await createPeriod(company, LATE_JANUARY);
  expect(await fetchEntryAmounts(company, finalPeriod)).toEqual({});
  expect(await fetchEntryAmounts(company, nextPeriod)).toEqual({ bonus: '500.00' });
});

it('withholds in the legal order, each deduction up to its cap', async () => {
  const { company, employee } = await createEmployer();
  for (const fields of [
    { concept: 'savingsBank', amount: '300' },
    { concept: 'loan', totalAmount: '2000', amount: '200' },
    { concept: 'wageAdvance', amount: '100' },
    { concept: 'unionDues', percent: '1' },
    { concept: 'fonacot', totalAmount: '9000', amount: '1500' },
    { concept: 'alimony', percent: '20', description: 'Exp. 123/2026' },
  ]) {
    await createEntry(company, employee, fields);
  }

  const period = await createPeriod(company, { status: 'calculated' });

  expect(Object.entries(await fetchEntryAmounts(company, period))).toEqual([
    ['alimony', '1136.85'], // 20% of 5684.26
    ['fonacot', '1200.00'], // 20% of 6000
    ['unionDues', '60.00'],
    ['wageAdvance', '100.00'],
    ['loan', '133.46'], // 233.46 − 100
    ['savingsBank', '233.46'],
  ]);
});

it('gives net 0.00 and shows the shortfall when deductions exceed earnings', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, {
    concept: 'alimony',
    amount: '6000',
    description: 'Exp. 1',
  });

  const period = await createPeriod(company, { status: 'calculated' });

  // 6000 − 5684.26
  expect(await fetchLines(company, period)).toMatchObject([{ net: '0.00', shortfall: '315.74' }]);
  expect(period.shortfallCount).toBe(1);
});

it('deducts in the next period what the cap left of a debt', async () => {
  const { company, employee } = await createEmployer();
  const entry = await createEntry(company, employee, { concept: 'wageAdvance', amount: '400' });

  await createPeriod(company, { status: 'approved' });

  expect(await fetchEntry(company, entry)).toMatchObject({ state: 'active', balance: '166.54' });
  const nextPeriod = await createPeriod(company, LATE_JANUARY);
  expect(await fetchEntryAmounts(company, nextPeriod)).toEqual({ wageAdvance: '166.54' });
});

it('counts an installment only while its period is approved', async () => {
  const { company, employee } = await createEmployer({ dailyWage: '800' });
  const entry = await createEntry(company, employee, LOAN);
  const period = await createPeriod(company, { status: 'calculated' });

  const balances = [(await fetchEntry(company, entry)).balance];
  for (const sendAction of [
    () => sendPeriodAction(company.owner, period, 'approve'),
    () => sendReopening(company.owner, period),
    () => sendPeriodAction(company.owner, period, 'approve'),
  ]) {
    await sendAction();
    balances.push((await fetchEntry(company, entry)).balance);
  }

  expect(balances).toEqual(['1000.01', '666.67', '1000.01', '666.67']);
});

it('shows on a line the balance that a calculated period before it leaves', async () => {
  const { company, employee } = await createEmployer({ dailyWage: '800' });
  await createEntry(company, employee, LOAN);
  await createPeriod(company, { status: 'calculated' });

  const [line] = await fetchLines(company, await createPeriod(company, LATE_JANUARY));

  expect(line.items.at(-1).facts).toMatchObject({ totalAmount: '1000.01', balance: '666.67' });
});

it('lists the lines that pay an entry, latest first', async () => {
  const { company, employee } = await createEmployer({ dailyWage: '800' });
  const entry = await createEntry(company, employee, LOAN);
  await createPeriod(company, { status: 'approved' });
  await createPeriod(company, { ...LATE_JANUARY, status: 'calculated' });

  const { body } = await company.owner.get(`/payroll-entries/${entry.id}/payments`);

  expect(body.items).toMatchObject([
    { end: '2027-01-31', status: 'calculated', amount: '333.34' },
    { end: '2027-01-15', status: 'approved', amount: '333.34' },
  ]);
});

/** A wage that falls by 20 over a closed period: 300 was overpaid, and the cap at 380 is 143.46. */
async function createOverpayment() {
  const { company, employee } = await createEmployer();
  await createPeriod(company, { status: 'closed' });
  await setWage(company, employee, { validFrom: '2027-01-01', dailyWage: '380' });
  return { company, period: await createPeriod(company, { ...LATE_JANUARY, status: 'approved' }) };
}

it('carries the rest of an overpayment as an entry that cannot be deleted', async () => {
  const { company } = await createOverpayment();

  const [entry] = await fetchEntries(company);
  const response = await company.owner.delete(`/payroll-entries/${entry.id}`);

  expect(entry).toMatchObject({ concept: 'overpayment', balance: '156.54' });
  expect(response).toMatchObject({ status: 409, body: { code: 'ENTRY_IS_CALCULATED' } });
});

it('removes a carried overpayment when its period is reopened', async () => {
  const { company, period } = await createOverpayment();

  await sendReopening(company.owner, period);

  expect(await fetchEntries(company)).toEqual([]);
});
