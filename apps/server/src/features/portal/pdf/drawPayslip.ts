import type { Payslip } from '@workforce/domain/portal/schemas';
import {
  colors,
  drawColumns,
  drawLine,
  drawSeparator,
  drawSideBySide,
  drawText,
  measureText,
  type Column,
} from './drawing';
import { drawItemTable } from './drawItemTable';
import { formatMoney } from './formatting';
import { listItemRows } from './itemRows';
import { body, PAGE_BOTTOM, PAGE_TOP, type ReserveHeight } from './layout';
import {
  formatAcknowledgment,
  formatPeriod,
  getFields,
  getTitle,
  listNotes,
} from './payslipContent';

/** The third is as wide as a CURP. */
const fieldColumns: Column[] = [
  { x: body.x, width: 110 },
  { x: body.x + 120, width: 110 },
  { x: body.x + 240, width: 150 },
  { x: body.x + 400, width: 116 },
];
/** Of the net pay, the signature and the notes. */
const CLOSING_HEIGHT = 145;

function addPage(document: PDFKit.PDFDocument): void {
  document.addPage({ size: 'LETTER', margin: 0 });
  document.y = PAGE_TOP;
}

function drawFields(document: PDFKit.PDFDocument, fields: [string, string | null][]): void {
  for (let start = 0; start < fields.length; start += fieldColumns.length) {
    document.y += 2;
    const drawParts = fieldColumns.map((column, index) => () => {
      const field = fields[start + index];
      if (!field) return;
      drawText(document, column, 'caption', field[0]);
      drawText(document, column, 'body', field[1] ?? '—');
    });
    drawSideBySide(document, drawParts);
  }
}

function drawHeader(document: PDFKit.PDFDocument, payslip: Payslip): void {
  const { employerName, employerRfc, employerReg } = payslip;
  drawLine(document, body, 'title', getTitle(payslip));
  document.y += 7;
  drawLine(document, body, 'strong', formatPeriod(payslip), 'right');
  document.y += 18;
  drawText(document, body, 'strong', employerName);
  drawText(document, body, 'caption', `RFC ${employerRfc} · Registro patronal ${employerReg}`);
  document.y += 4;
  drawSeparator(document, body);

  drawText(document, body, 'name', payslip.employeeName);
  drawFields(document, Object.entries(getFields(payslip)));
}

function drawSignatureLine(document: PDFKit.PDFDocument, column: Column): void {
  document.y += 42;
  drawSeparator(document, column, colors.secondaryText);
  drawText(document, column, 'caption', 'Firma de la persona trabajadora', 'center');
}

function drawNetPay(document: PDFKit.PDFDocument, { x, width }: Column, net: string): void {
  const padding = 10;
  const textColumn = { x, width: width - padding };
  document.roundedRect(x, document.y, width, 50, 6).fill(colors.accentBackground);
  document.y += padding;
  drawText(document, textColumn, 'heading', 'NETO A PAGAR', 'right');
  drawText(document, textColumn, 'title', formatMoney(net), 'right');
}

function drawClosing(
  document: PDFKit.PDFDocument,
  payslip: Payslip,
  reserveHeight: ReserveHeight,
): void {
  const acknowledgment = formatAcknowledgment(payslip);
  reserveHeight(CLOSING_HEIGHT + measureText(document, body, 'body', acknowledgment));
  document.y += 12;
  drawText(document, body, 'body', acknowledgment);
  document.y += 8;
  drawColumns(document, body, [drawSignatureLine, drawNetPay], (drawPart, column) =>
    drawPart(document, column, payslip.net),
  );
  document.y += 12;
  for (const note of listNotes(payslip)) drawText(document, body, 'caption', note);
}

/** Starts on a new page. A further page names the employee, so that it stands by itself. */
export function drawPayslip(document: PDFKit.PDFDocument, payslip: Payslip): void {
  function reserveHeight(height: number): void {
    if (document.y + height <= PAGE_BOTTOM) return;
    addPage(document);
    const texts = [
      `${getTitle(payslip)} (continuación)`,
      payslip.employeeName,
      formatPeriod(payslip),
    ];
    drawText(document, body, 'caption', texts.join(' · '));
    drawSeparator(document, body);
  }

  addPage(document);
  drawHeader(document, payslip);
  drawItemTable(document, listItemRows(payslip), reserveHeight);
  drawClosing(document, payslip, reserveHeight);
}
