import { creditApplicationSchema } from '@workforce/domain/invoices/inputSchemas';
import {
  bulkMarkPaidSchema,
  markPaidResultSchema,
  markPaidSchema,
} from '@workforce/domain/invoices/markPaidSchemas';
import { invoiceSchema } from '@workforce/domain/invoices/schemas';
import { importQuerySchema } from '@workforce/domain/spreadsheets/schemas';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { applyCreditNote, markInvoicePaid, markInvoicesPaid } from './service';

export function registerSettlementRoutes(api: Api): void {
  api.post('/companies/:companyId/invoices/:id/mark-paid', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: markPaidSchema.nullish(),
      response: { 200: invoiceSchema },
    },
    handler: ({ context, params, body }) => markInvoicePaid(context, params.id, body?.date),
  });

  api.post('/companies/:companyId/invoices/mark-paid', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: companyParamsSchema,
      querystring: importQuerySchema,
      body: bulkMarkPaidSchema,
      response: { 200: markPaidResultSchema },
    },
    handler: ({ context, query, body }) => markInvoicesPaid(context, body, query),
  });

  api.post('/companies/:companyId/invoices/:id/apply-credit', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: creditApplicationSchema,
      response: { 200: invoiceSchema },
    },
    handler: ({ context, params, body }) => applyCreditNote(context, params.id, body.invoiceId),
  });
}
