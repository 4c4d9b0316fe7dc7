import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMember } from '../../../../test/factories/companies';
import {
  createEmployee,
  createLinkedEmployee,
  terminateEmployee,
} from '../../../../test/factories/employees';
import { createPeriod } from '../../../../test/factories/payroll';
import {
  createEmployer,
  createEntry,
  fetchEntries,
  sendEntry,
} from '../../../../test/factories/payrollEntries';

function sendBatch(company, employees, fields) {
  const employeeIds = employees.map(({ id }) => id);
  return company.owner.post('/payroll-entry-batches', {
    employeeIds,
    startDate: '2027-01-10',
    ...fields,
  });
}

it('creates one entry for each employee, and none on a repeat', async () => {
  const { company, employee } = await createEmployer();
  const employees = [employee, await createEmployee(company)];
  const fields = { id: randomUUID(), concept: 'bonus', amount: '250' };

  await sendBatch(company, employees, fields);
  const repeat = await sendBatch(company, employees, fields);

  expect(repeat.status).toBe(201);
  expect(await fetchEntries(company)).toMatchObject([{ amount: '250.00' }, { amount: '250.00' }]);
});

it('creates no entry of a batch that one employee cannot have, and names that employee', async () => {
  const { company, employee } = await createEmployer({ dailyWage: '800' });
  const other = await createEmployee(company, { name: 'Ana Ruiz Paz' });

  const { body } = await sendBatch(company, [employee, other], {
    concept: 'wageAdvance',
    amount: '15000',
  });

  expect(body.errors.amount.parameters).toMatchObject({
    employeeName: 'Ana Ruiz Paz',
    limit: '12000.00',
  });
  expect(await fetchEntries(company)).toEqual([]);
});

it("limits an employee's debts together to 30 days of wage", async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, { concept: 'loan', totalAmount: '11000', amount: '200' });

  const excess = await sendEntry(company.owner, employee, {
    concept: 'damages',
    amount: '1000.01',
  });
  const rest = await sendEntry(company.owner, employee, { concept: 'damages', amount: '1000' });

  expect(excess.body.errors.amount.code).toBe('DEBT_EXCEEDS_MONTHLY_WAGE');
  expect(rest.status).toBe(201);
});

it('rejects a recurring entry that starts in a final period, and names the first open day', async () => {
  const { company, employee } = await createEmployer();
  await createPeriod(company, { status: 'approved' });

  const { body } = await sendEntry(company.owner, employee, { concept: 'unionDues', amount: '50' });

  expect(body.errors.startDate).toMatchObject({
    code: 'STARTS_IN_FINAL_PERIOD',
    parameters: { date: '2027-01-16' },
  });
});

it('rejects an entry of an employee whose last day is already paid', async () => {
  const { company, employee } = await createEmployer();
  await terminateEmployee(company, employee, '2027-01-11');
  await createPeriod(company, { status: 'approved' });

  const { body } = await sendEntry(company.owner, employee, { amount: '50' });

  expect(body.errors.startDate.code).toBe('EMPLOYEE_HAS_LEFT');
});

it('rejects a concept that only a calculation creates', async () => {
  const { company, employee } = await createEmployer();

  const { body } = await sendEntry(company.owner, employee, { concept: 'isrCredit', amount: '50' });

  expect(body.errors.concept.code).toBe('INVALID_VALUE');
});

it("rejects another company's employee", async () => {
  const [{ company }, { employee }] = [await createEmployer(), await createEmployer()];

  const { body } = await sendEntry(company.owner, employee, { amount: '50' });

  expect(body.errors.employeeId.code).toBe('NOT_FOUND');
});

it.each([
  [{ concept: 'bonus' }, ['50.00']],
  [{ state: 'paidOff' }, ['50.00']],
  [{ state: 'ended' }, ['20.00']],
  [{ state: 'active' }, ['30.00']],
  [{ search: 'trevino produccion' }, ['50.00']],
])('filters the list by %j', async (filter, expectedAmounts) => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, { amount: '50', description: 'Producción' });
  await createEntry(company, employee, {
    concept: 'unionDues',
    amount: '20',
    endDate: '2027-01-15',
  });
  await createEntry(company, employee, { concept: 'transport', amount: '30' });
  await createPeriod(company, { status: 'approved' });

  const entries = await fetchEntries(company, filter);

  expect(entries.map(({ amount }) => amount)).toEqual(expectedAmounts);
});

it('pages the list by employee name', async () => {
  const { company, employee } = await createEmployer();
  const other = await createEmployee(company, { name: 'Ana Ruiz Paz' });
  await sendBatch(company, [employee, other], { concept: 'bonus', amount: '250' });

  const { body } = await company.owner.get('/payroll-entries?limit=1');
  const nextPage = await fetchEntries(company, { cursor: body.nextCursor });

  expect([...body.items, ...nextPage]).toMatchObject([
    { employeeId: other.id },
    { employeeId: employee.id },
  ]);
});

it('lets payroll: read list entries and not create one', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, { amount: '50' });
  const reader = await createMember(company, { payroll: 'read' });

  expect((await reader.get('/payroll-entries')).body.items).toHaveLength(1);
  expect((await sendEntry(reader, employee, { amount: '50' })).status).toBe(403);
});

it('shows an employee the balance of their loan on their payslip', async () => {
  const { company } = await createEmployer();
  const { employee, client } = await createLinkedEmployee(company);
  await createEntry(company, employee, { concept: 'loan', totalAmount: '1000', amount: '200' });
  await createPeriod(company, { status: 'approved' });

  const [{ id }] = (await client.get('/payslips')).body.items;
  const { body } = await client.get(`/payslips/${id}`);

  expect(body.items.at(-1)).toMatchObject({
    concept: 'loan',
    amount: '200.00',
    facts: { balance: '1000.00' },
  });
});
