import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import {
  dispersalFileSchema,
  dispersalSchema,
  newDispersalFileSchema,
  paymentLineChangesSchema,
  paymentLineQuerySchema,
  paymentLineSchema,
} from '@workforce/domain/payroll/payments/schemas';
import { emptyResponseSchema, recordParamsSchema, type Api } from '../../../../http/api';
import type { Services } from '../../../../services';
import { createDispersalFile, createDispersalFileUrl, discardDispersalFile } from './fileService';
import { changePaymentLine, getDispersal, listPaymentLines } from './lineService';

export function registerDispersalRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/payroll-disbursements/:id', {
    config: { access: { payroll: 'read' }, isolationLevel: 'repeatable read' },
    schema: { params: recordParamsSchema, response: { 200: dispersalSchema } },
    handler: ({ context, params }) => getDispersal(context, params.id),
  });

  api.get('/companies/:companyId/payroll-disbursements/:id/lines', {
    config: { access: { payroll: 'read' } },
    schema: {
      params: recordParamsSchema,
      querystring: paymentLineQuerySchema,
      response: { 200: createPageSchema(paymentLineSchema) },
    },
    handler: ({ context, params, query }) => listPaymentLines(context, params.id, query),
  });

  api.patch('/companies/:companyId/payment-lines/:id', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: paymentLineChangesSchema,
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, params, body }) => changePaymentLine(context, params.id, body),
  });

  api.post('/companies/:companyId/payroll-disbursements/:id/files', {
    config: { access: { payroll: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: newDispersalFileSchema,
      response: { 201: dispersalFileSchema },
    },
    handler: ({ context, params, body }) => createDispersalFile(services, context, params.id, body),
  });

  api.get('/companies/:companyId/dispersal-files/:id/download-url', {
    config: { access: { payroll: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) => createDispersalFileUrl(services, context, params.id),
  });

  api.post('/companies/:companyId/dispersal-files/:id/discard', {
    config: { access: { payroll: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: dispersalFileSchema } },
    handler: ({ context, params }) => discardDispersalFile(context, params.id),
  });
}
