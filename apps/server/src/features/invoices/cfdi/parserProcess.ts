// The child process of `readCfdi`.
import { InvoiceFileError } from '@workforce/domain/invoices/cfdi/errors';
import { parseCfdi } from './parseCfdi';

process.on('message', (bytes: Buffer) => {
  try {
    process.send?.({ cfdi: parseCfdi(bytes) });
  } catch (error) {
    if (!(error instanceof InvoiceFileError)) throw error;
    process.send?.({ error: error.description });
  }
});
