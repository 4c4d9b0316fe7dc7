import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import { createContract } from '../../../../test/factories/documents';
import { terminateEmployee } from '../../../../test/factories/employees';
import { adjustVacation, createApprovedLeave } from '../../../../test/factories/leaves';
import { createPeriod, fetchLines } from '../../../../test/factories/payroll';
import { createEntry, fetchEntry } from '../../../../test/factories/payrollEntries';
import {
  approvePeriod,
  createPaidEmployee,
  createSettledEmployee,
  createSettlement,
  fetchAmounts,
  requestPreview,
  sendSettlement,
} from '../../../../test/factories/settlements';
import { queryAsUser } from '../../../../test/sql';

// 400.00 a day from 1 June 2026 through 12 January 2027: 226 days, and an SDI of 400 × 383 / 365 = 419.73.

async function fetchSettledAmounts(company, employee, fields = {}) {
  await terminateEmployee(company, employee, fields.terminationDate ?? '2027-01-12');
  return fetchAmounts(company, await createSettlement(company, employee, fields), employee);
}

describe('amounts', () => {
  it('pays the unpaid days with IMSS, the aguinaldo, the vacation and its premium', async () => {
    const { company, employee, settlement } = await createSettledEmployee();

    expect(settlement).toMatchObject({ kind: 'settlement', status: 'calculated' });
    expect(await fetchAmounts(company, settlement, employee)).toEqual({
      wage: '4800.00',
      aguinaldo: '197.26', // 400 × 15 × 12 / 365
      vacationPayout: '2972.05', // 400 × 12 × 226 / 365
      vacationPremium: '743.01',
      isr: '0.00', // 486.61 on 7772.05, below the subsidy of 635.50
      imss: '122.87', // 12 days at an SBC of 419.72: 3.25 + 12.59 + 18.89 + 31.48 + 56.66
    });
  });

  it('pays the vacation balance, less the days taken', async () => {
    const { company, employee } = await createPaidEmployee();
    await adjustVacation(company, employee, 3);
    await createApprovedLeave(company, { employee, startDate: '2026-12-01' });

    expect(await fetchSettledAmounts(company, employee)).toMatchObject({
      vacationPayout: '3772.05',
    });
  });

  it('subtracts the aguinaldo that a run has paid for the year', async () => {
    const { company, employee } = await createPaidEmployee();
    const run = { year: 2026, paymentDate: '2026-12-15' };
    await approvePeriod(company, await getBody(company.owner.post('/aguinaldo-runs', run)));

    const amounts = await fetchSettledAmounts(company, employee, { terminationDate: '2026-12-31' });

    expect(amounts).not.toHaveProperty('aguinaldo');
  });

  it('adds the variable pay of the last 30 days to the SDI', async () => {
    const { company, employee } = await createPaidEmployee();
    await createEntry(company, employee, { amount: '900.00', startDate: '2027-01-02' });
    await createPeriod(company, { start: '2027-01-01', end: '2027-01-07', status: 'approved' });

    const amounts = await fetchSettledAmounts(company, employee, {
      reason: 'unjustifiedDismissal',
    });

    // 28 days have lines: 16 + 7 + 5.
    expect(amounts.threeMonthsIndemnity).toBe('40668.30'); // 90 × (419.73 + 32.14)
  });

  it('applies the fixed-term rule for a clerk who cannot read contracts', async () => {
    const { company, employee } = await createPaidEmployee();
    await createContract(company, employee, { end: '2027-05-31' });
    const clerk = await createMember(company, { payroll: 'read' });

    const { body } = await requestPreview(clerk, employee, { reason: 'workerRescission' });

    expect(body.line.items).toContainEqual(
      expect.objectContaining({ concept: 'serviceIndemnity', amount: '47429.49' }), // 113 × 419.73
    );
  });

  it('pays a bonus that is dated after the termination, and collects a loan', async () => {
    const { company, employee } = await createPaidEmployee();
    await createEntry(company, employee, { amount: '500.00', startDate: '2027-01-15' });
    const loanFields = { concept: 'loan', totalAmount: '300.00', installmentCount: 3 };
    const loan = await createEntry(company, employee, loanFields);
    await terminateEmployee(company, employee, '2027-01-12');

    const settlement = await approvePeriod(company, await createSettlement(company, employee));

    expect(await fetchAmounts(company, settlement, employee)).toMatchObject({ bonus: '500.00' });
    expect(await fetchEntry(company, loan)).toMatchObject({ paidAmount: '300.00' });
  });
});

