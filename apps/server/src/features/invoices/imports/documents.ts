import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '@workforce/domain/files/schemas';
import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import { mapCfdiToInvoice } from '@workforce/domain/invoices/cfdi/mapCfdiToInvoice';
import type { CfdiInvoice } from '@workforce/domain/invoices/cfdi/types';
import type { FileResult } from '@workforce/domain/invoices/imports/schemas';
import { formatFileKey } from '../../files/service';
import { hashContent } from '../cfdi/hashContent';
import { readCfdi } from '../cfdi/readCfdi';
import type { DocumentFile } from './documentFiles';
import { sanitizeFileName, PDF_SIGNATURE, type SourceFile } from './sourceFiles';

/** The files that are expected among invoices, and need no action. */
const SKIP_CODES = ['CFDI_IS_PAYROLL', 'CFDI_IS_TRANSFER', 'PDF_WITHOUT_XML', 'NOT_AN_XML_FILE'];

export interface ImportingCompany {
  id: string;
  rfc: string;
}

/** A valid CFDI of the company, not yet saved. */
export interface ImportDocument extends CfdiInvoice {
  name: string;
  /** Of its files, and of its invoice if that is new. */
  id: string;
  contentHash: string;
  xml: DocumentFile;
  pdf?: DocumentFile;
  /** Why the PDF of the same name is left out. */
  pdfError?: InvoiceFileError;
}

function assertIsXml({ extension }: SourceFile): void {
  if (extension === 'xml') return;
  if (extension === 'pdf') throw new InvoiceFileError('PDF_WITHOUT_XML', 'no XML has its name');
  if (extension === 'zip') throw new InvoiceFileError('NESTED_ZIP', 'the entry is a ZIP');
  throw new InvoiceFileError('NOT_AN_XML_FILE', `the extension is ${extension}, not xml`);
}

function readLimitedContent({ byteCount, readContent }: SourceFile): Promise<Buffer> {
  if (byteCount > MAX_FILE_BYTES) {
    throw new InvoiceFileError('TOO_LARGE', `file exceeds ${MAX_FILE_BYTES} bytes`);
  }
  return readContent();
}

async function readPdf(
  file: SourceFile,
  key: string,
): Promise<Pick<ImportDocument, 'pdf' | 'pdfError'>> {
  try {
    const content = await readLimitedContent(file);
    if (content.indexOf(PDF_SIGNATURE) !== 0) throw new Error('the content is not a PDF');
    return { pdf: { key, content } };
  } catch (error) {
    return { pdfError: new InvoiceFileError('PDF_NOT_ATTACHED', (error as Error).message) };
  }
}

/** Returns the file's result instead, if it is not a valid CFDI of `company`. */
export async function readDocument(
  file: SourceFile,
  company: ImportingCompany,
): Promise<ImportDocument | FileResult> {
  const name = sanitizeFileName(file.name);
  const reference = { companyId: company.id, entity: 'invoices', id: randomUUID() };
  try {
    assertIsXml(file);
    const content = await readLimitedContent(file);
    const cfdi = await readCfdi(content);
    return {
      // V8 keeps a file's whole text while any substring of it lives. A copy lets the text go.
      ...structuredClone(mapCfdiToInvoice(cfdi, company.rfc)),
      name,
      id: reference.id,
      contentHash: hashContent(cfdi),
      xml: { key: formatFileKey({ ...reference, extension: 'xml' }), content },
      ...(file.pdf && (await readPdf(file.pdf, formatFileKey({ ...reference, extension: 'pdf' })))),
    };
  } catch (error) {
    if (!(error instanceof InvoiceFileError)) throw error;
    const status = SKIP_CODES.includes(error.description.code) ? 'skipped' : 'rejected';
    return { name, status, ...structuredClone(error.description) };
  }
}

export function isDocument(item: ImportDocument | FileResult): item is ImportDocument {
  return 'fields' in item;
}
