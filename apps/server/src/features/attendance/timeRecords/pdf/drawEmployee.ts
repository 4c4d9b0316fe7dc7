import { colors, drawText } from '../../../portal/pdf/drawing';
import { formatCurp } from '../labels';
import type { EmployeeRecord, TimeRecord } from '../types';
import { body, drawSmallText, measureSmallText, PAGE_BOTTOM, type SmallText } from './layout';
import { createDayRow, createNoteRows, createTotalRow, headerRow } from './table';

const ROW_PADDING = 2;
const EMPLOYEE_GAP = 18;
/** An employee's heading with a week. With less space, the employee starts on a new page. */
const MIN_EMPLOYEE_HEIGHT = 170;

function measureRow(document: PDFKit.PDFDocument, row: SmallText[]): number {
  return Math.max(...row.map((cell) => measureSmallText(document, cell))) + 2 * ROW_PADDING;
}

function drawRow(document: PDFKit.PDFDocument, row: SmallText[], height: number): void {
  const top = document.y;
  for (const cell of row) drawSmallText(document, cell, top + ROW_PADDING);
  document.y = top + height;
}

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
    const height = measureRow(document, headerRow);
    document.rect(body.x, document.y, body.width, height).fill(colors.accentBackground);
    drawRow(document, headerRow, height);
  }

  function appendRow(row: SmallText[]): void {
    const height = measureRow(document, row);
    if (document.y + height > PAGE_BOTTOM) {
      addPage();
      drawHeading();
    }
    drawRow(document, row, height);
  }

  if (document.y + MIN_EMPLOYEE_HEIGHT > PAGE_BOTTOM) addPage();
  drawHeading();
  for (const day of days) {
    appendRow(createDayRow(day));
    createNoteRows(day).forEach(appendRow);
    drawRule(document);
  }
  appendRow(createTotalRow(days));
  document.y += EMPLOYEE_GAP;
}
