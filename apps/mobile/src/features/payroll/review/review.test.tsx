import { screen } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createPayroll, sendLineChanges } from '@workforce/server/test/factories/payroll';
import { pressButton, pressDialogButton, pressText } from '../../../../test/interactions';
import { openOnlyPeriod } from '../../../../test/payrollPeriods';

it('lists the warnings in the confirmation, and approves all the same', async () => {
  await openOnlyPeriod(await createPayroll({ status: 'calculated' }));

  await pressButton('Approve');
  await screen.findByText(/Missing or wrong CLABE: 1/);
  await pressDialogButton('Approve');

  expect(await screen.findByText('Approved')).toBeVisible();
});

it("leads a payroll clerk from a missing CLABE to the employee's record", async () => {
  const { company, employee } = await createPayroll({ status: 'calculated' });
  await openOnlyPeriod({ company }, await createMember(company, { payroll: 'write' }));

  await pressText('Missing or wrong CLABE');
  await pressText(employee.name);

  expect(await screen.findByText('Profile')).toBeVisible();
});

it('leads from an entered value to the line', async () => {
  const { company, employee, line } = await createPayroll({ status: 'calculated' });
  await sendLineChanges(company.owner, line, { daysWorked: '14' });
  await openOnlyPeriod({ company });

  await pressText('Entered values');
  await pressText(employee.name);

  expect(await screen.findByRole('button', { name: 'Enter values' })).toBeVisible();
});
