import { buffer } from 'node:stream/consumers';
import type { Payslip } from '@workforce/domain/portal/schemas';
import PDFDocument from 'pdfkit';
import {
  colors,
  drawAmountRow,
  drawColumns,
  drawSeparator,
  drawText,
  type Column,
} from './drawing';
import { registerFonts } from './fonts';
import { formatMoney } from './formatting';
import {
  getDeductionsTable,
  getEarningsTable,
  listFieldGroups,
  listNotes,
  type ConceptTable,
  type FieldGroup,
} from './payslipContent';

const LETTER_WIDTH = 612;
const margins = { top: 40, bottom: 24, left: 48, right: 48 };
const body: Column = { x: margins.left, width: LETTER_WIDTH - margins.left - margins.right };

function drawHeading(document: PDFKit.PDFDocument, column: Column, heading: string): void {
  document.y += 8;
  drawText(document, column, 'heading', heading.toUpperCase());
  drawSeparator(document, column);
}

function drawFieldGroup(document: PDFKit.PDFDocument, { heading, name, rows }: FieldGroup): void {
  drawHeading(document, body, heading);
  drawText(document, body, 'name', name);
  for (const row of rows) {
    document.y += 2;
    drawColumns(document, body, Object.entries(row), ([label, value], column) => {
      drawText(document, column, 'caption', label);
      drawText(document, column, 'body', value ?? '—');
    });
  }
}

function drawConceptTables(document: PDFKit.PDFDocument, tables: ConceptTable[]): void {
  drawColumns(document, body, tables, ({ heading, concepts }, column) => {
    drawHeading(document, column, heading);
    for (const concept of concepts) {
      drawAmountRow(document, column, 'body', concept);
      for (const detail of concept.details) drawAmountRow(document, column, 'caption', detail);
      document.y += 4;
    }
  });
  drawColumns(document, body, tables, ({ total }, column) => {
    drawSeparator(document, column);
    drawAmountRow(document, column, 'strong', total);
  });
}

function drawSignatureLine(document: PDFKit.PDFDocument, column: Column): void {
  document.y += 34;
  drawSeparator(document, column, colors.secondaryText);
  drawText(document, column, 'caption', 'Firma de recibido', 'center');
}

function drawNetPay(document: PDFKit.PDFDocument, { x, width }: Column, net: string): void {
  const padding = 10;
  const textColumn = { x, width: width - padding };
  document.roundedRect(x, document.y, width, 50, 6).fill(colors.accentBackground);
  document.y += padding;
  drawText(document, textColumn, 'heading', 'NETO A PAGAR', 'right');
  drawText(document, textColumn, 'title', formatMoney(net), 'right');
}

/** Always in Spanish, because it is a Mexican labor document. */
export function renderPayslipPdf(payslip: Payslip): Promise<Buffer> {
  const title = 'Recibo de nómina';
  const info = { Title: `${title}: ${payslip.employeeName}`, Author: payslip.employerName };
  const document = new PDFDocument({ size: 'LETTER', margins, lang: 'es-MX', info });
  registerFonts(document);

  drawText(document, body, 'title', title);
  for (const group of listFieldGroups(payslip)) drawFieldGroup(document, group);
  drawConceptTables(document, [getEarningsTable(payslip), getDeductionsTable(payslip)]);
  document.y += 8;
  drawColumns(document, body, [drawSignatureLine, drawNetPay], (drawPart, column) =>
    drawPart(document, column, payslip.net),
  );
  document.y += 12;
  for (const note of listNotes(payslip)) drawText(document, body, 'caption', note);

  document.end();
  return buffer(document);
}
