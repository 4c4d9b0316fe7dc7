import { colors, drawText } from '../../../portal/pdf/drawing';
import { formatCurp } from '../labels';
import type { EmployeeRecord, TimeRecord } from '../types';
import { body, measureRow, PAGE_BOTTOM, type TextRow } from './layout';
import { createDayRows, createTotalRow, headerRow } from './table';

const ROW_PADDING = 2;
const EMPLOYEE_GAP = 12;
/** An employee's heading with a week. With less space, the employee starts on a new page. */
const MIN_EMPLOYEE_HEIGHT = 160;
const MAX_UNBROKEN_HEIGHT = 100;

function drawRule(document: PDFKit.PDFDocument): void {
  document.moveTo(body.x, document.y).lineTo(body.x + body.width, document.y);
  document.lineWidth(0.5).stroke(colors.separator);
}

/** Every page that the table continues on repeats the employee's heading. */
export function drawEmployee(
  document: PDFKit.PDFDocument,
  record: TimeRecord,
  { employee, days }: EmployeeRecord,
  addPage: () => void,
): void {
  function drawHeading(): void {
    const details = [
      `Número de empleado: ${employee.employeeNumber}`,
      `CURP: ${formatCurp(record, employee)}`,
      `Puesto: ${employee.position ?? 'Sin capturar'}`,
    ];
    drawText(document, body, 'strong', employee.name);
    drawText(document, body, 'caption', details.join(' · '));
    const header = measureRow(document, headerRow, ROW_PADDING);
    document.rect(body.x, document.y, body.width, header.height).fill(colors.accentBackground);
    header.draw(document.y);
  }

  function reserveHeight(height: number): void {
    if (document.y + height <= PAGE_BOTTOM) return;
    addPage();
    drawHeading();
  }

  /** Keeps `rows` on one page, unless they are very many. */
  function appendRows(rows: TextRow[]): void {
    const measuredRows = rows.map((row) => measureRow(document, row, ROW_PADDING));
    const totalHeight = measuredRows.reduce((sum, { height }) => sum + height, 0);
    reserveHeight(Math.min(totalHeight, MAX_UNBROKEN_HEIGHT));
    for (const row of measuredRows) {
      reserveHeight(row.height);
      row.draw(document.y);
    }
  }

  if (document.y + MIN_EMPLOYEE_HEIGHT > PAGE_BOTTOM) addPage();
  drawHeading();
  for (const day of days) {
    appendRows(createDayRows(day));
    drawRule(document);
  }
  appendRows([createTotalRow(days)]);
  document.y += EMPLOYEE_GAP;
}
