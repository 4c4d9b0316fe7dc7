import { BusinessRuleError } from '../../errors';
import type { IdentifyingFields } from '../cfdi/agreement';
import { InvoiceFileError } from '../cfdi/errors';
import type { Invoice } from '../schemas';
import { isFinalInvoice } from '../statuses';
import type { AttachmentFormat } from './schemas';

/** Any invoice takes a file that it lacks. A final invoice's files and a stamped XML stay. */
export function canAttachFile(invoice: Invoice, format: AttachmentFormat): boolean {
  if (!invoice[`${format}Key`]) return true;
  return !isFinalInvoice(invoice) && !(format === 'xml' && invoice.isFromStampedXml);
}

export function assertCanAttachFile(invoice: Invoice, format: AttachmentFormat): void {
  if (!canAttachFile(invoice, format)) {
    const detail = `${format}Key of ${invoice.status} invoice ${invoice.id} cannot be replaced`;
    throw new BusinessRuleError('INVOICE_FILE_IS_FINAL', detail);
  }
}

/** A draft without a uuid can change its amounts when it is stamped, but not its type or parties. */
export function assertXmlFitsDraft(invoice: Invoice, xmlFields: IdentifyingFields): void {
  const fields = ['type', 'direction', 'counterpartyRfc'] as const;
  const field = fields.find((candidate) => invoice[candidate] !== xmlFields[candidate]);
  if (field && !invoice.uuid) {
    const detail = `${field} is ${xmlFields[field]} in the XML and ${invoice[field]} in the draft`;
    throw new InvoiceFileError('CFDI_DRAFT_MISMATCH', detail);
  }
}
