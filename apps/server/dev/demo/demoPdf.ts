import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { mimeTypesByExtension } from '@workforce/domain/files/schemas';
import PDFDocument from 'pdfkit';
import type { CompanyContext } from '../../src/database/context';
import { replaceScan, type ScanTable } from '../../src/features/files/repository';
import { saveFile } from '../../src/features/files/service';
import type { Services } from '../../src/services';

export interface SeedContext extends CompanyContext {
  services: Services;
}

export function renderDemoPdf(title: string, subject: string): Promise<Buffer> {
  const document = new PDFDocument({ size: 'LETTER' });
  document.fontSize(26).text(title).moveDown();
  document.fontSize(18).text(subject).moveDown();
  document.fontSize(14).text('Documento de demostración, sin validez oficial.').end();
  return buffer(document);
}

export async function attachPdf(
  context: SeedContext,
  record: { entity: ScanTable; id: string },
  content: Buffer,
): Promise<void> {
  const target = { ...record, companyId: context.companyId };
  const file = { ...target, id: randomUUID(), extension: 'pdf' } as const;
  const fileKey = await saveFile(context.services, file, content);
  await replaceScan(context, record.entity, record.id, { fileKey, mime: mimeTypesByExtension.pdf });
}
