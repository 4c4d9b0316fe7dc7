import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  createLines,
  createSantanderFile,
  fileCreatorsByLayout,
} from '../../../../test/factories/statementFiles';
import { createWorkbook } from '../../../../test/factories/workbooks';
import { readStatement } from './readStatement';

const TODAY = '2027-01-12';
const HEADER = 'Fecha,Descripción,Depósitos,Retiros,Saldo';

const lines = createLines(
  [
    ['2026-11-03', '5100.25', 'DEPÓSITO MUÑOZ'],
    ['2026-11-03', '-1084.00', 'PAGO'],
    ['2026-11-03', '-1084.00', 'PAGO'],
    ['2026-11-17', '-7900.00', 'RENTA'],
  ],
  '1000.00',
);
const expectedLines = [
  {
    date: '2026-11-03',
    amount: '5100.25',
    balance: '6100.25',
    description: expect.stringMatching(/^DEPÓSITO MUÑOZ/),
  },
  { date: '2026-11-03', amount: '-1084.00', balance: '5016.25' },
  { date: '2026-11-03', amount: '-1084.00', balance: '3932.25' },
  { date: '2026-11-17', amount: '-7900.00', balance: '-3967.75' },
];

function readRows(rows: string[]) {
  return readStatement(Buffer.from(rows.join('\n')), TODAY);
}

