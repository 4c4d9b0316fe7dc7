import type { Entity } from '@workforce/domain/entities';
import type { FileFields, UploadEntity } from '@workforce/domain/files/schemas';

/** A record of the selected company that holds an uploaded file. */
export interface FileRecord extends Pick<FileFields, 'fileKey'> {
  entity: UploadEntity;
  id: string;
}

/** An invoice's two files share its id. */
export function formatUploadId({ entity, id }: FileRecord): string {
  return `${entity}/${id}`;
}

/** `path` is the parent of the routes `upload-url` and `download-url`. */
export const locationsByEntity = {
  documents: { table: 'documents', path: 'documents/{id}' },
  contracts: { table: 'contracts', path: 'contracts/{id}' },
  taxFilings: { table: 'tax_filings', path: 'tax-filings/{id}' },
  leaves: { table: 'leaves', path: 'leaves/{id}' },
  invoiceXml: { table: 'invoices', path: 'invoices/{id}/xml' },
  invoicePdf: { table: 'invoices', path: 'invoices/{id}/pdf' },
} as const satisfies Record<UploadEntity, { table: Entity; path: string }>;
