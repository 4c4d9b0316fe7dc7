import {
  uploadEntitiesByFormat,
  type AttachmentFormat,
} from '@workforce/domain/invoices/attachments/schemas';
import type { InvoiceSummary } from '@workforce/domain/invoices/schemas';
import type { FileRecord } from '../../files/fileRecord';
import { formatFolio } from '../formatFolio';

export function getAttachmentRecord(invoice: InvoiceSummary, format: AttachmentFormat): FileRecord {
  return {
    entity: uploadEntitiesByFormat[format],
    id: invoice.id,
    fileKey: invoice[`${format}Key`],
  };
}

/** The same for both files, so that an import pairs them. */
export function formatAttachmentTitle(invoice: InvoiceSummary): string {
  return [formatFolio(invoice), invoice.counterpartyName].filter(Boolean).join(' ');
}
