import {
  clockImportQuerySchema,
  clockImportSchema,
  clockReportSchema,
  clockUserLinkSchema,
} from '@workforce/domain/attendance/timeClocks/schemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { companyParamsSchema, emptyResponseSchema, type Api } from '../../../http/api';
import { readUploadedFile } from '../../../http/requestBodies';
import { uploadSchema } from '../../../http/uploadSchema';
import { listClockImports } from './repository';
import { importClockFile, saveLink } from './service';

export function registerTimeClockRoutes(api: Api): void {
  api.post('/companies/:companyId/time-clock-imports', {
    config: { access: { attendance: 'write' } },
    schema: {
      consumes: ['multipart/form-data'],
      params: companyParamsSchema,
      querystring: clockImportQuerySchema,
      body: uploadSchema,
      response: { 200: clockReportSchema },
    },
    preValidation: readUploadedFile,
    handler: ({ context, body, query }) => importClockFile(context, body.file, query),
  });

  api.get('/companies/:companyId/time-clock-imports', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(clockImportSchema) },
    },
    handler: ({ context, query }) => listClockImports(context, query),
  });

  api.put('/companies/:companyId/time-clock-users', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: clockUserLinkSchema,
      response: { 204: emptyResponseSchema },
    },
    handler: ({ context, body }) => saveLink(context, body),
  });
}
