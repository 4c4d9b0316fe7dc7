import { mimeTypesByExtension, type UploadEntity } from '@workforce/domain/files/schemas';
import { readInvoicePdf, readInvoiceXml } from '../invoices/attachments/uploadReaders';
import type { UploadReader } from './acceptedUpload';
import { detectFileType } from './fileType';
import { replaceScan, type ScanTable } from './repository';

function createScanReader(table: ScanTable): UploadReader {
  return async (body, id) => {
    const file = await detectFileType(body, ['pdf', 'jpg', 'png']);
    const mime = mimeTypesByExtension[file.extension];
    return {
      ...file,
      replaceFileKey: (context, fileKey) => replaceScan(context, table, id, { fileKey, mime }),
    };
  };
}

export const readersByEntity: Record<UploadEntity, UploadReader> = {
  documents: createScanReader('documents'),
  contracts: createScanReader('contracts'),
  taxFilings: createScanReader('taxFilings'),
  leaves: createScanReader('leaves'),
  invoiceXml: readInvoiceXml,
  invoicePdf: readInvoicePdf,
};
