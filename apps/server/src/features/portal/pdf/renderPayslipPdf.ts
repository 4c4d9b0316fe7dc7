import { setImmediate } from 'node:timers/promises';
import type { Payslip } from '@workforce/domain/portal/schemas';
import PDFDocument from 'pdfkit';
import { drawPayslip } from './drawPayslip';
import { registerFonts } from './fonts';

/** Always in Spanish, because it is a Mexican labor document. */
export async function* renderPayslipPdf(
  payslips: Iterable<Payslip> | AsyncIterable<Payslip>,
  info: { Title: string; Author: string },
): AsyncGenerator<Buffer> {
  const document = new PDFDocument({ autoFirstPage: false, lang: 'es-MX', info });
  registerFonts(document);

  for await (const payslip of payslips) {
    drawPayslip(document, payslip);
    // The pages that pdfkit has finished. The event loop serves other requests between payslips.
    const finishedPages = document.read() as Buffer | null;
    if (finishedPages) yield finishedPages;
    await setImmediate();
  }
  document.end();
  yield* document as AsyncIterable<Buffer>;
}
