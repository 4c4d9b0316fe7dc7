import { screen, waitFor } from '@testing-library/react-native';
import { createPayroll } from '@workforce/server/test/factories/payroll';
import { openSection, pressButton, pressText } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

/** Stands for a long calculation: holds Calculate until `finish`, and responds with `progress`. */
function fakeCalculation(progress = null) {
  const calculation = { progress };
  const finished = new Promise((resolve) => (calculation.finish = resolve));
  const sendRequest = globalThis.fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    if (request.url?.endsWith('/progress'))
      return Response.json({ progress: calculation.progress });
    if (request.url?.endsWith('/calculate')) await finished;
    return sendRequest(request, options);
  });
  return calculation;
}

async function openPeriod({ company }) {
  await renderSignedInApp(company.owner, company);
  await openSection('Payroll');
  await pressText('Jan 1 – Jan 15, 2027');
  await screen.findByText('Sofía Treviño Salazar');
}

it('shows how far Calculate is until it ends', async () => {
  const payroll = await createPayroll();
  const calculation = fakeCalculation();
  await openPeriod(payroll);

  await pressButton('Calculate');
  calculation.progress = { doneCount: 3400, totalCount: 10_000 };
  await screen.findByText('Payslips calculated: 3,400 of 10,000');
  calculation.progress = null;
  calculation.finish();

  await waitFor(() => expect(screen.queryByText(/^Payslips calculated/)).toBeNull());
});

it('follows a calculation that someone else started', async () => {
  const payroll = await createPayroll();
  const calculation = fakeCalculation({ doneCount: 9900, totalCount: 10_000 });
  await openPeriod(payroll);
  await screen.findByText('Payslips calculated: 9,900 of 10,000');

  calculation.progress = { doneCount: 10_000, totalCount: 10_000 };

  expect(await screen.findByText('Saving the payslips…')).toBeOnTheScreen();
});
