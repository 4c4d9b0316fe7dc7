import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import { drawSeparator } from '../../../portal/pdf/drawing';
import { registerFonts } from '../../../portal/pdf/fonts';
import type { TimeRecord } from '../types';
import { drawEmployee } from './drawEmployee';
import { drawSummary, formatGeneration, formatRange, TITLE } from './drawSummary';
import { body, drawSmallText, PAGE_BOTTOM, PAGE_SIZE, PAGE_TOP } from './layout';

/** Each page identifies the employer, so that it stands by itself when printed. */
function drawPageHeader(document: PDFKit.PDFDocument, record: TimeRecord): void {
  const { name, rfc, employerReg } = record.company;
  const employer = `${name} · RFC ${rfc} · Registro patronal ${employerReg}`;
  const scope = [TITLE, record.plantName, formatRange(record)].filter(Boolean).join(' · ');
  drawSmallText(document, { style: 'bold', value: employer }, PAGE_TOP);
  drawSmallText(document, { style: 'secondary', value: scope }, document.y);
  document.y += 3;
  drawSeparator(document, body);
}

export async function* renderTimeRecordPdf(record: TimeRecord): AsyncGenerator<Buffer> {
  const info = { Title: TITLE, Author: record.company.name };
  const document = new PDFDocument({ autoFirstPage: false, lang: 'es-MX', info });
  registerFonts(document);
  let pageNumber = 0;

  function addPage(): void {
    document.addPage({ size: PAGE_SIZE, margin: 0 });
    pageNumber += 1;
    const value = `Generado el ${formatGeneration(record)} · Página ${pageNumber}`;
    const footerTop = PAGE_BOTTOM + 8;
    drawSmallText(document, { style: 'secondary', align: 'right', value }, footerTop);
    document.y = PAGE_TOP;
    if (pageNumber > 1) drawPageHeader(document, record);
  }

  addPage();
  drawSummary(document, record);
  addPage();
  for await (const employeeRecord of record.employeeRecords) {
    drawEmployee(document, record, employeeRecord, addPage);
    // The pages that pdfkit has finished. The event loop serves other requests between employees.
    const finishedPages = document.read() as Buffer | null;
    if (finishedPages) yield finishedPages;
    await setImmediate();
  }

  const endMarkTop = Math.min(document.y, PAGE_BOTTOM);
  drawSmallText(document, { style: 'bold', value: 'Fin del registro.' }, endMarkTop);
  document.end();
  yield* document as AsyncIterable<Buffer>;
}
