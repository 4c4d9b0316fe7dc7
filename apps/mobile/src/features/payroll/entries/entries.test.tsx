import { screen, waitFor } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { createPeriod } from '@workforce/server/test/factories/payroll';
import {
  createEmployer,
  createEntry,
  fetchEntries,
} from '@workforce/server/test/factories/payrollEntries';
import { openEmployee, pressRecordTab } from '../../../../test/employees';
import {
  fillField,
  openSection,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

const NAME = 'Sofía Treviño Salazar';
const LOAN = { concept: 'loan', totalAmount: '1000', amount: '200' };

async function openEntries(company, member = company.owner) {
  const app = await renderSignedInApp(member, company);
  await openSection('Payroll');
  await pressButton('Payroll tools');
  await pressText('Bonuses and deductions');
  return app;
}

async function openEmployeeForm(concept) {
  const { company, employee } = await createEmployer();
  await openEmployee(company, employee);
  await pressRecordTab('Payroll');
  await pressText('Add a bonus or deduction');
  await pressButton('Concept');
  await pressOption(concept);
  return company;
}

it('shows the installments of a loan before saving it, and then its balance', async () => {
  await openEmployeeForm('Company loan');

  await fillField('Total', '1000.01');
  await fillField('Number of installments', '3');

  expect(await screen.findByText('2 installments of $333.34 and one of $333.33')).toBeVisible();
  await pressButton('Save');
  expect(await screen.findByText('Balance $1,000.01')).toBeVisible();
});

it("names the limit of a debt above one month's wage", async () => {
  await openEmployeeForm('Wage advance');

  await fillField('Amount', '13000');
  await pressButton('Save');

  expect(await screen.findByText(/at most one month’s wage, \$12,000.00/)).toBeVisible();
});

it('saves alimony as a percentage, without the amount that was typed first', async () => {
  const company = await openEmployeeForm('Alimony');

  await fillField('Amount each period', '900');
  await pressText('Enter a percentage instead');
  await fillField('Percentage', '20');
  await fillField('Court order or case number', 'Exp. 418/2026');
  await pressButton('Save');

  await screen.findByText('−20%');
  expect(await fetchEntries(company)).toMatchObject([{ amount: null, percent: '20' }]);
});

it('gives one bonus to many employees', async () => {
  const { company } = await createEmployer();
  await createEmployee(company, { name: 'Ana Ruiz Paz' });
  await openEntries(company);

  await pressButton('New entry');
  await pressButton('Employees');
  await pressCheckbox(/Ana Ruiz Paz/);
  await pressCheckbox(new RegExp(NAME));
  await pressButton('Done');
  await fillField('Amount', '250');
  await screen.findByText('2 employees × $250.00 = $500.00');
  await pressButton('Save');

  await waitFor(() => expect(screen.getAllByText('+$250.00')).toHaveLength(2));
});

it('changes the installment of a loan that is partly paid', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, LOAN);
  await createPeriod(company, { status: 'approved' });
  await openEntries(company);

  await pressText('Balance $800.00');
  await pressButton('Edit');
  await fillField('Installment', '100');
  await pressButton('Save');

  expect(await screen.findByText('8 left')).toBeVisible();
});

it('ends a loan that is partly paid, and offers to resume it', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, LOAN);
  await createPeriod(company, { status: 'approved' });
  await openEntries(company);

  await pressText('Company loan');
  await pressButton('End');
  await pressDialogButton('End');

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeEnabled();
});

it('deletes an entry that no payslip has', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, LOAN);
  await openEntries(company);

  await pressText('Company loan');
  await pressButton('Delete');
  await pressDialogButton('Delete');

  expect(await screen.findByText('Nothing to pay or deduct')).toBeVisible();
});

it("adds a bonus to a draft's line, dated in its period", async () => {
  const { company } = await createEmployer();
  await createPeriod(company, { start: '2026-12-01', end: '2026-12-15' });
  await renderSignedInApp(company.owner, company);
  await openSection('Payroll');
  await pressText(/^Dec 1 – Dec 15, 2026/);
  await pressText(NAME);

  await pressButton('Add a bonus or deduction');
  await fillField('Amount', '500');
  await pressButton('Save');

  expect(await screen.findByText('$6,500.00')).toBeVisible();
  expect(await fetchEntries(company)).toMatchObject([{ startDate: '2026-12-01' }]);
});

it('previews a file, and then imports it', async () => {
  const { company } = await createEmployer();
  const { device } = await openEntries(company);
  await pressButton('Import from Excel');
  const content = new Blob(['No. de empleado,Concepto,Fecha,Importe\n1,Bono,10/01/2027,750']);
  device.pickedFile.setValue({ name: 'bonos.csv', content });

  await pressButton('Choose file');
  await screen.findByLabelText('New: 1');
  expect(await fetchEntries(company)).toEqual([]);
  await pressButton('Import 1 row');
  await pressButton('Done');

  expect(await screen.findByText('+$750.00')).toBeVisible();
});

it('disables the actions for payroll: read', async () => {
  const { company, employee } = await createEmployer();
  await createEntry(company, employee, LOAN);
  await openEntries(company, await createMember(company, { payroll: 'read' }));

  await pressText('Company loan');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});
