import { screen } from '@testing-library/react-native';
import { createPayGroup, fetchPayGroup } from '@workforce/server/test/factories/payGroups';
import { createPayroll, createPeriod } from '@workforce/server/test/factories/payroll';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  pressElement,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { pickDate } from '../../../../test/invoices';
import { openPayroll } from '../../../../test/payrollPeriods';

async function openPayGroups(company) {
  await openPayroll(company);
  await pressButton('Payroll tools');
  await pressText('Pay groups');
}

/** The employee is paid through 15 January, and is selected for a move to a weekly group. */
async function openMoveForm() {
  const { company, employee } = await createPayroll({ status: 'approved' });
  const group = await createPayGroup(company);
  await openPayGroups(company);
  await pressText(group.name);
  await pressButton('Move employees here');
  await pressButton('Employees');
  await pressCheckbox(new RegExp(employee.name));
  await pressButton('Done');
}

it('creates a group that is paid before its period ends', async () => {
  await openPayGroups((await createPayroll()).company);
  await pressButton('New group');

  await fillField('Name', 'Operadores');
  await pressButton('Payday');
  await pressOption('2 days before the end');
  await pressButton('Save');

  await screen.findByText('Nobody is in this group');
  expect(screen.getByText('2 days before the end')).toBeVisible();
});

it('moves an employee from the day after their last period', async () => {
  await openMoveForm();

  await pressButton('Move');

  expect(await screen.findByText(/from Jan 16, 2027/)).toBeVisible();
});

it('names the first possible date of a move into paid days', async () => {
  await openMoveForm();

  await pressElement(screen.getByRole('switch', { name: 'After their last period' }));
  await pressButton('First day in the group');
  await pickDate('2027-01-11');
  await pressButton('Move');

  expect(
    await screen.findByText(/already pays Sofía.* Choose Jan 16, 2027 or later/),
  ).toBeVisible();
});

it('deletes an unused group', async () => {
  const { company } = await createPayroll();
  const group = await createPayGroup(company);
  await openPayGroups(company);
  await pressText(group.name);

  await pressButton('Delete group');
  await pressDialogButton('Delete group');

  await screen.findByRole('button', { name: 'New group' });
  expect(await fetchPayGroup(company, group)).toBeUndefined();
});

it('fills the period form with the dates of the chosen group', async () => {
  const { company } = await createPayroll();
  const group = await createPayGroup(company, { paymentDelayDays: -2, cutoffLeadDays: 3 });
  await createPeriod(company, { start: '2027-01-04', end: '2027-01-10', payGroupId: group.id });
  await openPayroll(company);
  await pressButton('New period');

  await pressButton('Pay group');
  await pressOption(new RegExp(group.name));
  await pressButton('Create period');

  await screen.findByRole('heading', { name: 'Jan 11 – Jan 17, 2027' });
  expect(screen.getByText('Payday: Jan 15, 2027 · Cutoff: Jan 14')).toBeVisible();
});
