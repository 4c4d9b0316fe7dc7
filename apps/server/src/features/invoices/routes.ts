import { invoiceChangesSchema, newInvoiceSchema } from '@workforce/domain/invoices/inputSchemas';
import {
  invoiceQuerySchema,
  invoiceReadRule,
  invoiceSchema,
  invoiceSummarySchema,
} from '@workforce/domain/invoices/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../http/api';
import type { Services } from '../../services';
import { registerAttachmentRoutes } from './attachments/routes';
import { registerCounterpartyRoutes } from './counterparties/routes';
import { registerInvoiceImportRoutes } from './imports/routes';
import { listInvoices } from './listRepository';
import { getInvoice } from './repository';
import { cancelInvoice, createInvoice, deleteDraft, editInvoice, markInvoiceSent } from './service';
import { registerSettlementRoutes } from './settlements/routes';

export function registerInvoiceRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/invoices', {
    config: { access: invoiceReadRule, reusesPlans: true },
    schema: {
      params: companyParamsSchema,
      querystring: invoiceQuerySchema,
      response: { 200: createPageSchema(invoiceSummarySchema) },
    },
    handler: ({ context, query }) => listInvoices(context, query),
  });

  api.post('/companies/:companyId/invoices', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newInvoiceSchema,
      response: { 201: invoiceSchema },
    },
    handler: ({ context, body }) => createInvoice(context, body),
  });

  api.get('/companies/:companyId/invoices/:id', {
    config: { access: invoiceReadRule },
    schema: { params: recordParamsSchema, response: { 200: invoiceSchema } },
    handler: ({ context, params }) => getInvoice(context, params.id),
  });

  api.patch('/companies/:companyId/invoices/:id', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: invoiceChangesSchema,
      response: { 200: invoiceSchema },
    },
    handler: ({ context, params, body }) => editInvoice(context, params.id, body),
  });

  api.delete('/companies/:companyId/invoices/:id', {
    config: { access: { invoices: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteDraft(context, params.id),
  });

  api.post('/companies/:companyId/invoices/:id/mark-sent', {
    config: { access: { invoices: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: invoiceSchema } },
    handler: ({ context, params }) => markInvoiceSent(context, params.id),
  });

  api.post('/companies/:companyId/invoices/:id/cancel', {
    config: { access: { invoices: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: invoiceSchema } },
    handler: ({ context, params }) => cancelInvoice(context, params.id),
  });

  registerAttachmentRoutes(api, services);
  registerCounterpartyRoutes(api);
  registerInvoiceImportRoutes(api, services);
  registerSettlementRoutes(api);
}
