import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import { createPeriod, fetchLines, sendLineChanges } from '../../../../test/factories/payroll';
import {
  createEmployer,
  createEntry,
  fetchEntries,
  fetchEntryAmounts,
  importOpening,
} from '../../../../test/factories/payrollEntries';
import {
  approveRun,
  createAguinaldoRun,
  createOpenedYear,
  fetchAnnualIsr,
  sendAnnualIsrAction,
} from '../../../../test/factories/yearEnd';

// `createOpenedYear` has a balance due of 417.81.
const DECEMBER = { start: '2026-12-01', end: '2026-12-31' };

function applyAdjustment(company, body = {}) {
  return getBody(sendAnnualIsrAction(company.owner, 'apply', body));
}

function setNotice(company, employee, filesOwnReturn) {
  const path = `/annual-isr/2026/employees/${employee.id}`;
  return getBody(company.owner.patch(path, { filesOwnReturn }));
}

describe("an employee's year", () => {
  it('adds the approved lines to the opening figures', async () => {
    const { company, employee } = await createOpenedYear({
      asOf: '2026-11-30',
      yearTaxable: '183500',
    });
    await createPeriod(company, { ...DECEMBER, status: 'approved' });

    expect(await fetchAnnualIsr(company, employee)).toMatchObject({
      taxableIncome: '200000.00', // 183,500 + 30 × 550
      withheldIsr: '21671.62', // 20,000 + 1339.14 + (16500 − 14644.65) × 17.92%
      balance: '-1253.81',
      firstUnpaidDate: null,
    });
  });

  it('leaves out a line that is not approved, and one that is paid in January', async () => {
    const { company, employee } = await createOpenedYear({ asOf: '2026-11-30' });
    await createPeriod(company, { start: '2026-12-01', end: '2026-12-15', status: 'calculated' });
    const lateDates = { start: '2026-12-16', end: '2026-12-31', paymentDate: '2027-01-04' };
    await createPeriod(company, { ...lateDates, status: 'approved' });

    expect(await fetchAnnualIsr(company, employee)).toMatchObject({
      lineTaxable: '0.00',
      firstUnpaidDate: '2026-12-01',
    });
  });

  it('counts no subsidy for a month in which it was reversed', async () => {
    const { company, employee } = await createEmployer({
      hireDate: '2020-01-01',
      dailyWage: '350',
    });
    await importOpening(company, {
      asOf: '2026-11-30',
      yearTaxable: '115500',
      yearSubsidy: '5000',
    });
    await createPeriod(company, { start: '2026-12-01', end: '2026-12-15', status: 'approved' });
    await createEntry(company, employee, { amount: '5000', startDate: '2026-12-20' });
    await createPeriod(company, { start: '2026-12-16', end: '2026-12-31', status: 'approved' });

    expect((await fetchAnnualIsr(company, employee)).subsidy).toBe('5000.00');
  });

  it('is skipped if a part of it was not calculated here', async () => {
    const { company, employee } = await createOpenedYear({ asOf: '2026-10-31' });
    await createPeriod(company, { ...DECEMBER, status: 'approved' });

    expect(await fetchAnnualIsr(company, employee)).toMatchObject({
      skipReason: 'incompleteYear',
      firstUnpaidDate: '2026-11-01',
    });
  });

  it('is skipped while their notice stands', async () => {
    const { company, employee } = await createOpenedYear();

    expect((await setNotice(company, employee, true)).skipReason).toBe('ownReturn');
    expect((await setNotice(company, employee, false)).skipReason).toBeNull();
  });
});

it('pages through the employees of one result', async () => {
  const { company } = await createOpenedYear();
  for (const name of ['Ana Ruiz', 'Zoe Luna']) await createEmployee(company, { name });
  const path = '/annual-isr/2026/employees?result=skipped&limit=1';

  const firstPage = await getBody(company.owner.get(path));
  const lastPage = await getBody(company.owner.get(`${path}&cursor=${firstPage.nextCursor}`));

  expect([firstPage, lastPage]).toMatchObject([
    { items: [{ name: 'Ana Ruiz', skipReason: 'hiredLate' }] },
    { items: [{ name: 'Zoe Luna' }], nextCursor: null },
  ]);
});

