import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import type { OutputColumn, OutputSheet } from '../outputSheet';
import { serveTask } from './serveTask';

const cellFactories: Record<OutputColumn['type'], (value: string | undefined) => Cell> = {
  text: (value) => value,
  // An empty cell has the text format too, so that Excel keeps every digit typed into it.
  identifier: (value) => ({ type: String, value, format: '@' }),
  number: (value) => value && Number(value),
  amount: (value) => value && { value: Number(value), format: '#,##0.00' },
  date: (value) => value && { value: new Date(value), format: 'dd/mm/yyyy' },
};

function writeXlsx({ name, titles = [], columns, rows }: OutputSheet): Promise<Buffer> {
  const titleRows: Cell[][] = titles.map((value) => [{ value, fontWeight: 'bold' }]);
  const header: Cell[] = columns.map(({ label }) => ({ value: label, fontWeight: 'bold' }));
  const body = rows.map((row) =>
    columns.map(({ type }, index) => cellFactories[type](row[index] ?? undefined)),
  );
  return writeXlsxFile([...titleRows, header, ...body], {
    sheet: name,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: titles.length + 1,
  }).toBuffer();
}

serveTask(writeXlsx);
