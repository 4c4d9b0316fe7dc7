import { screen, waitFor } from '@testing-library/react-native';
import { createPayroll } from '@workforce/server/test/factories/payroll';
import { openSection, pressButton, pressText } from '../../../../test/interactions';
import { createTestDevice, renderSignedInApp } from '../../../../test/renderApp';

async function openPeriod() {
  const { company } = await createPayroll({ status: 'calculated' });
  const device = createTestDevice();
  await renderSignedInApp(company.owner, company, { device });
  await openSection('Payroll');
  await pressText('Jan 1 – Jan 15, 2027');
  return device;
}

async function openEmployerCost() {
  const device = await openPeriod();
  await pressButton(/^Employer cost/);
  return device;
}

it('says that a registration had no rates', async () => {
  await openEmployerCost();

  expect(await screen.findByText(/registration Y5412345108 had no rates/)).toBeOnTheScreen();
});

it('shares the cost as a workbook', async () => {
  const device = await openEmployerCost();

  await pressButton('Share as Excel');

  await waitFor(() =>
    expect(device.sharedFiles).toMatchObject([
      { name: 'costo-patronal-EKU9003173C9-2027-01-01-2027-01-15.xlsx' },
    ]),
  );
});

it("shows the base, rate and days of a line's employer cost", async () => {
  await openPeriod();
  await pressText('Sofía Treviño Salazar');

  await pressButton(/^Retirement/);

  // 419.72 × 2% × 15
  expect(await screen.findByTestId('sheet')).toHaveTextContent(/\$125\.92.*\$419\.72.*2%.*15 days/);
});
