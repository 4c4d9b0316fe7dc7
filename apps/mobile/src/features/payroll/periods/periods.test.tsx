import { screen } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createPayroll, fetchPeriod } from '@workforce/server/test/factories/payroll';
import {
  fillField,
  pressButton,
  pressElement,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { pickDate } from '../../../../test/invoices';
import { openOnlyPeriod, openPayroll } from '../../../../test/payrollPeriods';

it('creates and opens the next period in one tap, and names no pay group', async () => {
  const { company } = await createPayroll({ status: 'closed' });
  await openPayroll(company);
  await screen.findByText('Jan 16 – Jan 31');
  expect(screen.queryByText(/General|Group/)).toBeNull();

  await pressButton('Create');

  expect(await screen.findByRole('heading', { name: 'Jan 16 – Jan 31, 2027' })).toBeVisible();
});

it('disables the next period with payroll: read', async () => {
  const { company } = await createPayroll();

  await openPayroll(company, await createMember(company, { payroll: 'read' }));

  expect(await screen.findByRole('button', { name: 'Create' })).toBeDisabled();
});

it('filters the list by status', async () => {
  await openPayroll((await createPayroll()).company);
  await screen.findByText('Jan 1 – Jan 15, 2027');

  await pressButton(/Status/);
  await pressOption('Closed');

  expect(await screen.findByText('No results')).toBeVisible();
});

it('explains the totals by concept', async () => {
  await openOnlyPeriod(await createPayroll({ status: 'calculated' }));

  await pressText('Net for 1 employee');

  await screen.findByText('Taxes and contributions');
  expect(screen.getByText('$162.14')).toBeVisible();
});

it("opens each employee's amount from a total", async () => {
  const payroll = await createPayroll({ status: 'calculated' });
  await openOnlyPeriod(payroll);

  const [totalLabel] = await screen.findAllByText('ISR');
  await pressElement(totalLabel);

  await screen.findByRole('heading', { name: 'ISR' });
  expect(
    await screen.findByRole('button', { name: new RegExp(payroll.employee.name) }),
  ).toHaveTextContent(/\$162\.14/);
});

it('saves a cutoff', async () => {
  const { company, period } = await createPayroll();
  await openOnlyPeriod({ company });
  await pressButton('Period options');
  await pressText('Payment date and cutoff');

  await pressElement(await screen.findByRole('switch', { name: 'Attendance cutoff' }));
  await pressButton('Last day of real attendance');
  await pickDate('2027-01-12');
  await pressButton('Save');

  await screen.findByText(/Cutoff: Jan 12/);
  expect(await fetchPeriod(company, period)).toMatchObject({ attendanceCutoffDate: '2027-01-12' });
});

it('reopens an approved period, and shows the reason', async () => {
  await openOnlyPeriod(await createPayroll({ status: 'approved' }));
  await pressButton('Period options');
  await pressButton('Reopen period');

  await fillField('Reason', 'A bonus was missing');
  await pressButton('Reopen');

  expect(await screen.findByText('Reopened: A bonus was missing')).toBeVisible();
});

it('disables Reopen with payroll: write', async () => {
  const payroll = await createPayroll({ status: 'approved' });
  await openOnlyPeriod(payroll, await createMember(payroll.company, { payroll: 'write' }));

  await pressButton('Period options');

  expect(await screen.findByRole('button', { name: 'Reopen period' })).toBeDisabled();
});
