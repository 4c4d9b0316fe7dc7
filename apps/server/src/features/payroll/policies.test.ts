import { describe, expect, it } from 'vitest';
import { createMember } from '../../../test/factories/companies';
import { createEmployee } from '../../../test/factories/employees';
import {
  createPayroll,
  createPeriod,
  sendLineChanges,
  sendPeriodAction,
} from '../../../test/factories/payroll';
import { queryAsSystem, queryAsUser } from '../../../test/sql';

const uma = { name: 'uma', validFrom: '2027-02-01', value: '121.00' };

it.each([
  'payroll_periods',
  'payroll_lines',
  'payroll_entered_values',
  'payroll_parameters',
  'payroll_settings',
  'payslip_periods',
])('hides %s from a member without payroll', async (table) => {
  const { company, period, line } = await createPayroll({ status: 'calculated' });
  await sendLineChanges(company.owner, line, { isr: '1' });
  await sendPeriodAction(company.owner, period, 'approve');
  await company.owner.post('/payroll-parameters', {
    name: 'umi',
    validFrom: '2027-01-01',
    value: '101.00',
  });
  await company.owner.patch('/payroll-settings', { deductsRestDayShare: false });
  const member = await createMember(company, { employees: 'approve', attendance: 'approve' });
  const statement = `select id from ${table}`;

  expect(await queryAsUser(company.owner, statement)).toHaveLength(1);
  expect(await queryAsUser(member, statement)).toEqual([]);
});

it.each([
  ['read', 'update payroll_periods set net_total = 0'],
  ['read', 'delete from payroll_periods'],
  ['read', 'update payroll_lines set shortfall = 1'],
  ['read', 'delete from payroll_lines'],
  ['write', 'delete from payroll_parameters'],
])('changes no row with payroll: %s by "%s"', async (level, statement) => {
  const { company } = await createPayroll({ status: 'calculated' });
  await company.owner.post('/payroll-parameters', uma);
  const member = await createMember(company, { payroll: level });

  expect(await queryAsUser(member, `${statement} returning id`)).toEqual([]);
  expect(await queryAsUser(company.owner, `${statement} returning id`)).toHaveLength(1);
});

it('rejects the status approved with payroll: write', async () => {
  const { company } = await createPayroll({ status: 'calculated' });
  const clerk = await createMember(company, { payroll: 'write' });

  await expect(
    queryAsUser(clerk, "update payroll_periods set status = 'approved'"),
  ).rejects.toThrow('row-level security');
});

it('hides a calculated line from its employee', async () => {
  const { company, employee } = await createPayroll({ status: 'calculated' });
  const client = await createMember(company, {}, { employeeId: employee.id });

  expect(await queryAsUser(company.owner, 'select id from payroll_lines')).toHaveLength(1);
  expect(await queryAsUser(client, 'select id from payroll_lines')).toEqual([]);
});

it('shows an employee nothing of an approved period but their own line', async () => {
  const { company, employee, period, line } = await createPayroll();
  await createEmployee(company);
  const client = await createMember(company, {}, { employeeId: employee.id });
  await sendPeriodAction(company.owner, period, 'calculate');

  await sendPeriodAction(company.owner, period, 'approve');

  expect(await queryAsUser(client, 'select id from payroll_lines')).toEqual([{ id: line.id }]);
  expect(await queryAsUser(client, 'select id from payroll_periods')).toEqual([]);
});

describe.each(['approved', 'closed'])("even the database's owner, in status %s,", (status) => {
  it.each([
    "update payroll_periods set status = 'calculated' where id = $1",
    "update payroll_periods set status = 'closed', net_total = 0 where id = $1",
    'delete from payroll_periods where id = $1',
    "update payroll_lines set employee_name = 'Otra' where period_id = $1",
    'delete from payroll_lines where period_id = $1',
  ])('cannot run "%s"', async (statement) => {
    const { period } = await createPayroll({ status });

    await expect(queryAsSystem(statement, [period.id])).rejects.toThrow('RECORD_IS_FINAL');
  });

  it('cannot add a line', async () => {
    const { company, line } = await createPayroll({ status });
    const { id } = await createEmployee(company);
    const statement = `insert into payroll_lines
      select (jsonb_populate_record(payroll_lines, $2)).* from payroll_lines where id = $1`;

    await expect(queryAsSystem(statement, [line.id, { id, employee_id: id }])).rejects.toThrow(
      'RECORD_IS_FINAL',
    );
  });
});

it('rejects moving an approved line to another period', async () => {
  const { company } = await createPayroll({ status: 'approved' });
  const draft = await createPeriod(company, { start: '2027-01-16', end: '2027-01-31' });

  await expect(
    queryAsUser(company.owner, 'update payroll_lines set period_id = $1', [draft.id]),
  ).rejects.toThrow('RECORD_IS_FINAL');
});
