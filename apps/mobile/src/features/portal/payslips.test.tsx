import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createPayroll, sendPeriodAction } from '@workforce/server/test/factories/payroll';
import { openSection, pressButton, pressText, setDeviceValue } from '../../../test/interactions';
import { renderSignedInApp } from '../../../test/renderApp';

const PERIOD_TITLE = 'Jan 1 – Jan 15, 2027';

async function openPayslips(status = 'approved') {
  const payroll = await createPayroll({ status, employeeFields: { employeeNumber: 'A/17' } });
  const { company, employee } = payroll;
  const client = await createMember(company, {}, { employeeId: employee.id });
  const { device } = await renderSignedInApp(client, company);
  await openSection('Payslips');
  return { ...payroll, device };
}

async function openPdfViewer() {
  await pressText(PERIOD_TITLE);
  await pressButton('View PDF');
  return screen.findByTestId('pdf-viewer');
}

it('lists a payslip when its period is approved, without a refresh', async () => {
  const { company, period } = await openPayslips('calculated');
  await screen.findByText('No payslips yet');

  await sendPeriodAction(company.owner, period, 'approve');

  expect(await screen.findByText('$5,684.26')).toBeVisible();
});

it('explains an amount of a listed payslip, offline too', async () => {
  const { device } = await openPayslips();
  await screen.findByText(PERIOD_TITLE);
  await setDeviceValue(device.isConnected, false);

  await pressText(PERIOD_TITLE);

  expect(await screen.findByText('15 days × $400.00')).toBeVisible();
  await pressText('ISR');
  expect(await screen.findByText('-$313.57')).toBeVisible();
});

it('shows the employee the steps to their SBC', async () => {
  await openPayslips();

  await pressText(PERIOD_TITLE);
  await pressText('Contribution base (SBC)');

  expect(await screen.findByText(/1\.0493/)).toBeVisible();
});

it('gives the viewer a URL that serves the PDF', async () => {
  await openPayslips();

  const viewer = await openPdfViewer();

  const response = await fetch(viewer.findByType('iframe').props.src);
  expect(await response.text()).toMatch(/^%PDF/);
});

it('offers Retry when the viewer fails', async () => {
  await openPayslips();

  fireEvent(await openPdfViewer(), 'error', new Error('download failed'));
  await screen.findByText('The PDF could not be opened.');
  await pressButton('Retry');

  expect(await screen.findByTestId('pdf-viewer')).toBeVisible();
});

it('shares the PDF under a valid file name', async () => {
  const { device } = await openPayslips();
  await openPdfViewer();

  await pressButton('Share');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = device.sharedFiles;
  expect(name).toBe('recibo-A_17-2027-01-15.pdf');
  expect(Buffer.from(bytes).toString()).toMatch(/^%PDF/);
});