describe('applying', () => {
  it("withholds a balance due in installments, as the previous year's ISR", async () => {
    const { company } = await createOpenedYear();
    await applyAdjustment(company, { installmentCount: 2 });

    const amounts = await fetchEntryAmounts(company, await createPeriod(company));

    expect(amounts).toEqual({ priorYearIsr: '208.91' });
  });

  it("offsets a credit against the next line's ISR", async () => {
    const { company } = await createOpenedYear({ yearIsr: '20500' });
    await applyAdjustment(company);

    const amounts = await fetchEntryAmounts(company, await createPeriod(company));

    expect(amounts).toEqual({ isrCredit: '82.19' });
  });

  it('twice at once creates one entry', async () => {
    const { company } = await createOpenedYear();

    await Promise.all([applyAdjustment(company), applyAdjustment(company)]);

    expect(await fetchEntries(company)).toMatchObject([{ totalAmount: '417.81' }]);
  });

  it("does not count a withheld balance as the year's withheld ISR", async () => {
    const { company, employee } = await createOpenedYear({ asOf: '2026-11-30' });
    await applyAdjustment(company);
    await createPeriod(company, { ...DECEMBER, status: 'approved' });

    expect(await fetchAnnualIsr(company, employee)).toMatchObject({
      withheldIsr: '21671.62',
      paidAmount: '417.81',
    });
  });

  it('again after a later payment of the year leaves only the rest of the new balance', async () => {
    const { company, employee } = await createOpenedYear({ asOf: '2026-12-15' });
    await applyAdjustment(company, { installmentCount: 2 });
    await createPeriod(company, { status: 'approved' });
    const period = await createAguinaldoRun(company, { paymentDate: '2026-12-18' });
    // The table adds (8250 − 3519.30) × 17.92% = 847.74 to the annual tax.
    await sendLineChanges(company.owner, (await fetchLines(company, period))[0], { isr: '747.74' });
    await approveRun(company, period);

    const { pendingAmount } = await fetchAnnualIsr(company, employee);
    await applyAdjustment(company);

    expect(pendingAmount).toBe('100.00');
    expect(await fetchEntries(company, { state: 'active' })).toMatchObject([
      { concept: 'annualIsr', totalAmount: '308.90' }, // 517.81 − 208.91
    ]);
  });

  it('removes the entry of someone who gave notice since', async () => {
    const { company, employee } = await createOpenedYear();
    await applyAdjustment(company);
    await setNotice(company, employee, true);

    await applyAdjustment(company);

    expect(await fetchEntries(company)).toEqual([]);
  });

  it('returns 409 if the totals are not those that the approver saw', async () => {
    const { company } = await createOpenedYear();

    const { body } = await sendAnnualIsrAction(company.owner, 'apply', { dueTotal: '400.00' });

    expect(body.code).toBe('CONCURRENT_UPDATE');
  });

  it.each(['apply', 'undo'])('returns 403 for %s with payroll: write', async (action) => {
    const { company } = await createOpenedYear();
    const clerk = await createMember(company, { payroll: 'write' });

    expect((await sendAnnualIsrAction(clerk, action)).status).toBe(403);
  });
});

describe('undoing', () => {
  it('removes the entries', async () => {
    const { company } = await createOpenedYear();
    await applyAdjustment(company);

    await getBody(sendAnnualIsrAction(company.owner, 'undo'));

    expect(await fetchEntries(company)).toEqual([]);
  });

  it('returns 409 once an approved line has withheld a part', async () => {
    const { company } = await createOpenedYear();
    await applyAdjustment(company, { installmentCount: 2 });
    await createPeriod(company, { status: 'approved' });

    const { body } = await sendAnnualIsrAction(company.owner, 'undo');

    expect(body.code).toBe('ANNUAL_ISR_ALREADY_PAID');
  });
});
