import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import {
  createPayroll,
  fetchLines,
  fetchPeriod,
  sendLineChanges,
  sendPeriodAction,
} from '../../../../test/factories/payroll';
import { importRoster } from '../../../../test/factories/rosters';
import { queryAsSystem } from '../../../../test/sql';

it("stores each line under its draft's id, with the specification's fields", async () => {
  const { company, employee, period, line } = await createPayroll();

  await sendPeriodAction(company.owner, period, 'calculate');

  expect(await fetchLines(company, period)).toMatchObject([
    {
      id: line.id,
      periodId: period.id,
      employeeId: employee.id,
      daysWorked: '15',
      gross: '6000.00',
      isr: '162.14',
      imss: '153.60',
      infonavit: '0.00',
      net: '5684.26',
    },
  ]);
});

it('lists in a draft the employees added since, if they are hired by its end', async () => {
  const { company, period } = await createPayroll({ employeeFields: { hireDate: '2027-01-16' } });

  const employee = await createEmployee(company, { hireDate: '2027-01-11', dailyWage: '480.00' });

  expect(await fetchLines(company, period)).toMatchObject([
    { employeeId: employee.id, gross: '2400.00' },
  ]);
});

it('removes the line of an employee whose hireDate moves past the period', async () => {
  const { company, employee, period } = await createPayroll({ status: 'calculated' });
  await company.owner.patch(`/employees/${employee.id}`, { hireDate: '2027-01-16' });

  const response = await sendPeriodAction(company.owner, period, 'calculate');

  expect(response.body).toMatchObject({ lineCount: 0, netTotal: '0.00' });
});

it('calculates a roster that takes several batches', async () => {
  const { company, period } = await createPayroll();
  const rows = Array.from({ length: 449 }, (_, index) => `N${index},Ana Luna,400,2026-06-01`);
  await importRoster(company, ['employeeNumber,name,dailyWage,hireDate', ...rows]);

  const response = await sendPeriodAction(company.owner, period, 'calculate');

  expect(response.body).toMatchObject({ lineCount: 450, netTotal: '2557917.00' }); // × 5684.26
});

describe.each(['draft', 'calculated'])('the lines of a %s period', (status) => {
  async function createNamedLines(names) {
    const { company, period } = await createPayroll({ employeeFields: { name: names[0] } });
    for (const name of names.slice(1)) await createEmployee(company, { name });
    if (status === 'calculated') await sendPeriodAction(company.owner, period, 'calculate');
    return { company, period };
  }

  it('page in name order', async () => {
    const { company, period } = await createNamedLines(['Zoé Luna', 'Ángel Peña', 'beto Ríos']);

    const { body } = await company.owner.get(`/payroll-periods/${period.id}/lines?limit=2`);
    const nextLines = await fetchLines(company, period, { cursor: body.nextCursor });

    expect(body.items).toMatchObject([
      { employeeName: 'Ángel Peña' },
      { employeeName: 'beto Ríos' },
    ]);
    expect(nextLines).toMatchObject([{ employeeName: 'Zoé Luna' }]);
  });

  it('are searched without accents or case', async () => {
    const { company, period } = await createNamedLines(['Zoé Luna', 'Ángel Peña']);

    const lines = await fetchLines(company, period, { search: 'PENA' });

    expect(lines).toMatchObject([{ employeeName: 'Ángel Peña' }]);
  });

  it('are read by id', async () => {
    const { company, period, line } = await createPayroll({ status });
    const path = `/payroll-periods/${period.id}/lines`;

    expect((await company.owner.get(`${path}/${line.id}`)).body).toEqual(line);
    expect((await company.owner.get(`${path}/${randomUUID()}`)).status).toBe(404);
  });

  it('are selected by a concept of which they have an amount', async () => {
    const { company, period, line } = await createPayroll({ status });
    await sendLineChanges(company.owner, line, { isr: '0' });
    await sendPeriodAction(company.owner, period, 'calculate');

    expect(await fetchLines(company, period, { concept: 'imss' })).toMatchObject([{ id: line.id }]);
    expect(await fetchLines(company, period, { concept: 'isr' })).toEqual([]);
  });

  it('keep entered values through Calculate', async () => {
    const { company, period, line } = await createPayroll({ status });
    await sendLineChanges(company.owner, line, { daysWorked: '12.5', isr: '100' });
    await sendLineChanges(company.owner, line, { infonavit: '300' });

    await sendPeriodAction(company.owner, period, 'calculate');

    expect(await fetchLines(company, period, { filter: 'entered' })).toMatchObject([
      {
        entered: { daysWorked: '12.5', isr: '100.00', imss: null, infonavit: '300.00' },
        net: '4461.10', // IMSS is 153.60 − 2 × 419.72 × 1.75% // 12.5 × 400 − 100 − 153.60 − 300
      },
    ]);
  });
});

describe('PATCH of a line', () => {
  it("updates the period's totals, and shows a shortfall", async () => {
    const { company, period, line } = await createPayroll({ status: 'calculated' });

    const response = await sendLineChanges(company.owner, line, { isr: '6000' });

    expect(response.body).toMatchObject({ imss: '0.00', net: '0.00', shortfall: '153.60' });
    expect(await fetchPeriod(company, period)).toMatchObject({
      netTotal: '0.00',
      shortfallCount: 1,
    });
  });

  it('returns to the calculated value with null', async () => {
    const { company, line } = await createPayroll({ status: 'calculated' });
    await sendLineChanges(company.owner, line, { imss: '0' });

    expect((await sendLineChanges(company.owner, line, { imss: null })).body).toEqual(line);
  });

  it('records the old and new entered value in the audit log', async () => {
    const { company, line } = await createPayroll();
    await sendLineChanges(company.owner, line, { isr: '100' });

    await sendLineChanges(company.owner, line, { isr: '50' });

    const statement = `select old_values, new_values from audit_log where action = 'update' and $1 = any (entity_ids)`;
    expect(await queryAsSystem(statement, [line.id])).toEqual([
      { oldValues: { isr: 100 }, newValues: { isr: 50 } },
    ]);
  });

  it.each([
    ['daysWorked', '15.5', 'TOO_BIG'],
    ['daysWorked', '-1', 'INVALID_DAYS'],
    ['isr', '1.005', 'INVALID_AMOUNT'],
  ])('returns 422 for %s %s', async (field, value, code) => {
    const { company, line } = await createPayroll();

    const response = await sendLineChanges(company.owner, line, { [field]: value });

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });

  it.each(['approved', 'closed'])('returns 409 in status %s', async (status) => {
    const { company, line } = await createPayroll({ status });

    const response = await sendLineChanges(company.owner, line, { isr: '0' });

    expect(response).toMatchObject({ status: 409, body: { code: 'RECORD_IS_FINAL' } });
  });

  it('returns 403 with payroll: read', async () => {
    const { company, line } = await createPayroll();
    const reader = await createMember(company, { payroll: 'read' });

    expect((await sendLineChanges(reader, line, { isr: '0' })).status).toBe(403);
  });
});
