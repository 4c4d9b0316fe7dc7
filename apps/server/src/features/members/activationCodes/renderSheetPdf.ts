import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { Company } from '@workforce/domain/companies/schemas';
import { RateLimitError } from '@workforce/domain/errors';
import PDFDocument from 'pdfkit';
import { registerFonts } from '../../portal/pdf/fonts';
import { drawSlip, SLIP_HEIGHT, SLIP_WIDTH, type Slip } from './drawSlip';

const PAGE_MARGIN = 24;
const COLUMN_COUNT = 2;
const SLIPS_PER_PAGE = 8;

/** A sheet's request holds a database connection, and other requests need the rest. */
const MAX_CONCURRENT_SHEET_COUNT = 4;
const RETRY_AFTER_SECONDS = 5;

let concurrentSheetCount = 0;

async function drawSheet(company: Company, slips: Slip[]): Promise<Buffer> {
  const document = new PDFDocument({
    autoFirstPage: false,
    lang: 'es-MX',
    info: { Title: 'Códigos de activación', Author: company.name },
  });
  registerFonts(document);

  for (const [index, slip] of slips.entries()) {
    const indexOnPage = index % SLIPS_PER_PAGE;
    if (indexOnPage === 0) document.addPage({ size: 'LETTER', margin: 0 });

    const x = PAGE_MARGIN + (indexOnPage % COLUMN_COUNT) * SLIP_WIDTH;
    const y = PAGE_MARGIN + Math.floor(indexOnPage / COLUMN_COUNT) * SLIP_HEIGHT;
    document.save().translate(x, y);
    drawSlip(document, company, slip);
    document.restore();
    // The event loop serves other requests between slips.
    await setImmediate();
  }

  document.end();
  return buffer(document);
}

export async function renderSheetPdf(company: Company, slips: Slip[]): Promise<Buffer> {
  if (concurrentSheetCount >= MAX_CONCURRENT_SHEET_COUNT) {
    throw new RateLimitError('concurrentActivationSheets', RETRY_AFTER_SECONDS);
  }

  concurrentSheetCount++;
  return drawSheet(company, slips).finally(() => concurrentSheetCount--);
}
