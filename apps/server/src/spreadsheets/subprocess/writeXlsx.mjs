import writeXlsxFile from 'write-excel-file/node';
import { serveTask } from './serveTask.mjs';

const cellFactories = {
  text: (value) => value,
  // An empty cell has the text format too, so that Excel keeps every digit typed into it.
  identifier: (value) => ({ type: String, value, format: '@' }),
  number: (value) => value && Number(value),
  amount: (value) => value && { value: Number(value), format: '#,##0.00' },
  date: (value) => value && { value: new Date(value), format: 'dd/mm/yyyy' },
};

/** @param {import('../writeSpreadsheet').OutputSheet} sheet */
function writeXlsx({ name, columns, rows }) {
  const header = columns.map(({ label }) => ({ value: label, fontWeight: 'bold' }));
  const body = rows.map((row) => columns.map(({ type }, index) => cellFactories[type](row[index])));
  return writeXlsxFile([header, ...body], {
    sheet: name,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}

serveTask(writeXlsx);
