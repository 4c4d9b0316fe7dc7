import {
  alertQuerySchema,
  alertResolutionSchema,
  alertSchema,
} from '@workforce/domain/attendance/alertSchemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { listAlerts } from './repository';
import { resolveAlert } from './service';

export function registerAlertRoutes(api: Api): void {
  api.get('/companies/:companyId/alerts', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: alertQuerySchema,
      response: { 200: createPageSchema(alertSchema) },
    },
    handler: ({ context, query }) => listAlerts(context, query),
  });

  api.post('/companies/:companyId/alerts/:id/resolve', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: alertResolutionSchema,
      response: { 200: alertSchema },
    },
    handler: ({ context, params, body }) => resolveAlert(context, params.id, body),
  });
}
