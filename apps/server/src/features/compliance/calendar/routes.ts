import { signedUrlSchema, type UploadEntity } from '@workforce/domain/files/schemas';
import { recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { createRecordDownloadUrl } from '../../files/service';
import { createUploadUrl } from '../../files/uploadService';

const entity = 'taxFilings' as UploadEntity;

export function registerCalendarRoutes(api: Api, services: Services): void {
  api.get('/companies/:companyId/tax-filings/:id/upload-url', {
    config: { access: { invoices: 'write' } },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, caller, params }) =>
      createUploadUrl(services, context, caller, { ...params, entity }),
  });

  api.get('/companies/:companyId/tax-filings/:id/download-url', {
    config: { access: { invoices: 'read' } },
    schema: { params: recordParamsSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params }) =>
      createRecordDownloadUrl(services, context, { ...params, entity }),
  });
}
