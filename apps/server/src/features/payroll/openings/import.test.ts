import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import { adjustVacation, fetchVacationBalance } from '../../../../test/factories/leaves';
import { createPeriod } from '../../../../test/factories/payroll';
import {
  createEmployer,
  createOpeningFile,
  fetchEntries,
  importOpening,
  LATE_JANUARY,
  sendOpeningFile,
} from '../../../../test/factories/payrollEntries';

const LOAN = { loanBalance: '900', loanInstallment: '200' };

async function fetchOpening(company, employee) {
  return (await getBody(company.owner.get(`/employees/${employee.id}/payroll-opening`))).opening;
}

it('shows the imported figures with the derived ones', async () => {
  const { company, employee } = await createEmployer();

  await importOpening(company, { yearTaxable: '6000', monthTaxable: '6000', exemptPtu: '0' });

  expect(await fetchOpening(company, employee)).toEqual({
    asOf: '2027-01-15',
    figures: [
      { name: 'yearGross', value: '6000.00', isDerived: true },
      { name: 'yearTaxable', value: '6000.00', isDerived: false },
      { name: 'monthTaxable', value: '6000.00', isDerived: false },
      { name: 'monthTaxDays', value: '15', isDerived: true },
    ],
  });
});

it('previews the totals of a file, and saves nothing', async () => {
  const { company, employee } = await createEmployer();
  await createEmployee(company, { employeeNumber: '2' });
  const file = [
    'No. de empleado,Fecha de corte,Gravado del año',
    '1,15/01/2027,100.50',
    '2,15/01/2027,200',
  ];

  const { body } = await sendOpeningFile(company.owner, file, { dryRun: true });

  expect(body).toMatchObject({ newCount: 2, totals: [{ name: 'yearTaxable', value: '300.50' }] });
  expect(await fetchOpening(company, employee)).toBeNull();
});

it('makes the vacation balance equal the figure of the latest file', async () => {
  const { company, employee } = await createEmployer({ hireDate: '2020-03-01' });

  await importOpening(company, { vacationDays: 9 });
  await importOpening(company, { vacationDays: 0 });

  expect((await fetchVacationBalance(company, employee)).availableDays).toBe(0);
});

it('changes nothing when the same file is imported again, also not a later adjustment', async () => {
  const { company, employee } = await createEmployer();
  const cells = { ...LOAN, vacationDays: 9, registeredSbc: '450', yearTaxable: '6000' };
  await importOpening(company, cells);
  await adjustVacation(company, employee, 2);

  expect(await importOpening(company, cells)).toMatchObject({ changedCount: 0, unchangedCount: 1 });
  expect((await fetchVacationBalance(company, employee)).availableDays).toBe(11);
  expect(await fetchEntries(company)).toHaveLength(1);
});

it('keeps the figures of the columns that a later file lacks', async () => {
  const { company, employee } = await createEmployer();
  await importOpening(company, { yearGross: '6000' });

  await importOpening(company, { vacationDays: 3 });

  expect((await fetchOpening(company, employee)).figures).toMatchObject([
    { value: '6000.00' },
    { value: '3' },
  ]);
});

it('corrects a loan balance and keeps the installments deducted since', async () => {
  const { company } = await createEmployer();
  await importOpening(company, LOAN);
  await createPeriod(company, { ...LATE_JANUARY, status: 'approved' });

  await importOpening(company, { ...LOAN, loanBalance: '700' });

  expect(await fetchEntries(company)).toMatchObject([{ paidAmount: '200.00', balance: '500.00' }]);
});

it('removes the figures and the loan of a row that is emptied', async () => {
  const { company, employee } = await createEmployer();
  await importOpening(company, LOAN);

  await importOpening(company, { loanBalance: '', loanInstallment: '' });

  expect(await fetchOpening(company, employee)).toBeNull();
  expect(await fetchEntries(company)).toEqual([]);
});

it.each([
  [{ yearTaxable: '100', monthTaxable: '100.01' }, 'monthTaxable', 'EXCEEDS_OTHER_FIGURE'],
  [{ yearGross: '100', yearTaxable: '90', exemptPtu: '11' }, 'yearGross', 'GROSS_BELOW_PARTS'],
  [{ yearAbsenceCount: 16 }, 'yearAbsenceCount', 'TOO_BIG'],
  [{ vacationDays: '2.5' }, 'vacationDays', 'NOT_AN_INTEGER'],
  [{ ...LOAN, loanInstallment: '' }, 'loanInstallment', 'REQUIRED'],
  [{ ...LOAN, loanBalance: '12000.01' }, 'loanBalance', 'DEBT_EXCEEDS_MONTHLY_WAGE'],
  [{ asOf: '2026-05-31', yearGross: '100' }, 'asOf', 'OPENING_BEFORE_HIRE'],
  [{ asOf: '', yearGross: '100' }, 'asOf', 'REQUIRED'],
])('rejects %j', async (cells, column, code) => {
  const { company } = await createEmployer();

  const { body } = await sendOpeningFile(company.owner, createOpeningFile(cells));

  expect(Object.entries(body.errors)).toMatchObject([[`row 2, column ${column}`, { code }]]);
});

it.each([
  ['2027-01-15', '2026-12-31'],
  ['2027-01-20', '2027-01-05'],
])('ends the figures before a period paid on %s, by %s', async (paymentDate, date) => {
  const { company } = await createEmployer();
  await createPeriod(company, { status: 'approved', paymentDate });

  const { errors } = await importOpening(company, { yearGross: '100' }, { dryRun: true });

  expect(errors).toMatchObject([{ code: 'OPENING_OVERLAPS_PERIOD', parameters: { date } }]);
});

it('warns of a registered SBC below the fixed part, 400 × 1.0493', async () => {
  const { company } = await createEmployer();

  const { warnings } = await importOpening(company, { registeredSbc: '410' });

  expect(warnings).toMatchObject([
    { code: 'REGISTERED_SBC_DIFFERS', parameters: { sbc: '419.72' } },
  ]);
});

it('needs attendance: approve only for a vacation balance', async () => {
  const { company } = await createEmployer();
  const clerk = await createMember(company, { payroll: 'write' });

  const withVacation = await sendOpeningFile(clerk, createOpeningFile({ vacationDays: 3 }));
  const withoutVacation = await sendOpeningFile(
    clerk,
    createOpeningFile({ ...LOAN, registeredSbc: '450' }),
  );

  expect(withVacation.body.errors['row 2, column vacationDays'].code).toBe(
    'VACATION_NEEDS_APPROVER',
  );
  expect(withoutVacation.status).toBe(200);
});

it.each(['csv', 'xlsx'])('fills the %s template so that it imports unchanged', async (format) => {
  const { company } = await createEmployer();
  await createEmployee(company, { name: 'Ana Ruiz Paz' });
  await importOpening(company, {
    ...LOAN,
    yearTaxable: '6000.50',
    monthTaxable: '10',
    vacationDays: -2,
  });

  const template = await getBody(
    company.owner.get(`/payroll-opening-template?asOf=2027-01-31&format=${format}`),
  );

  const { body } = await sendOpeningFile(company.owner, template);
  expect(body).toMatchObject({
    newCount: 0,
    changedCount: 0,
    unchangedCount: 1,
    ignoredColumns: [],
  });
});
