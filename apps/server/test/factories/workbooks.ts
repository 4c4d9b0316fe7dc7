import writeXlsxFile from 'write-excel-file/node';

/** The bytes of an XLSX file that has the rows of each sheet name. */
export function createWorkbook(rowsBySheet) {
  return writeXlsxFile(
    Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yyyy' })),
  ).toBuffer();
}
