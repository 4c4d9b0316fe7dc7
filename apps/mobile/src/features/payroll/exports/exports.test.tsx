import { screen, waitFor } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createPayroll } from '@workforce/server/test/factories/payroll';
import { openSection, pressButton, pressText } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

async function openPeriodMenu(status) {
  const { company } = await createPayroll({ status });
  const reader = await createMember(company, { payroll: 'read' });
  const { device } = await renderSignedInApp(reader, company);
  await openSection('Payroll');
  await pressText('Jan 1 – Jan 15, 2027');
  await pressButton('Period options');
  return device;
}

async function shareFile(device, title) {
  await pressText(title);
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  return device.sharedFiles[0];
}

it('shares the register of a calculated period as not approved, and offers no payslips', async () => {
  const device = await openPeriodMenu('calculated');

  const { name } = await shareFile(device, 'Payroll register (Excel)');

  expect(name).toBe('nomina-EKU9003173C9-2027-01-01-2027-01-15-sin-aprobar.xlsx');
  expect(screen.queryByText('All payslips (PDF)')).toBeNull();
});

it('shares the payslips of an approved period', async () => {
  const { name, bytes } = await shareFile(await openPeriodMenu('approved'), 'All payslips (PDF)');

  expect(name).toBe('recibos-EKU9003173C9-2027-01-01-2027-01-15.pdf');
  expect(Buffer.from(bytes).toString()).toMatch(/^%PDF/);
});
