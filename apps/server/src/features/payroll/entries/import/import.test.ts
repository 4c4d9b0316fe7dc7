import { expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import { createMember } from '../../../../../test/factories/companies';
import { createEmployee, validIdentifiers } from '../../../../../test/factories/employees';
import { createPeriod } from '../../../../../test/factories/payroll';
import {
  createEmployer,
  createEntry,
  fetchEntries,
  importEntries,
  sendEntryFile,
} from '../../../../../test/factories/payrollEntries';

const HEADER = 'No. de empleado,Concepto,Fecha,Importe';
const BONUS_FILE = [HEADER, '1,Bono,10/01/2027,"$1,250.00"'];

it('previews a file with its totals, and saves nothing', async () => {
  const { company } = await createEmployer();

  const preview = await importEntries(company, [...BONUS_FILE, '1,Bono,11/01/2027,100'], {
    dryRun: true,
  });

  expect(preview.totals).toEqual([{ concept: 'bonus', rowCount: 2, amount: '1350.00' }]);
  expect(await fetchEntries(company)).toEqual([]);
});

it('reads concepts in both languages, and employees by number, CURP or NSS', async () => {
  const { company } = await createEmployer({ employeeNumber: '0042', ...validIdentifiers });

  await importEntries(company, [
    'No. de empleado,CURP,NSS,Concepto,Fecha,Importe,Porcentaje,Total de la deuda,No. de pagos',
    '42,,,COMISION,01/01/2027,300,,,',
    `,${validIdentifiers.curp},,Union dues,02/01/2027,,1.5%,,`,
    `,,${validIdentifiers.nss},préstamo,03/01/2027,,,1000.01,3`,
  ]);

  expect(await fetchEntries(company)).toMatchObject([
    { concept: 'commission', recurrence: 'once', amount: '300.00' },
    { concept: 'unionDues', recurrence: 'recurring', percent: '1.5' },
    { concept: 'loan', recurrence: 'installments', amount: '333.34' },
  ]);
});

it('changes nothing when the same file is imported again after its period is approved', async () => {
  const { company } = await createEmployer();
  const file = [...BONUS_FILE, '1,Cuota sindical,01/01/2027,50'];
  await importEntries(company, file);
  await createPeriod(company, { status: 'approved' });

  expect(await importEntries(company, file)).toMatchObject({ newCount: 0, unchangedCount: 2 });
});

it('saves a file once when it is sent twice at the same time', async () => {
  const { company } = await createEmployer();

  await Promise.all([importEntries(company, BONUS_FILE), importEntries(company, BONUS_FILE)]);

  expect(await fetchEntries(company)).toHaveLength(1);
});

it('corrects the entry with the same employee, concept and date', async () => {
  const { company } = await createEmployer();
  await importEntries(company, BONUS_FILE);

  const result = await importEntries(company, [HEADER, '1,Bono,10/01/2027,1520']);

  expect(result.changedRows).toMatchObject([
    { amount: '1520.00', previous: { amount: '1250.00' } },
  ]);
  expect(await fetchEntries(company)).toMatchObject([
    { amount: '1520.00', totalAmount: '1520.00' },
  ]);
});

it('does not correct an entry that is paid', async () => {
  const { company } = await createEmployer();
  await importEntries(company, BONUS_FILE);
  await createPeriod(company, { status: 'approved' });

  const { body } = await sendEntryFile(company.owner, [HEADER, '1,Bono,10/01/2027,1520']);

  expect(body.errors['row 2, column Importe'].code).toBe('ENTRY_ALREADY_PAID');
});

it.each([
  ['9,,Bono,10/01/2027,5,', 'No. de empleado', 'NO_SUCH_EMPLOYEE'],
  ['1,Ana Ruiz Paz,Bono,10/01/2027,5,', 'No. de empleado', 'BELONGS_TO_OTHER_EMPLOYEE'],
  ['1,,ISR a favor,10/01/2027,5,', 'Concepto', 'UNKNOWN_CHOICE'],
  ['1,,Bono,,5,', 'Fecha', 'REQUIRED'],
  ['1,,Bono,10/01/2027,-5,', 'Importe', 'INVALID_AMOUNT'],
  ['1,,Bono,10/01/2027,,', 'Importe', 'REQUIRED'],
  ['1,,Caja de ahorro,10/01/2027,,0.15', 'Porcentaje', 'AMBIGUOUS_PERCENT_CELL'],
  ['1,,Anticipo,11/01/2027,6000.01,', 'Importe', 'DEBT_EXCEEDS_MONTHLY_WAGE'],
  ['1,,Anticipo,10/01/2027,6000,', undefined, 'REPEATED_ROW'],
])('locates the error of %s, and saves no row', async (line, column, code) => {
  const { company } = await createEmployer();
  const file = [
    'No. de empleado,Nombre,Concepto,Fecha,Importe,Porcentaje',
    '1,TREVINO SALAZAR SOFIA,Anticipo,10/01/2027,6000,',
    line,
  ];

  const { body } = await sendEntryFile(company.owner, file);

  const location = column ? `row 3, column ${column}` : `row 3, ${code}`;
  expect(Object.entries(body.errors)).toMatchObject([[location, { code }]]);
  expect(await fetchEntries(company)).toEqual([]);
});

it('reports a missing column once', async () => {
  const { company } = await createEmployer();
  const file = ['No. de empleado,Concepto,Importe', '1,Bono,5', '1,Comisión,6'];

  const { errors } = await importEntries(company, file, { dryRun: true });

  expect(errors).toMatchObject([{ row: 1, code: 'MISSING_COLUMN', parameters: { es: 'Fecha' } }]);
});

it('imports a template of which one row is filled', async () => {
  const { company } = await createEmployer();
  await createEmployee(company, { name: 'Ana Ruiz Paz' });
  const template = await getBody(company.owner.get('/payroll-entry-template?format=csv'));

  const file = template.toString().replace('Paz,,,', 'Paz,Bono,10/01/2027,75');

  expect((await importEntries(company, [file])).newRows).toMatchObject([
    { employeeName: 'Ana Ruiz Paz' },
  ]);
});

it.each(['format=csv&language=en', 'format=xlsx'])(
  'imports the export %s into another company',
  async (query) => {
    const [{ company, employee }, other] = [await createEmployer(), await createEmployer()];
    const entryFields = [
      { amount: '500', description: '=1+1', startDate: '2027-01-01' },
      { concept: 'unionDues', percent: '0.5', endDate: '2027-06-30', startDate: '2027-01-02' },
      { concept: 'loan', totalAmount: '1000.01', installmentCount: 3, startDate: '2027-01-03' },
    ];
    const expectedEntries = [];
    for (const fields of entryFields) {
      const entry = await createEntry(company, employee, fields);
      expectedEntries.push({ ...entry, id: expect.any(String), employeeId: other.employee.id });
    }

    await importEntries(
      other.company,
      await getBody(company.owner.get(`/payroll-entry-export?${query}`)),
    );

    expect(await fetchEntries(other.company)).toEqual(expectedEntries);
  },
);

it('needs payroll: write', async () => {
  const { company } = await createEmployer();
  const reader = await createMember(company, { payroll: 'read' });

  expect((await sendEntryFile(reader, BONUS_FILE, { dryRun: true })).status).toBe(403);
});
