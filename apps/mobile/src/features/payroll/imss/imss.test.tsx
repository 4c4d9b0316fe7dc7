import { screen, waitFor } from '@testing-library/react-native';
import { addDays, getLocalDate } from '@workforce/domain/calendar';
import { getBody } from '@workforce/server/test/client';
import { createMember } from '@workforce/server/test/factories/companies';
import {
  createImssCompany,
  createInsuredEmployee,
  fetchMovementGroups,
} from '@workforce/server/test/factories/imss';
import { openEmployee, pressRecordTab } from '../../../../test/employees';
import {
  fillField,
  openSection,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';
import { en } from '../translations';

const today = getLocalDate(new Date(), 'America/Mexico_City');

async function createPendingHire(fields = {}) {
  const company = await createImssCompany({ startDate: addDays(today, -30) });
  const defaults = { hireDate: today, dailyWage: '1000.00' };
  return { company, employee: await createInsuredEmployee(company, { ...defaults, ...fields }) };
}

async function openTool(company, title, member = company.owner) {
  const app = await renderSignedInApp(member, company);
  await openSection('Payroll');
  await pressButton(en.tools.title);
  await pressText(title);
  return app;
}

it('creates, shares and confirms the file of an overdue hire', async () => {
  const { company } = await createPendingHire({ hireDate: addDays(today, -20) });
  const { device } = await openTool(company, 'IDSE movements');

  await pressText('1 overdue');
  await pressButton('Create file with 1 movement');
  await pressButton('Download file');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  await pressButton('Confirm as filed');

  expect(await screen.findByText('Undo the confirmation')).toBeVisible();
  expect(Buffer.from(device.sharedFiles[0].bytes).toString()).toMatch(/^Y541234510812345678903/);
});

it('names why a hire is left out, and marks it as filed another way', async () => {
  const { company } = await createPendingHire({ nss: null });
  await openTool(company, 'IDSE movements');
  await pressText('Hires and rehires');
  expect(await screen.findByText('The NSS is missing')).toBeVisible();

  await pressButton('Already filed another way');
  await pressDialogButton('Mark as filed');

  expect(await screen.findByText(/^Marked /)).toBeVisible();
  expect(await fetchMovementGroups(company)).toEqual([]);
});

it('disables the file for a reader', async () => {
  const { company } = await createPendingHire();
  await openTool(company, 'IDSE movements', await createMember(company, { payroll: 'read' }));

  await pressText('Hires and rehires');

  expect(await screen.findByRole('button', { name: 'Create file with 1 movement' })).toBeDisabled();
});

it("shares the month's SUA files as a ZIP", async () => {
  const { company } = await createPendingHire();
  const { device } = await openTool(company, 'SUA files');

  await pressButton('Next month');
  await screen.findByText('Y5412345108');
  await pressButton('Create files');
  await screen.findByText('aseg.txt');
  await pressButton('Download ZIP');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(device.sharedFiles[0].name).toBe(`SUA_Y5412345108_${today.slice(0, 7)}.zip`);
});

it("adds a registration, with a class's premium and its state's surcharged rate", async () => {
  const company = await createImssCompany();
  await openTool(company, 'Employer registrations');

  await pressButton('Add registration');
  await fillField('Employer registration', 'B5510768108');
  await pressButton(/^State/);
  await pressOption('Chihuahua');
  await pressButton('Save');
  await pressText('Add rates');
  await pressOption(/^With university surcharge/);
  await pressOption(/^Class IV/);
  await pressButton('Save');

  // 4% × 1.06
  expect(await screen.findByText('Risk 4.65325% · ISN 4.24%')).toBeVisible();
  expect((await getBody(company.owner.get('/employer-registrations'))).items).toHaveLength(2);
});

it("adds an entered variable part to the employee's SBC", async () => {
  const { company, employee } = await createPendingHire();
  await openEmployee(company, employee);
  await pressRecordTab('IMSS/INFONAVIT');

  await pressText('Enter the variable part');
  await fillField('Daily amount', '50');
  await pressButton('Save');

  // 1000 × 1.0493 + 50
  expect(await screen.findByText('$1,099.30')).toBeVisible();
});