describe('preview', () => {
  it.each(['2027-01-12', '2026-12-28', '2027-01-25'])(
    'equals the settlement of a termination on %s that is recorded later',
    async (terminationDate) => {
      const { company, employee } = await createPaidEmployee();
      const fields = { terminationDate, reason: 'workerRescission', separationPayment: '9000.00' };

      const { line } = await getBody(requestPreview(company.owner, employee, fields));
      await terminateEmployee(company, employee, terminationDate);
      const settlement = await createSettlement(company, employee, fields);

      expect(await fetchLines(company, settlement)).toMatchObject([
        { items: line.items, net: line.net },
      ]);
    },
  );

  it('returns 422 for a date before the hire date', async () => {
    const { company, employee } = await createPaidEmployee();

    const { body } = await requestPreview(company.owner, employee, {
      terminationDate: '2026-05-31',
    });

    expect(body.errors.terminationDate.code).toBe('TERMINATION_BEFORE_HIRE');
  });
});

describe('one settlement for each employment', () => {
  it('returns 409 for a second one', async () => {
    const { company, employee } = await createSettledEmployee();

    expect((await sendSettlement(company.owner, employee)).body.code).toBe('SETTLEMENT_EXISTS');
  });

  it('returns the first result for a repeat with the same id', async () => {
    const id = randomUUID();
    const { company, employee, settlement } = await createSettledEmployee({ id });

    expect(await createSettlement(company, employee, { id })).toEqual(settlement);
  });

  it('returns 409 before the termination is recorded', async () => {
    const { company, employee } = await createPaidEmployee();

    const { body } = await sendSettlement(company.owner, employee);

    expect(body.code).toBe('TERMINATION_NOT_RECORDED');
  });
});

describe('options', () => {
  const options = { reason: 'justifiedDismissal' };

  it('recalculates the settlement with new options', async () => {
    const { company, employee, settlement } = await createSettledEmployee();

    await getBody(company.owner.put(`/payroll-periods/${settlement.id}/settlement`, options));

    expect(await fetchAmounts(company, settlement, employee)).toMatchObject({
      seniorityPremium: '2972.05', // 400 × 12 × 226 / 365
    });
  });

  it('returns 409 once the settlement is approved', async () => {
    const { company, settlement } = await createSettledEmployee();
    await approvePeriod(company, settlement);

    const { body } = await company.owner.put(
      `/payroll-periods/${settlement.id}/settlement`,
      options,
    );

    expect(body.code).toBe('RECORD_IS_FINAL');
  });
});

describe('access', () => {
  it('shows nothing of a settlement to a user who only manages employees', async () => {
    const { company, employee, settlement } = await createSettledEmployee();
    const user = await createMember(company, { employees: 'write' });
    const statement = 'select reason from payroll_settlements';

    const responses = await Promise.all([
      requestPreview(user, employee),
      user.get(`/employees/${employee.id}/settlements`),
      user.get('/pending-settlements'),
      user.get(`/payroll-periods/${settlement.id}/settlement`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
    expect(await queryAsUser(company.owner, statement)).toHaveLength(1);
    expect(await queryAsUser(user, statement)).toEqual([]);
  });

  it.each([
    ['read', 403],
    ['write', 201],
  ])('with only payroll: %s, creating returns %i', async (payroll, expected) => {
    const { company, employee } = await createPaidEmployee();
    await terminateEmployee(company, employee, '2027-01-12');

    const response = await sendSettlement(await createMember(company, { payroll }), employee);

    expect(response.status).toBe(expected);
  });
});
