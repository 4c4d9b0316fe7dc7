import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import { createContract } from '../../../../test/factories/documents';
import { createEmployee, setWage, terminateEmployee } from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import {
  createPeriod,
  fetchLines,
  sendLineChanges,
  sendPeriodAction,
} from '../../../../test/factories/payroll';
import { createEmployer, importOpening } from '../../../../test/factories/payrollEntries';
import {
  approveRun,
  createPtuRun,
  fetchGrossAmounts,
  fetchPtuParticipants,
  savePtuSettings,
  sendPtuRun,
} from '../../../../test/factories/yearEnd';

const ANA = { name: 'Ana Ruiz', hireDate: '2020-01-01' };

/** Ana earns 400 and Raúl 600. */
async function createTwoEmployees() {
  const { company } = await createEmployer(ANA);
  const fields = { name: 'Raúl Mena', hireDate: '2020-01-01', dailyWage: '600.00' };
  return { company, employee: await createEmployee(company, fields) };
}

async function fetchParticipant(company) {
  return (await fetchPtuParticipants(company.owner))[0];
}

describe('a run', () => {
  it('shares 10% of the taxable profit and the unclaimed amount', async () => {
    const { company } = await createTwoEmployees();
    const fields = { amountKind: 'taxableProfit', amount: '90000', unclaimedAmount: '1000' };

    // 2,500 each, and 5,000 in the ratio 2 : 3
    expect(await fetchGrossAmounts(company, await createPtuRun(company, fields))).toEqual({
      'Ana Ruiz': '4500.00',
      'Raúl Mena': '5500.00',
    });
  });

  it('pays a former employee, whose last wage is below the current minimum', async () => {
    const { company, employee } = await createEmployer({ ...ANA, dailyWage: '320.00' });
    await terminateEmployee(company, employee, '2026-06-30');

    const period = await approveRun(company, await createPtuRun(company));

    expect(period).toMatchObject({ status: 'approved', grossTotal: '10000.00' });
  });

  it("keeps a line's amount when it is calculated alone", async () => {
    const { company } = await createTwoEmployees();
    const [line] = await fetchLines(company, await createPtuRun(company));

    const { body } = await sendLineChanges(company.owner, line, { isr: '100.00' });

    expect(body).toMatchObject({ gross: '4500.00', net: '4400.00' });
  });

  it('must be calculated again after a role changes', async () => {
    const { company, employee } = await createTwoEmployees();
    const period = await createPtuRun(company);
    await savePtuSettings(company, employee, { ptuRole: 'director' });

    const { body } = await sendPeriodAction(company.owner, period, 'approve');
    await sendPeriodAction(company.owner, period, 'calculate');

    expect(body.code).toBe('RECALCULATION_REQUIRED');
    expect(await fetchGrossAmounts(company, period)).toEqual({ 'Ana Ruiz': '10000.00' });
  });

  it("is the year's only one", async () => {
    const { company } = await createEmployer();
    await approveRun(company, await createPtuRun(company));

    expect((await sendPtuRun(company.owner)).body.code).toBe('YEARLY_RUN_EXISTS');
  });

  it('can be replaced until it is approved', async () => {
    const { company } = await createEmployer();
    await getBody(company.owner.delete(`/payroll-periods/${(await createPtuRun(company)).id}`));

    expect((await createPtuRun(company, { amount: '500' })).grossTotal).toBe('500.00');
  });

  it("is capped at the earlier runs' average, if that exceeds three months", async () => {
    const { company, employee } = await createEmployer(ANA);
    await savePtuSettings(
      company,
      employee,
      { ptuRole: 'permanent', enteredAverage: '40000' },
      2025,
    );
    const earlierFields = { year: 2025, paymentDate: '2026-05-15', amount: '100000' };
    await approveRun(company, await createPtuRun(company, earlierFields));

    expect((await createPtuRun(company, { amount: '100000' })).grossTotal).toBe('40000.00');
  });
});

describe('days and wages', () => {
  it('follow the wage history in a year without lines', async () => {
    const { company, employee } = await createEmployer({ hireDate: '2026-07-01' });
    await setWage(company, employee, { validFrom: '2026-12-01', dailyWage: '500.00' });

    // 153 × 400 + 31 × 500
    expect(await fetchParticipant(company)).toMatchObject({
      workedDays: 184,
      yearWages: '76700.00',
    });
  });

  it('come from the opening figures and the approved lines', async () => {
    const { company } = await createEmployer(ANA);
    const cells = {
      asOf: '2026-11-30',
      yearTaxable: '120000',
      yearWagePay: '120000',
      yearAbsenceCount: '5',
    };
    await importOpening(company, cells);
    await createPeriod(company, { start: '2026-12-01', end: '2026-12-31', status: 'approved' });

    // 120,000 + 30 × 400
    expect(await fetchParticipant(company)).toMatchObject({
      workedDays: 360,
      yearWages: '132000.00',
    });
  });

  it.each([
    ['maternity', 31, '12000.00'],
    ['illness', 21, '8000.00'],
  ])('with 10 days of %s leave are %i and %s', async (sickLeaveKind, workedDays, yearWages) => {
    const { company, employee } = await createEmployer({ hireDate: '2026-12-01' });
    const dates = { startDate: '2026-12-01', endDate: '2026-12-10' };
    await createApprovedLeave(company, { employee, type: 'sick', sickLeaveKind, ...dates });
    await createPeriod(company, { start: '2026-12-01', end: '2026-12-31', status: 'approved' });

    expect(await fetchParticipant(company)).toMatchObject({ workedDays, yearWages });
  });
});

describe('a role', () => {
  it('is temporary with only fixed-term contracts, also for a clerk who cannot read them', async () => {
    const { company, employee } = await createEmployer({ hireDate: '2026-12-01' });
    await createContract(company, employee, { start: '2026-12-01', end: '2027-02-28' });

    const participants = await fetchPtuParticipants(
      await createMember(company, { payroll: 'read' }),
    );

    expect(participants).toMatchObject([{ ptuRole: 'temporary', exclusion: 'shortTemporary' }]);
  });

  it('carries over to later years', async () => {
    const { company, employee } = await createEmployer(ANA);
    await savePtuSettings(company, employee, { ptuRole: 'trusted' }, 2025);

    expect((await fetchParticipant(company)).ptuRole).toBe('trusted');
  });

  it("cannot be set for another company's employee", async () => {
    const [{ company }, { employee }] = [await createEmployer(), await createEmployer()];

    const path = `/ptu/2026/participants/${employee.id}`;

    expect((await company.owner.put(path, { ptuRole: 'union' })).status).toBe(404);
  });
});

it("counts a backdated raise in the year's wages, also if January pays it", async () => {
  const { company, employee } = await createEmployer(ANA);
  await createPeriod(company, { start: '2026-12-01', end: '2026-12-15', status: 'approved' });
  await setWage(company, employee, { validFrom: '2026-12-01', dailyWage: '420.00' });
  await createPeriod(company, { status: 'approved' });

  expect((await fetchParticipant(company)).yearWages).toBe('146620.00'); // 334 × 400 + 31 × 420
});
