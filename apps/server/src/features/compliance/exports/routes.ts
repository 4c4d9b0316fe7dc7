import {
  agingExportSchema,
  invoiceExportSchema,
  transactionExportSchema,
} from '@workforce/domain/compliance/exports/schemas';
import { invoiceReadRule } from '@workforce/domain/invoices/schemas';
import { spreadsheetMimeTypes } from '@workforce/domain/spreadsheets/schemas';
import { treasuryReadRule } from '@workforce/domain/treasury/accountSchemas';
import type { FastifyReply } from 'fastify';
import { companyParamsSchema, type Api } from '../../../http/api';
import { exportAging } from './agingReport';
import { exportInvoices } from './invoiceReport';
import { exportTransactions } from './transactionReport';

function attachWorkbook(reply: FastifyReply, baseName: string, content: Buffer): Buffer {
  reply.headers({
    'content-type': spreadsheetMimeTypes.xlsx,
    'content-disposition': `attachment; filename="${baseName}.xlsx"`,
  });
  return content;
}

/** Whoever may read a list may export it. */
export function registerExportRoutes(api: Api): void {
  api.post('/companies/:companyId/exports/invoices', {
    config: { access: invoiceReadRule },
    schema: { params: companyParamsSchema, body: invoiceExportSchema },
    handler: async ({ context, body }, reply) =>
      attachWorkbook(reply, 'invoices', await exportInvoices(context, body)),
  });

  api.post('/companies/:companyId/exports/aging', {
    config: { access: invoiceReadRule },
    schema: { params: companyParamsSchema, body: agingExportSchema },
    handler: async ({ context, body }, reply) =>
      attachWorkbook(reply, 'aging', await exportAging(context, body)),
  });

  api.post('/companies/:companyId/exports/transactions', {
    config: { access: treasuryReadRule },
    schema: { params: companyParamsSchema, body: transactionExportSchema },
    handler: async ({ context, body }, reply) =>
      attachWorkbook(reply, 'transactions', await exportTransactions(context, body)),
  });
}
