import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { createWorkbook } from '../../test/factories/workbooks';
import { readTable } from './readTable';

const columns = {
  code: { es: 'No. de empleado', en: 'Employee number', fallbacks: ['No.'] },
  surname: { es: 'Apellido', en: 'Surname' },
  amount: { es: 'Importe', en: 'Amount' },
};
const HEADER = ['No. de empleado', 'Apellido', 'Importe'];
const CSV = `${HEADER}\n1,Muñoz,400\n2,Peña,500\n`;
const EXPECTED_CELLS = [
  { code: '1', surname: 'Muñoz', amount: '400' },
  { code: '2', surname: 'Peña', amount: '500' },
];

function readContent(content) {
  return readTable(Buffer.from(content), columns);
}

async function getProblem(content) {
  return (await readContent(content).catch((error) => error)).problem;
}

describe('CSV', () => {
  it.each([
    ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(CSV.replaceAll(',', '\t'), 'utf-16')],
    ['a byte order mark', `\ufeff${CSV}`],
    ['a sep= line', `sep=;\r\n${CSV.replaceAll(',', ';')}`],
    ['mixed line ends', CSV.replace('\n', '\r\n')],
    ['a title above semicolons', `Relación de personal, enero\n\n${CSV.replaceAll(',', ';')}`],
    [
      'other spellings of the header',
      CSV.replace(`${HEADER}`, 'NUM_EMPLEADO,SURNAME ,Importe (MXN)'),
    ],
    ['empty rows, a repeated header and totals', `${CSV},,\n\n${HEADER}\nTotal general:,,$900.00`],
  ])('reads a file with %s', async (_, content) => {
    const { rows } = await readContent(content);

    expect(rows.map((row) => row.cells)).toEqual(EXPECTED_CELLS);
  });

  it('decodes a first accent that comes after 200 kB', async () => {
    const text = `${HEADER}\n${'1,Garza,400\n'.repeat(20_000)}2,Muñoz,500`;

    const { rows } = await readContent(iconv.encode(text, 'windows-1252'));

    expect(rows.at(-1).cells.surname).toBe('Muñoz');
  });

  it('splits at semicolons under a title, although every row has commas', async () => {
    const text = `Personal\n\n${HEADER.join(';')}\n${'1;Ruiz, Ana;400,50\n'.repeat(10)}`;

    const { rows } = await readContent(text);

    expect(rows[0].cells).toEqual({ code: '1', surname: 'Ruiz, Ana', amount: '400,50' });
  });

  it('numbers rows as a spreadsheet shows them', async () => {
    const table = await readContent(
      `sep=,\nTítulo\n\n${HEADER}\n1,"de la\nCruz",400\n\n2,Peña,500`,
    );

    expect(table).toMatchObject({ headerRowNumber: 3, rows: [{ rowNumber: 4 }, { rowNumber: 6 }] });
  });

  it('marks a row that an unquoted comma has shifted', async () => {
    const { rows } = await readContent(`${HEADER}\n1,Muñoz,$1,250.00\n2,Peña,500,`);

    expect(rows.map((row) => row.hasExtraCells)).toEqual([true, false]);
  });

  it('ignores a vague column name beside a specific one', async () => {
    const table = await readContent('#,Apellido,No. empleado\n1,Muñoz,1001');

    expect(table).toMatchObject({ ignoredColumns: ['#'], rows: [{ cells: { code: '1001' } }] });
  });
});

describe('XLSX', () => {
  it('finds the table on a later sheet, under a title', async () => {
    const workbook = await createWorkbook({
      Notas: [['Revisar con RH']],
      Personal: [['Relación'], [], [null, ...HEADER], [null, 7, new Date('2024-03-05'), 400.5]],
    });

    expect(await readContent(workbook)).toMatchObject({
      ignoredSheets: ['Notas'],
      rows: [{ rowNumber: 4, cells: { code: 7, surname: '2024-03-05', amount: 400.5 } }],
    });
  });

  it('names the sheets when several have the table', async () => {
    const rows = [HEADER, [1, 'Muñoz', 400]];

    const problem = await getProblem(await createWorkbook({ Activos: rows, Bajas: rows }));

    expect(problem.errors.file).toMatchObject({
      code: 'MULTIPLE_SHEETS',
      parameters: { names: 'Activos, Bajas' },
    });
  });

  it('rejects a truncated workbook', async () => {
    const workbook = await createWorkbook({ Personal: [HEADER] });

    const problem = await getProblem(workbook.subarray(0, 500));

    expect(problem.errors.file.code).toBe('UNREADABLE_SPREADSHEET');
  });
});

it.each([
  ['an empty file', '', 'EMPTY_SPREADSHEET'],
  ['a header without data rows', `${HEADER}\n,,\nTotal,,0`, 'EMPTY_SPREADSHEET'],
  ['rows without a header', '1,Muñoz,400', 'HEADER_NOT_FOUND'],
  ['two columns for one field', `${HEADER},Amount\n1,Muñoz,400,500`, 'DUPLICATE_COLUMN'],
  ['an unclosed quotation mark', CSV.replace('Muñoz', '"Muñoz'), 'UNBALANCED_QUOTE'],
  [
    'a stray quotation mark beside quoted cells',
    `${CSV}3,"El" Sol,1\n4,"Ruiz",2`,
    'UNBALANCED_QUOTE',
  ],
  ['a PDF', '%PDF-1.7\n', 'UNREADABLE_SPREADSHEET'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'UNSUPPORTED_WORKBOOK'],
])('rejects %s', async (_, content, code) => {
  expect(await getProblem(content)).toMatchObject({ status: 422, errors: { file: { code } } });
});

describe('limits', () => {
  it.each([
    ['row count', `${HEADER}\n${'1,a,1\n'.repeat(25_000)}`],
    ['line count', `${CSV}${'\n'.repeat(100_000)}3,Ruiz,600`],
    ['column count', `${CSV}${','.repeat(250)}`],
  ])('rejects a file over the %s', async (limitName, content) => {
    expect(await getProblem(content)).toMatchObject({
      status: 413,
      detail: expect.stringContaining(limitName),
    });
  });

  it.each([
    ['unpacked size', [['a'.repeat(41 * 1024 * 1024)]]],
    ['character count', Array(1000).fill(['a'.repeat(30_000)])],
  ])('rejects a small workbook over the %s', async (limitName, rows) => {
    const problem = await getProblem(await createWorkbook({ Personal: rows }));

    expect(problem).toMatchObject({ status: 413, detail: expect.stringContaining(limitName) });
  });

  it('survives a workbook whose one distant cell exhausts the heap', async () => {
    const rows = [[...Array(16_383).fill(null), 'x'], ...Array(5000).fill([1])];

    const problem = await getProblem(await createWorkbook({ Personal: rows }));

    expect(problem).toMatchObject({ status: 413, code: 'SPREADSHEET_TOO_LARGE' });
    expect((await readContent(CSV)).rows).toHaveLength(2);
  });
});
