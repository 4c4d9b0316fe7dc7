import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@workforce/domain/calendar';
import { createMember } from '@workforce/server/test/factories/companies';
import { createEmployee } from '@workforce/server/test/factories/employees';
import {
  createApprovedLeave,
  createLeave,
  fetchLeave,
} from '@workforce/server/test/factories/leaves';
import {
  fillField,
  openSection,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { getToday } from '../../../../test/invoices';
import {
  choosePeriod,
  leavePeriod,
  openCompanyLeaves,
  setUpLinkedEmployee,
  setUpRecentHire,
} from '../../../../test/leaves';
import { renderSignedInApp } from '../../../../test/renderApp';

describe('the requests', () => {
  async function openRequests(level = 'approve') {
    const { company, employee } = await setUpLinkedEmployee();
    const other = await createEmployee(company, { name: 'Iván Núñez' });
    const leave = await createLeave(company, { employee: other, ...leavePeriod });
    await createLeave(company, { employee, type: 'unpaid', ...leavePeriod });
    await openCompanyLeaves(company, level);
    await pressButton('Time-off requests');
    await screen.findByText('Iván Núñez');
    const waitForLeave = (fields) =>
      waitFor(async () => expect(await fetchLeave(company, leave)).toMatchObject(fields));
    return { waitForLeave };
  }

  it('are approved all at once', async () => {
    await openRequests();

    await pressButton('Approve several');
    await pressText('Select all');
    await pressButton('Approve (2)');
    await pressDialogButton('Approve');

    expect(await screen.findByText('No requests are waiting')).toBeVisible();
  });

  it('are approved one at a time', async () => {
    const { waitForLeave } = await openRequests();

    await pressText('Iván Núñez');
    await pressButton('Approve');

    await waitForLeave({ status: 'approved' });
  });

  it('are rejected with a reason', async () => {
    const { waitForLeave } = await openRequests();

    await pressText('Iván Núñez');
    await pressButton('Reject');
    await fillField('Reason', 'Inventario');
    await pressButton('Reject request');

    await waitForLeave({ status: 'rejected', rejectionReason: 'Inventario' });
  });

  it('cannot be approved with attendance: write', async () => {
    await openRequests('write');

    await pressText('Iván Núñez');

    expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});

it('records and approves leave for an employee', async () => {
  const { company, employee } = await setUpLinkedEmployee();
  await openCompanyLeaves(company);
  await pressOption('All');
  await screen.findByText('No time off yet');

  await pressText('Record time off');
  await pressButton('Employee');
  await pressText(employee.name);
  await pressButton(/^Type/);
  await pressOption(/^Paid leave/);
  await choosePeriod(leavePeriod);
  await pressButton('Save and approve');

  expect(await screen.findByText('Approved')).toBeVisible();
});

describe('from an employee who is out today', () => {
  async function openCurrentLeave() {
    const { company, employee } = await setUpRecentHire();
    const period = { startDate: addDays(getToday(), -2), endDate: addDays(getToday(), 4) };
    await createApprovedLeave(company, { employee, type: 'sick', ...period });
    await openCompanyLeaves(company);
    await pressText(employee.name);
  }

  it('ends the leave early', async () => {
    await openCurrentLeave();

    await pressText('End early');
    await fillField('Reason', 'Alta médica');
    await pressButton('Save');

    expect(await screen.findByText(/^Ended early .*: Alta médica$/)).toBeVisible();
  });

  it('removes days from the balance', async () => {
    await openCurrentLeave();
    await pressText('Balance and other time off');
    await pressText('Vacation available');

    await pressButton('Adjust balance');
    await pressOption(/^Remove days/);
    await fillField('Days', '3');
    await fillField('Reason', 'Adelantadas');
    await pressButton('Save');
    await pressOption('Adjustments');

    expect(await screen.findByText('−3')).toBeVisible();
  });
});

it('opens from Payroll for a user without attendance', async () => {
  const { company, employee } = await setUpLinkedEmployee();
  await createApprovedLeave(company, { employee, type: 'unpaid', ...leavePeriod });
  await renderSignedInApp(await createMember(company, { payroll: 'read' }), company);
  await openSection('Payroll');
  await pressButton('Payroll tools');

  await pressText('Time off');
  await pressText('All');

  expect(await screen.findByText(employee.name)).toBeVisible();
});
