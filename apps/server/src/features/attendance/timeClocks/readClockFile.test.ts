import { clockLayouts } from '@workforce/domain/attendance/timeClocks/schemas';
import iconv from 'iconv-lite';
import { expect, it } from 'vitest';
import { generateTimeClockFile } from '../../../../dev/generateTimeClockFile';
import { createWorkbook } from '../../../../test/factories/workbooks';
import { readClockFile } from './readClockFile';

const AT = Date.parse('2026-09-27T10:02:00-06:00');

function readFile(content, options = {}) {
  const defaults = { timeZone: 'America/Monterrey', today: '2027-01-12' };
  return readClockFile(Buffer.from(content), { ...defaults, ...options });
}

function createFileProblem(code) {
  return { problem: { status: 422, errors: { file: { code } } } };
}

it.each(clockLayouts)('recognizes the layout %s', async (layout) => {
  const rows = [{ userId: '123456789', time: '2026-09-27 10:02:00' }];

  expect(await readFile(generateTimeClockFile(layout, rows))).toMatchObject({
    layout,
    punches: [{ clockUserId: '123456789', at: AT }],
  });
});

it('reads a generic header in capitals', async () => {
  const file = generateTimeClockFile('genericUsb', [{ userId: '7', time: '2026-09-27 10:02:00' }]);

  expect(await readFile(file.toUpperCase())).toMatchObject({ punches: [{ at: AT }] });
});

it('reads a Spanish export that Excel saved with a title, semicolons and the day first', async () => {
  const text = "Informe;;\r\n\r\nID DE PERSONA;NOMBRE;HORA\r\n'07;Muñoz;27/09/2026 10:02 a. m.\r\n";

  expect(await readFile(iconv.encode(text, 'windows-1252'))).toMatchObject({
    dateOrder: 'dayFirst',
    punches: [{ clockUserId: '07', name: 'Muñoz', at: AT }],
  });
});

it("reads the time of a workbook's date cell", async () => {
  const rows = [
    ['Person ID', 'Time'],
    [7, new Date('2026-09-27T10:02:00Z')],
  ];

  const { punches } = await readFile(await createWorkbook({ Report: rows }));

  expect(punches).toMatchObject([{ clockUserId: '7', at: AT }]);
});

it('rejects a workbook in which Excel converted only some dates', async () => {
  const rows = [
    ['Person ID', 'Time'],
    [7, new Date('2026-10-09T10:02:00Z')],
    [7, '9/27/2026 10:02'],
  ];

  await expect(readFile(await createWorkbook({ Report: rows }))).rejects.toMatchObject(
    createFileProblem('PARTLY_CONVERTED_DATES'),
  );
});

it('reports a damaged first row of a file without a header', async () => {
  const { report } = await readFile('7\t2026-09-\t1\t0\t1\t0\n7\t2026-09-27 10:02:00\t1\t0\t1\t0');

  expect(report.errors).toMatchObject([{ row: 1, column: 'B', code: 'UNREADABLE_TIMESTAMP' }]);
});

it('warns of a row without a user', async () => {
  const { report } = await readFile('Person ID,Time\n,2026-09-27 10:02');

  expect(report).toMatchObject({ errors: [], warnings: [{ row: 2, code: 'PUNCH_WITHOUT_USER' }] });
});

it('rejects a file of another kind', async () => {
  await expect(readFile('Nombre,Salario\nSofía,400')).rejects.toMatchObject(
    createFileProblem('UNKNOWN_CLOCK_LAYOUT'),
  );
});

it('rejects a file of over 200,000 rows', async () => {
  await expect(readFile('7\n'.repeat(200_001))).rejects.toMatchObject({
    problem: { status: 413, code: 'TOO_MANY_ROWS' },
  });
});
