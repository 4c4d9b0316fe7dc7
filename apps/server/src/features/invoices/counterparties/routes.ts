import {
  counterpartyQuerySchema,
  counterpartySchema,
  editedCounterpartySchema,
  newCounterpartySchema,
  paymentTermsSchema,
} from '@workforce/domain/invoices/counterparties/schemas';
import { invoiceReadRule } from '@workforce/domain/invoices/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { listCounterparties } from './repository';
import { changePaymentTerms, createCounterparty } from './service';

export function registerCounterpartyRoutes(api: Api): void {
  api.get('/companies/:companyId/counterparties', {
    config: { access: invoiceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: counterpartyQuerySchema,
      response: { 200: createPageSchema(counterpartySchema) },
    },
    handler: ({ context, query }) => listCounterparties(context, query),
  });

  api.post('/companies/:companyId/counterparties', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newCounterpartySchema,
      response: { 201: counterpartySchema },
    },
    handler: ({ context, body }) => createCounterparty(context, body),
  });

  api.patch('/companies/:companyId/counterparties/:id', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: paymentTermsSchema,
      response: { 200: editedCounterpartySchema },
    },
    handler: ({ context, params, body }) =>
      changePaymentTerms(context, params.id, body.paymentTermDays),
  });
}
