import { screen, waitFor } from '@testing-library/react-native';
import { getBody } from '@workforce/server/test/client';
import { createMember } from '@workforce/server/test/factories/companies';
import {
  clabes,
  createApprovedPayroll,
  createRequestedPayroll,
  sendDispersalFile,
} from '@workforce/server/test/factories/payments';
import { createBankAccount } from '@workforce/server/test/factories/treasury';
import {
  fillField,
  openSection,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { createTestDevice, renderSignedInApp } from '../../../../test/renderApp';

async function openPeriod({ company, clerk }) {
  const device = createTestDevice();
  await renderSignedInApp(clerk, company, { device });
  await openSection('Payroll');
  await pressText('Jan 1 – Jan 15, 2027');
  return device;
}

async function openDispersal(payroll) {
  const device = await openPeriod(payroll);
  await pressButton('Bank file');
  return device;
}

async function findSharedFile(device) {
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = device.sharedFiles;
  return { name, text: Buffer.from(bytes).toString() };
}

it('takes a clerk from an approved period to the shared bank file', async () => {
  const device = await openPeriod(await createApprovedPayroll());

  await pressButton('Request payment');
  await pressDialogButton('Request');
  await pressButton('Create and share file');

  expect((await findSharedFile(device)).text).toContain('000000000568426ANA MUNOZ GIL');
  expect(await screen.findByText(/has been tried on a real bank portal/)).toBeOnTheScreen();
});

it('asks for the default account of a company that has several', async () => {
  const payroll = await createApprovedPayroll();
  await createBankAccount(payroll.company, { bank: 'HSBC', clabe: clabes.hsbc });
  await openPeriod(payroll);

  await pressButton('Request payment');
  await screen.findByText('To request a payment, choose the default account.');
  await pressText('bbva ··7890');
  await pressOption(/^Default account/);
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText(/choose the default account/)).toBeNull());
});

it("asks for Banorte's issuer number, and names the file with it", async () => {
  const device = await openDispersal(await createRequestedPayroll({ banks: ['banorte'] }));

  await pressButton('Enter it');
  await fillField('Issuer number (emisora)', '12345');
  await pressButton('Save');
  await pressButton('Create and share file');

  expect((await findSharedFile(device)).name).toBe('NI1234501.pag');
});

it('lists who is left out, and records that they were paid by other means', async () => {
  await openDispersal(await createRequestedPayroll({ employeeClabes: [clabes.bbva, undefined] }));

  await pressText('Left out');
  await pressText('No CLABE');
  await pressButton('Mark as paid by other means');

  expect(await screen.findByText('Paid by other means')).toBeOnTheScreen();
});

it('pays a corrected CLABE in another file, after a confirmation', async () => {
  const payroll = await createRequestedPayroll({ employeeClabes: [clabes.bbva, undefined] });
  const { company, clerk, employees, disbursement } = payroll;
  await getBody(sendDispersalFile(clerk, disbursement));
  await getBody(company.owner.patch(`/employees/${employees[1].id}`, { clabe: clabes.hsbc }));
  const device = await openDispersal(payroll);

  await pressButton('Create and share file');
  await pressDialogButton('Create');

  expect((await findSharedFile(device)).text.match(/[A-Z]+ MUNOZ/g)).toEqual(['BETO MUNOZ']);
});

it('disables Reopen, with the reason, once the payment is in a bank file', async () => {
  const { company, clerk, disbursement } = await createRequestedPayroll();
  await getBody(sendDispersalFile(clerk, disbursement));
  await openPeriod({ company, clerk: company.owner });

  await pressButton('Period options');

  await screen.findByText(/discard the file/);
  expect(screen.getByRole('button', { name: 'Reopen period' })).toBeDisabled();
});

it('disables Request payment for a member who only reads payroll', async () => {
  const { company } = await createApprovedPayroll();
  await openPeriod({ company, clerk: await createMember(company, { payroll: 'read' }) });

  expect(await screen.findByRole('button', { name: 'Request payment' })).toBeDisabled();
});
