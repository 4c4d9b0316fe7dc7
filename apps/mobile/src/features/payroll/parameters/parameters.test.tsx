import { screen, waitFor } from '@testing-library/react-native';
import { getBody } from '@workforce/server/test/client';
import { createTestCompany } from '@workforce/server/test/factories/companies';
import { createPayroll } from '@workforce/server/test/factories/payroll';
import {
  fillField,
  openSection,
  pressButton,
  pressDialogButton,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

async function openPayroll(company) {
  await renderSignedInApp(company.owner, company);
  await openSection('Payroll');
}

async function openParameters(company) {
  await openPayroll(company);
  await pressButton('Payroll tools');
  await pressText('Payroll parameters');
}

async function openOnlyPeriod({ company }) {
  await openPayroll(company);
  await pressText(/^(Jan|Feb) 1\b.* – .*, 2027$/);
}

async function approveOpenPeriod() {
  await pressButton('Approve');
  await pressDialogButton('Approve');
}

const february = { status: 'calculated', start: '2027-02-01', end: '2027-02-15' };

it('confirms an expired UMA in two taps from the period', async () => {
  await openOnlyPeriod(await createPayroll(february));
  await screen.findByText(/UMA has no value for Feb 1, 2027/);

  await pressButton('Review value');
  await pressButton('Confirm $117.31');
  await approveOpenPeriod();

  expect(await screen.findByText('Approved')).toBeVisible();
});

it('recalculates the period with a new UMA', async () => {
  await openOnlyPeriod(await createPayroll(february));

  await pressButton('Review value');
  await fillField('Value', '125');
  await pressButton('Save');

  // The ISR in the totals and on the line: 475.71 − 125 × 17.13% × 15
  await waitFor(() => expect(screen.getAllByText('$154.52')).toHaveLength(2));
});

it("lists a company's own value in the parameter's history", async () => {
  await openParameters(await createTestCompany());

  await pressText('General minimum wage');
  await pressButton('Enter a new value');
  await fillField('Value', '385.5');
  await pressButton('Save');

  expect(await screen.findByText('$385.50')).toBeVisible();
  expect(screen.getByText('Entered by your company')).toBeVisible();
});

it('shows an ISR table with its source', async () => {
  await openParameters(await createTestCompany());

  await pressText('Monthly ISR table');

  expect(await screen.findByText('$7,168.52')).toBeVisible();
  expect(screen.getByText(/RMF 2026 Anexo 8/)).toBeVisible();
});

it('saves how absences are deducted', async () => {
  await openParameters(await createTestCompany());

  await pressText('Absences');
  await pressText('Deduct the rest-day share');
  await pressButton('Save');

  expect(await screen.findByText('Deduct only the day')).toBeVisible();
});

it('shows the aguinaldo in days, and rejects fewer than the law gives', async () => {
  await openParameters(await createTestCompany());

  await pressText('15 days');
  await pressButton('Enter a new value');
  await fillField('Value', '14');
  await pressButton('Save');

  expect(await screen.findByText(/from 15, the legal minimum/)).toBeVisible();
});

it('shows the value that an approved period used, and not a later one', async () => {
  const { company } = await createPayroll({ status: 'approved' });
  const uma = { name: 'uma', validFrom: '2027-01-01', value: '120.00' };
  await getBody(company.owner.post('/payroll-parameters', uma));
  await openOnlyPeriod({ company });

  await pressButton('Period options');
  await pressText('Parameters used');

  expect(await screen.findByText('$117.31')).toBeVisible();
});
