import { z } from 'zod';
import { SizeLimitError } from '../errors';
import { spreadsheetMimeTypes } from '../spreadsheets/schemas';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** The only file types that the store holds. Those after `png` are exports, never uploads. */
export const fileExtensions = ['pdf', 'xml', 'jpg', 'png', 'csv', 'txt', 'xlsx', 'zip'] as const;
export type FileExtension = (typeof fileExtensions)[number];

export const mimeTypesByExtension: Record<FileExtension, string> = {
  pdf: 'application/pdf',
  xml: 'application/xml',
  jpg: 'image/jpeg',
  png: 'image/png',
  ...spreadsheetMimeTypes,
  txt: 'text/plain',
  zip: 'application/zip',
};

/** The kinds of uploaded file. A record holds at most one of each kind. */
export const uploadEntities = [
  'documents',
  'contracts',
  'taxFilings',
  'leaves',
  'invoiceXml',
  'invoicePdf',
] as const;
export type UploadEntity = (typeof uploadEntities)[number];

/** Identifies the record that a file belongs to. */
export interface UploadTarget {
  companyId: string;
  entity: UploadEntity;
  id: string;
}

/** All three are null while the record's file is missing. */
export const fileFieldsSchema = z.object({
  fileKey: z.string().nullable(),
  mime: z.string().nullable(),
  uploadedAt: z.string().nullable(),
});
export type FileFields = z.infer<typeof fileFieldsSchema>;

export const signedUrlSchema = z.object({
  /** Relative to the server's address. It needs no access token. */
  url: z.string(),
  expiresAt: z.string(),
});
export type SignedUrl = z.infer<typeof signedUrlSchema>;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new SizeLimitError('TOO_LARGE', `file exceeds ${MAX_FILE_BYTES} bytes`);
  }
}
