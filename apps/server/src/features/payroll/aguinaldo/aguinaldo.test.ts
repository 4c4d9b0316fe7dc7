import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createShift, markShiftExcused } from '../../../../test/factories/attendance';
import { createMember } from '../../../../test/factories/companies';
import {
  createEmployee,
  rehireEmployee,
  terminateEmployee,
} from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import {
  createPeriod,
  fetchLines,
  sendLineChanges,
  sendPeriodAction,
} from '../../../../test/factories/payroll';
import { createEmployer, importOpening } from '../../../../test/factories/payrollEntries';
import { createPlant } from '../../../../test/factories/plants';
import {
  approvePeriod,
  createSettlement,
  fetchAmounts,
} from '../../../../test/factories/settlements';
import {
  approveRun,
  createAguinaldoRun,
  fetchGrossAmounts,
  sendAguinaldoRun,
} from '../../../../test/factories/yearEnd';
import { sendOverlappingRequests } from '../../../../test/overlappingRequests';
import { queryAsSystem } from '../../../../test/sql';

// At 400 a day, a whole year's aguinaldo is 6,000.
const SENIOR = { hireDate: '2020-01-01' };

async function calculateLine(company, fields = {}) {
  return (await fetchLines(company, await createAguinaldoRun(company, fields)))[0];
}

async function addApprovedAbsence(company, employee, attendanceCutoffDate = null) {
  const shift = await createShift(company, {
    employee,
    plant: await createPlant(company),
    date: '2026-11-03',
  });
  await createPeriod(company, {
    start: '2026-11-01',
    end: '2026-11-15',
    status: 'approved',
    attendanceCutoffDate,
  });
  return shift;
}

function approveLateNovember(company) {
  return createPeriod(company, { start: '2026-11-16', end: '2026-11-30', status: 'approved' });
}

it('creates a calculated period that spans the year', async () => {
  const { company } = await createEmployer(SENIOR);

  expect(await createAguinaldoRun(company)).toMatchObject({
    kind: 'aguinaldo',
    status: 'calculated',
    start: '2026-01-01',
    end: '2026-12-31',
    grossTotal: '6000.00',
    isrTotal: '269.90', // (6000 − 3519.30) × 10.88%
    imssTotal: '0.00',
  });
});

it("pays the company's aguinaldoDays", async () => {
  const { company } = await createEmployer(SENIOR);
  const entry = { name: 'aguinaldoDays', validFrom: '2026-01-01', value: '30' };
  await company.owner.post('/payroll-parameters', entry);

  expect((await calculateLine(company)).gross).toBe('12000.00');
});

describe('the days worked', () => {
  it('leave out absences on lines and in the opening figures, and ordinary sick leave', async () => {
    const { company, employee } = await createEmployer(SENIOR);
    await importOpening(company, { asOf: '2026-10-31', yearAbsenceCount: '2' });
    await addApprovedAbsence(company, employee);
    const dates = { startDate: '2026-12-01', endDate: '2026-12-02' };
    await createApprovedLeave(company, { employee, type: 'sick', ...dates });

    expect((await calculateLine(company)).gross).toBe('5917.81'); // 6000 × 360 / 365
  });

  it('leave out an absence after the cutoff, which the next period deducts', async () => {
    const { company, employee } = await createEmployer(SENIOR);
    await addApprovedAbsence(company, employee, '2026-11-02');
    await approveLateNovember(company);

    expect((await calculateLine(company)).gross).toBe('5983.56'); // 6000 × 364 / 365
  });

  it('leave out an absence after the cutoff, which a settlement deducts', async () => {
    const { company, employee } = await createEmployer(SENIOR);
    await addApprovedAbsence(company, employee, '2026-11-02');
    await terminateEmployee(company, employee, '2026-11-20');

    const period = await createSettlement(company, employee, { terminationDate: '2026-11-20' });

    // 6000 × (324 − 1) / 365
    expect((await fetchAmounts(company, period, employee)).aguinaldo).toBe('5309.59');
  });

  it('include an absence that was excused and paid back', async () => {
    const { company, employee } = await createEmployer(SENIOR);
    await markShiftExcused(company, await addApprovedAbsence(company, employee));
    await approveLateNovember(company);

    expect((await calculateLine(company)).gross).toBe('6000.00');
  });

  it('include them if the run says so', async () => {
    const { company, employee } = await createEmployer(SENIOR);
    await addApprovedAbsence(company, employee);

    expect((await calculateLine(company, { subtractsUnworkedDays: false })).gross).toBe('6000.00');
  });

  it('include an absence that a later work-risk leave covers', async () => {
    const { company, employee } = await createEmployer(SENIOR);
    await addApprovedAbsence(company, employee);
    const leave = { type: 'sick', sickLeaveKind: 'workRisk', startDate: '2026-11-03' };
    await createApprovedLeave(company, { employee, ...leave });

    expect((await calculateLine(company)).gross).toBe('6000.00');
  });

  it("start again with a rehire, whatever the earlier employment's settlement paid", async () => {
    const { company, employee } = await createEmployer(SENIOR);
    await terminateEmployee(company, employee, '2026-03-31');
    const dates = { terminationDate: '2026-03-31', paymentDate: '2026-03-31' };
    await approvePeriod(company, await createSettlement(company, employee, dates));
    await rehireEmployee(company, employee, { hireDate: '2026-07-01' });

    expect((await calculateLine(company)).gross).toBe('3024.66'); // 6000 × 184 / 365
  });
});

