import {
  filingChangesSchema,
  filingSchema,
  newFilingSchema,
} from '@workforce/domain/compliance/calendar/schemas';
import { signedUrlSchema } from '@workforce/domain/files/schemas';
import {
  companyParamsSchema,
  emptyResponseSchema,
  recordParamsSchema,
  type Api,
} from '../../../http/api';
import type { Services } from '../../../services';
import { createRecordDownloadUrl } from '../../files/service';
import { createUploadUrl } from '../../files/uploadService';
import { deleteFiling } from './filingRepository';
import { editFiling, fileObligation } from './service';

export function registerFilingRoutes(api: Api, services: Services): void {
  api.post('/companies/:companyId/tax-filings', {
    config: { access: { invoices: 'write' } },
    schema: { params: companyParamsSchema, body: newFilingSchema, response: { 201: filingSchema } },
    handler: ({ context, body }) => fileObligation(context, body),
  });

  api.patch('/companies/:companyId/tax-filings/:id', {
    config: { access: { invoices: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: filingChangesSchema,
      response: { 200: filingSchema },
    },
    handler: ({ context, params, body }) => editFiling(context, params.id, body),
  });

  api.delete('/companies/:companyId/tax-filings/:id', {
    config: { access: { invoices: 'write' } },
    schema: { params: recordParamsSchema, response: { 204: emptyResponseSchema } },
    handler: ({ context, params }) => deleteFiling(context, params.id),
  });

  api.get('/companies/:companyId/tax-filings/:id/upload-url', {
    config: { access: { invoices: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, caller, params }) =>
      createUploadUrl(services, context, caller, { ...params, entity: 'taxFilings' }),
  });

  api.get('/companies/:companyId/tax-filings/:id/download-url', {
    config: { access: { invoices: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) =>
      createRecordDownloadUrl(services, context, { ...params, entity: 'taxFilings' }),
  });
}