/** The cells that Excel makes of a file: dates, numbers without leading zeros, and text. */
function openInExcel(file: Buffer) {
  const text = file.toString(file.toString().includes('\ufffd') ? 'latin1' : 'utf8');
  const { data } = Papa.parse<string[]>(text, { delimiter: text.includes('\t') ? '\t' : ',' });
  const columnCount = Math.max(...data.map((cells) => cells.length));
  return data.map((cells) =>
    Array.from({ length: columnCount }, (_, index) => {
      const cell = cells[index] ?? '';
      const [, day, month, year] = /^(\d\d)[/-](\d\d)[/-](?:20)?(\d\d)$/.exec(cell) ?? [];
      if (day) return new Date(`20${year}-${month}-${day}`);
      return /^'?-?\$?\d[\d,.]*'?$/.test(cell) ? Number(cell.replace(/[$,']/g, '')) : cell;
    }),
  );
}

describe.each(Object.entries(fileCreatorsByLayout))('%s', (_, createFile) => {
  it('reads the export, oldest first and with a balance on each line', async () => {
    const statement = await readStatement(createFile(lines), TODAY);

    expect(statement).toMatchObject({ lines: expectedLines, report: { errors: [], warnings: [] } });
  });

  it('reads it after Excel saved it as XLSX', async () => {
    const workbook = await createWorkbook({ Hoja1: openInExcel(createFile(lines)) });

    expect((await readStatement(workbook, TODAY)).lines).toMatchObject(expectedLines);
  });

  it('reads it after Excel saved it as CSV with semicolons and decimal commas', async () => {
    const rows = openInExcel(createFile(lines)).map((cells) =>
      cells.map((cell) =>
        cell instanceof Date
          ? cell.toLocaleDateString('es-MX', { timeZone: 'UTC' })
          : cell.toLocaleString('es-ES', { useGrouping: false }),
      ),
    );
    const file = Buffer.from(Papa.unparse(rows, { delimiter: ';' }), 'latin1');

    expect((await readStatement(file, TODAY)).lines).toMatchObject(expectedLines);
  });
});

it("keeps a name with unquoted commas in the details of Santander's line", async () => {
  const file = createSantanderFile(
    createLines([['2026-11-03', '1250.50', 'ABONO SPEI', 'PEREZ, LOPEZ, Y CIA']]),
  );

  const statement = await readStatement(Buffer.concat([file, Buffer.from('LIQUIDADO')]), TODAY);

  expect(statement.lines).toMatchObject([
    { amount: '1250.50', details: 'PEREZ LOPEZ Y CIA LIQUIDADO' },
  ]);
});

it("reports an empty amount in Santander's layout", async () => {
  const file = createSantanderFile([{ ...lines[0], amount: '' }]);

  expect((await readStatement(file, TODAY)).report.errors).toMatchObject([
    { column: 'Importe', code: 'REQUIRED' },
  ]);
});

it('infers from the running balance that one day is newest first', async () => {
  const statement = await readRows([
    HEADER,
    '03/11/2026,B,-,30.00,120.00',
    '03/11/2026,A,50.00,-,150.00',
  ]);

  expect(statement.lines).toMatchObject([{ description: 'A' }, { description: 'B' }]);
});

it('reads charges that are written as negative numbers', async () => {
  const statement = await readRows([
    HEADER,
    '03/11/2026,A,,-$30.00,70.00',
    '04/11/2026,B,$ -,($80.00),(10.00)',
  ]);

  expect(statement.lines).toMatchObject([
    { amount: '-30.00' },
    { amount: '-80.00', balance: '-10.00' },
  ]);
});

it('skips totals and notes under the table', async () => {
  const statement = await readRows([
    HEADER,
    '03/11/2026,A,50.00,-,150.00',
    'Total,,50.00,0.00,',
    'Documento informativo',
  ]);

  expect(statement).toMatchObject({ lines: [{ amount: '50.00' }], report: { errors: [] } });
});

it('warns of a balance that shows a missing row', async () => {
  const { report } = await readRows([
    HEADER,
    '03/11/2026,A,50.00,-,150.00',
    '05/11/2026,C,10.00,-,900.00',
  ]);

  expect(report.warnings).toMatchObject([{ row: 3, column: 'Saldo', code: 'BALANCE_GAP' }]);
});

it.each([
  ['31/02/2026,A,50.00,-,150.00', 'Fecha', 'UNREADABLE_DATE'],
  [',A,50.00,-,150.00', 'Fecha', 'UNREADABLE_DATE'],
  ['11/17/2026,A,50.00,-,150.00', 'Fecha', 'MONTH_FIRST_DATE'],
  ['03/11/2027,A,50.00,-,150.00', 'Fecha', 'FUTURE_STATEMENT_DATE'],
  ['03/11/2026,A,cincuenta,-,150.00', 'Depósitos', 'INVALID_AMOUNT'],
  ['03/11/2026,A,-,1.250,150.00', 'Retiros', 'AMBIGUOUS_AMOUNT'],
  ['03/11/2026,A,50.00,-,1e40', 'Saldo', 'INVALID_AMOUNT'],
  ['03/11/2026,A,50.00,20.00,150.00', undefined, 'DEPOSIT_AND_CHARGE'],
  ['03/11/2026,A,-,1,250.00,150.00', undefined, 'EXTRA_CELLS'],
])('reports the row %j at column %s as %s', async (row, column, code) => {
  expect((await readRows([HEADER, row])).report.errors).toMatchObject([{ row: 2, column, code }]);
});

it('reports the dates that Excel read month first', async () => {
  const workbook = await createWorkbook({
    Hoja1: [
      HEADER.split(','),
      [new Date('2026-03-11'), 'A', 50, null, 150],
      ['17/11/2026', 'B', 10, null, 160],
    ],
  });

  expect((await readStatement(workbook, TODAY)).report.errors).toMatchObject([
    { row: 2, code: 'SWAPPED_DATE' },
  ]);
});

it.each([
  [['2026-03-11', '2026-05-11'], 'SWAPPED_DATE'],
  [['2026-03-11'], 'SWAPPED_DATE'],
  [['2027-05-01'], 'SWAPPED_DATE'],
  [['2026-11-03', '2026-11-05'], undefined],
  [['2026-03-10', '2026-03-11'], undefined],
  [['2026-11-03'], undefined],
  [['2027-01-05'], undefined],
])('gives a workbook with only the date cells %j the error %s', async (dates, code) => {
  const rows = dates.map((date) => [new Date(date), 'A', 50]);
  const workbook = await createWorkbook({ Hoja1: [HEADER.split(','), ...rows] });

  expect((await readStatement(workbook, TODAY)).report.errors[0]?.code).toBe(code);
});

it('reads year-first dates in a CSV file as they are written', async () => {
  expect((await readRows([HEADER, '2026-03-11,A,50.00'])).lines).toMatchObject([
    { date: '2026-03-11' },
  ]);
});

it.each(['BBVA', 'Santander'])(
  'keeps the quotation marks in an unquoted cell of %s',
  async (layout) => {
    const file = fileCreatorsByLayout[layout](
      lines.map((line) => ({ ...line, description: '"EL SOL" SA' })),
    );

    expect((await readStatement(file, TODAY)).lines).toMatchObject(
      lines.map(({ amount }) => ({ amount, description: '"EL SOL" SA' })),
    );
  },
);

it('names a column that the file lacks', async () => {
  await expect(readRows(['Fecha,Descripción,Depósitos', '03/11/2026,A,50.00'])).rejects.toThrow(
    'has no column Retiros',
  );
});
