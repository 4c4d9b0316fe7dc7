import { screen, waitFor } from '@testing-library/react-native';
import {
  createEmployer,
  createOpeningFile,
  importOpening,
} from '@workforce/server/test/factories/payrollEntries';
import { openEmployee, pressRecordTab } from '../../../../test/employees';
import { openSection, pressButton, pressText } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

async function openImport() {
  const { company } = await createEmployer();
  const app = await renderSignedInApp(company.owner, company);
  await openSection('Payroll');
  await pressButton('Payroll tools');
  await pressText('Opening figures');
  return app;
}

async function pickFile(device, cells) {
  device.pickedFile.setValue({
    name: 'saldos.csv',
    content: new Blob([createOpeningFile(cells).join('\n')]),
  });
  await pressButton('Choose file');
}

it('shares a template with the roster and the as-of date', async () => {
  const { device } = await openImport();

  await pressButton('CSV');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(Buffer.from(device.sharedFiles[0].bytes).toString()).toMatch(
    /1,Sofía Treviño Salazar,\d{4}-\d\d-\d\d,/,
  );
});

it('shows the totals of a file before importing it', async () => {
  const { device } = await openImport();

  await pickFile(device, { yearTaxable: '6000' });

  expect(await screen.findByText('$6,000.00')).toBeVisible();
  await pressButton('Import 1 row');
  expect(await screen.findByText('1 row was saved.')).toBeVisible();
});

it('names the figure that another one contradicts', async () => {
  const { device } = await openImport();

  await pickFile(device, { yearTaxable: '6000', monthTaxable: '7000' });

  expect(
    await screen.findByText('Cannot be more than “Year taxable”, which is $6,000.00.'),
  ).toBeVisible();
});

it("shows an employee's figures on their Payroll tab", async () => {
  const { company, employee } = await createEmployer();
  await importOpening(company, { vacationDays: 9 });
  await openEmployee(company, employee);
  await pressRecordTab('Payroll');

  await pressText('Opening figures');

  expect(await screen.findByText('9 days')).toBeOnTheScreen();
});
