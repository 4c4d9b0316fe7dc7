import {
  currentRateSchema,
  datedRateSchema,
  newRateSchema,
  rateQuerySchema,
} from '@workforce/domain/cfo/rates';
import { invoiceReadRule } from '@workforce/domain/invoices/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import { deleteRate, findCurrentQuote, listRates, saveRate } from './repository';

export function registerRateRoutes(api: Api): void {
  api.get('/companies/:companyId/exchange-rates', {
    config: { access: invoiceReadRule },
    schema: {
      params: companyParamsSchema,
      querystring: rateQuerySchema,
      response: { 200: createPageSchema(datedRateSchema) },
    },
    handler: ({ context, query }) => listRates(context, query),
  });

  api.get('/companies/:companyId/exchange-rates/current', {
    config: { access: invoiceReadRule },
    schema: { params: companyParamsSchema, response: { 200: currentRateSchema } },
    handler: async ({ context }) => ({ quote: await findCurrentQuote(context) }),
  });

  api.post('/companies/:companyId/exchange-rates', {
    config: { access: { cfo: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newRateSchema,
      response: { 201: datedRateSchema },
    },
    handler: ({ context, body }) => saveRate(context, body),
  });

  api.delete('/companies/:companyId/exchange-rates/:id', {
    config: { access: { cfo: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteRate(context, params.id),
  });
}