describe('nobody is paid twice', () => {
  it('by a repeated request', async () => {
    const { company } = await createEmployer();
    const id = randomUUID();

    expect(await createAguinaldoRun(company, { id })).toEqual(
      await createAguinaldoRun(company, { id }),
    );
  });

  it('by a second run while the first is open', async () => {
    const { company } = await createEmployer();
    await createAguinaldoRun(company);

    expect((await sendAguinaldoRun(company.owner)).body.code).toBe('YEARLY_RUN_EXISTS');
  });

  it('by two concurrent runs', async () => {
    const { company } = await createEmployer();
    const sendRun = () => sendAguinaldoRun(company.owner);

    expect(
      await sendOverlappingRequests({ table: 'pay_groups', id: company.id }, sendRun, sendRun),
    ).toEqual([201, 409]);
  });

  it('by a second run after the first is approved', async () => {
    const { company } = await createEmployer();
    await approveRun(company, await createAguinaldoRun(company));

    expect((await sendAguinaldoRun(company.owner)).body.code).toBe('YEARLY_RUN_IS_EMPTY');
  });

  it('by a second run for a later hire', async () => {
    const { company } = await createEmployer();
    await approveRun(company, await createAguinaldoRun(company));
    await createEmployee(company, { name: 'Raúl Mena', hireDate: '2026-12-22' });

    const period = await createAguinaldoRun(company, { paymentDate: '2026-12-31' });

    // 6000 × 10 / 365
    expect(await fetchGrossAmounts(company, period)).toEqual({ 'Raúl Mena': '164.38' });
  });

  it('by a run after a settlement', async () => {
    const { company, employee } = await createEmployer();
    await terminateEmployee(company, employee, '2026-12-20');
    const dates = { terminationDate: '2026-12-20', paymentDate: '2026-12-20' };
    await approvePeriod(company, await createSettlement(company, employee, dates));

    expect((await sendAguinaldoRun(company.owner)).body.code).toBe('YEARLY_RUN_IS_EMPTY');
  });

  it('by a run after the earlier system paid it', async () => {
    const { company } = await createEmployer();
    const cells = {
      yearGross: '90000',
      yearTaxable: '80000',
      exemptAguinaldo: '3500',
      yearAguinaldo: '6000',
    };
    await importOpening(company, { ...cells, asOf: '2026-12-31' });

    expect((await sendAguinaldoRun(company.owner)).body.code).toBe('YEARLY_RUN_IS_EMPTY');
  });

  it('by a settlement after the earlier system paid it', async () => {
    const { company, employee } = await createEmployer();
    const cells = { yearGross: '90000', yearTaxable: '80000', yearAguinaldo: '6000' };
    await importOpening(company, { ...cells, asOf: '2026-12-15' });
    await terminateEmployee(company, employee, '2026-12-20');

    const period = await createSettlement(company, employee, { terminationDate: '2026-12-20' });

    expect(Object.keys(await fetchAmounts(company, period, employee))).not.toContain('aguinaldo');
  });

  it('by a settlement after a run', async () => {
    const { company, employee } = await createEmployer();
    await approveRun(company, await createAguinaldoRun(company));
    await terminateEmployee(company, employee, '2026-12-20');

    const period = await createSettlement(company, employee, { terminationDate: '2026-12-20' });

    const [{ items }] = await fetchLines(company, period);
    expect(items.map(({ concept }) => concept)).not.toContain('aguinaldo');
  });
});

it('blocks Approve while an employee has no wage', async () => {
  const { company, employee } = await createEmployer();
  await queryAsSystem('delete from employee_wages where employee_id = $1', [employee.id]);

  const { body } = await sendPeriodAction(
    company.owner,
    await createAguinaldoRun(company),
    'approve',
  );

  expect(body.code).toBe('BELOW_MINIMUM_WAGE');
});

it('returns 422 for a paymentDate before the year', async () => {
  const { company } = await createEmployer();

  const { body } = await sendAguinaldoRun(company.owner, { paymentDate: '2025-12-15' });

  expect(body.errors.paymentDate.code).toBe('OUTSIDE_AGUINALDO_YEAR');
});

it('returns 403 with payroll: read', async () => {
  const { company } = await createEmployer();

  const response = await sendAguinaldoRun(await createMember(company, { payroll: 'read' }));

  expect(response.status).toBe(403);
});

it.each(['daysWorked', 'imss', 'infonavit'])('rejects an entered %s', async (name) => {
  const { company } = await createEmployer();
  const line = await calculateLine(company);

  const { body } = await sendLineChanges(company.owner, line, { [name]: '5' });

  expect(body.errors[name].code).toBe('INVALID_VALUE');
});
