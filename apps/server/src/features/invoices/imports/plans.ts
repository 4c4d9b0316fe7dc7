import { findXmlMismatch } from '@workforce/domain/invoices/cfdi/agreement';
import type { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import type { FileResult, FileStatus } from '@workforce/domain/invoices/imports/schemas';
import { isFinalInvoice } from '@workforce/domain/invoices/statuses';
import type { ImportDocument } from './documents';
import type { IndexedInvoice, InvoiceIndex } from './invoiceIndex';

/** What importing a document does. */
export interface DocumentPlan {
  document: ImportDocument;
  status: FileStatus;
  /** Undefined if the document becomes a new invoice. */
  existingInvoice?: IndexedInvoice;
  /** Those of the document's files that the invoice takes. */
  xmlKey?: string;
  pdfKey?: string;
  error?: InvoiceFileError;
}

/** A stamped XML replaces an unstamped one, except in a final invoice. */
function acceptsXml(invoice: IndexedInvoice, { fields }: ImportDocument): boolean {
  if (!fields.isFromStampedXml) return false;
  return !invoice.xmlKey || !(invoice.isFromStampedXml || isFinalInvoice(invoice));
}

/** Ignores the other documents of the batch. */
export function planDocument(index: InvoiceIndex, document: ImportDocument): DocumentPlan {
  const { fields, xml, pdf } = document;
  const existingInvoice = index.findInvoice(document);
  if (!existingInvoice) {
    const status = fields.uuid ? 'imported' : 'draft';
    return { document, status, xmlKey: xml.key, pdfKey: pdf?.key };
  }

  const xmlKey = acceptsXml(existingInvoice, document) ? xml.key : undefined;
  const error = findXmlMismatch(existingInvoice, fields);
  if (error && xmlKey) return { document, status: 'rejected', existingInvoice, error };

  const pdfKey = error || existingInvoice.pdfKey ? undefined : pdf?.key;
  const status = xmlKey || pdfKey ? 'attached' : 'duplicate';
  return { document, status, existingInvoice, xmlKey, pdfKey };
}

export function isWrite({ xmlKey, pdfKey }: DocumentPlan): boolean {
  return Boolean(xmlKey ?? pdfKey);
}

function predictInvoice(plan: DocumentPlan): IndexedInvoice {
  const { document, existingInvoice, xmlKey, pdfKey } = plan;
  const { id, contentHash } = existingInvoice ?? document;
  return {
    ...(existingInvoice && !xmlKey ? existingInvoice : document.fields),
    id,
    contentHash,
    xmlKey: xmlKey ?? existingInvoice?.xmlKey ?? null,
    pdfKey: pdfKey ?? existingInvoice?.pdfKey ?? null,
  };
}

/** Each plan assumes the earlier ones, whose effects it adds to `index`. */
export function planDocuments(index: InvoiceIndex, documents: ImportDocument[]): DocumentPlan[] {
  return documents.map((document) => {
    const plan = planDocument(index, document);
    if (isWrite(plan)) index.setInvoice(predictInvoice(plan));
    return plan;
  });
}

/** A result that `createReport` has yet to check for substitutions. */
export interface BatchResult extends FileResult {
  replacedUuids?: string[];
}

export function mapPlanToResult(plan: DocumentPlan): BatchResult {
  const { document, status, existingInvoice, error = document.pdfError } = plan;
  const { type, direction, folio, counterpartyName, issueDate, currency, total } = document.fields;
  const isInForce = document.fields.uuid && existingInvoice?.status !== 'cancelled';
  return {
    name: document.name,
    status,
    ...error?.description,
    invoiceId: (existingInvoice ?? document).id,
    invoice: { type, direction, folio, counterpartyName, issueDate, currency, total },
    replacedUuids: isInForce && status !== 'rejected' ? document.replacedUuids : [],
  };
}
