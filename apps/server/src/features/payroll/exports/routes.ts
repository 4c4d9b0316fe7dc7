import { signedUrlSchema } from '@workforce/domain/files/schemas';
import { exportNames, exportQuerySchema } from '@workforce/domain/payroll/exports/parts';
import { progressResponseSchema } from '@workforce/domain/payroll/progress/schemas';
import { z } from 'zod';
import { recordParamsSchema, type Api } from '../../../http/api';
import type { Services } from '../../../services';
import { exportPeriod, getExportProgress } from './service';

const requestSchema = {
  params: recordParamsSchema.extend({ name: z.enum(exportNames) }),
  querystring: exportQuerySchema,
};

export function registerExportRoutes(api: Api, services: Services): void {
  api.post('/companies/:companyId/payroll-periods/:id/exports/:name', {
    // The lines are those of the period that was read, also if it is recalculated meanwhile.
    config: { access: { payroll: 'read' }, isolationLevel: 'repeatable read' },
    schema: { ...requestSchema, response: { 200: signedUrlSchema } },
    handler: ({ context, params, query }) =>
      exportPeriod(services, context, { ...params, ...query }),
  });

  api.get('/companies/:companyId/payroll-periods/:id/exports/:name/progress', {
    config: { access: { payroll: 'read' } },
    schema: { ...requestSchema, response: { 200: progressResponseSchema } },
    handler: ({ context, params, query }) =>
      getExportProgress(services, context, { ...params, ...query }),
  });
}
