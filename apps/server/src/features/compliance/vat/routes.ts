import {
  statedCreditSchema,
  vatPaymentQuerySchema,
  vatPaymentSchema,
  vatReturnSchema,
} from '@workforce/domain/compliance/vat/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { emptyResponseSchema, type Api } from '../../../http/api';
import { monthParamsSchema, snapshotReadConfig } from '../routeOptions';
import { listVatPayments } from './paymentService';
import { saveStatedCredit } from './repository';
import { getVatReturn } from './service';

export function registerVatRoutes(api: Api): void {
  api.get('/companies/:companyId/vat-returns/:month', {
    config: snapshotReadConfig,
    schema: { params: monthParamsSchema, response: { 200: vatReturnSchema } },
    handler: ({ context, params }) => getVatReturn(context, params.month),
  });

  api.get('/companies/:companyId/vat-returns/:month/payments', {
    config: snapshotReadConfig,
    schema: {
      params: monthParamsSchema,
      querystring: vatPaymentQuerySchema,
      response: { 200: createPageSchema(vatPaymentSchema) },
    },
    handler: ({ context, params, query }) => listVatPayments(context, params.month, query),
  });

  api.put('/companies/:companyId/vat-returns/:month/prior-credit', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: monthParamsSchema,
      body: statedCreditSchema,
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, params, body }) => saveStatedCredit(context, params.month, body.amount),
  });
}
