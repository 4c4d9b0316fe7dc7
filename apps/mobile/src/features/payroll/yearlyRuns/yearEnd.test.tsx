import { screen } from '@testing-library/react-native';
import { createMember } from '@workforce/server/test/factories/companies';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { createEmployer, fetchEntries } from '@workforce/server/test/factories/payrollEntries';
import { createOpenedYear } from '@workforce/server/test/factories/yearEnd';
import { DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import { getLatestTaxYear } from '@workforce/domain/payroll/annualIsr/yearFigures';
import {
  fillField,
  openSection,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

const SENIOR = { name: 'Ana Ruiz', hireDate: '2020-01-01' };

async function openTool(title, company, member = company.owner) {
  await renderSignedInApp(member, company);
  await openSection('Payroll');
  await pressButton('Payroll tools');
  await pressText(title);
}

describe('the aguinaldo', () => {
  it('is calculated from its form, and opens as a period', async () => {
    await openTool('Aguinaldo', (await createEmployer(SENIOR)).company);

    await pressButton('Calculate');

    await screen.findByText('Absences and sick leave are subtracted.');
    // 15 × 400
    expect(await screen.findByRole('button', { name: /Ana Ruiz/ })).toHaveTextContent(
      /\$6,000\.00/,
    );
  });

  it('cannot be calculated with payroll: read', async () => {
    const { company } = await createEmployer(SENIOR);

    await openTool('Aguinaldo', company, await createMember(company, { payroll: 'read' }));

    expect(await screen.findByRole('button', { name: 'Calculate' })).toBeDisabled();
  });
});

it('PTU leaves out a director, and shows what the cap left of the fund', async () => {
  const { company } = await createEmployer(SENIOR);
  await createEmployee(company, { ...SENIOR, name: 'Raúl Mena' });
  await openTool('Profit sharing (PTU)', company);
  await fillField('Amount to share', '50000');
  await pressButton('Calculate');

  await screen.findByText('Left over by caps and rounding');
  await pressText('Who takes part');
  await pressText('Raúl Mena');
  await pressOption(/Director or general manager/);
  await pressButton('Save');
  await screen.findByText('Takes no part');
  await pressButton('Calculate again');

  // 50,000 − 90 × 400
  expect(await screen.findByText('$14,000.00')).toBeVisible();
});

describe('the annual adjustment', () => {
  /** Nothing was withheld, and 10,000 is in the table's first row: 1.92% is due. */
  async function openAdjustment(accessLevels?) {
    const asOf = `${getLatestTaxYear(getLocalDate(new Date(), DEFAULT_TIME_ZONE))}-12-01`;
    const { company } = await createOpenedYear({ asOf, yearTaxable: '10000', yearIsr: '0' });
    const member = accessLevels ? await createMember(company, accessLevels) : company.owner;
    await openTool('Annual ISR adjustment', company, member);
    return company;
  }

  it('explains a balance', async () => {
    await openAdjustment();

    await pressText('Sofía Treviño Salazar');

    expect(await screen.findByText('1.92% of the excess of $9,999.99')).toBeVisible();
  });

  it('skips an employee who files their own return', async () => {
    await openAdjustment();
    await pressText('Sofía Treviño Salazar');

    await pressButton('Will file their own return');

    expect(await screen.findByText('Will not file their own return')).toBeVisible();
  });

  it('is applied in installments', async () => {
    const company = await openAdjustment();

    await pressButton('Apply adjustment');
    await pressText('1 payslip');
    await pressOption('2 payslips');
    await pressButton('Apply to the next payslips');

    await screen.findByText(/^Applied\./);
    expect(await fetchEntries(company)).toMatchObject([{ amount: '96.00', totalAmount: '192.00' }]);
  });

  it('is undone after a confirmation', async () => {
    const company = await openAdjustment();
    await pressButton('Apply adjustment');
    await pressButton('Apply to the next payslips');

    await pressButton('Undo adjustment');
    await pressDialogButton('Undo adjustment');

    await screen.findByRole('button', { name: 'Apply adjustment' });
    expect(await fetchEntries(company)).toEqual([]);
  });

  it('cannot be applied with payroll: write', async () => {
    await openAdjustment({ payroll: 'write' });

    expect(await screen.findByRole('button', { name: 'Apply adjustment' })).toBeDisabled();
  });
});
