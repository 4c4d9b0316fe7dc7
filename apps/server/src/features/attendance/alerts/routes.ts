import {
  alertFilterSchema,
  alertGroupSchema,
  alertQuerySchema,
  alertResolutionSchema,
  alertSchema,
  bulkResolutionResultSchema,
  bulkResolutionSchema,
} from '@workforce/domain/attendance/alertSchemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { z } from 'zod';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { listAlerts, listOpenAlertGroups } from './repository';
import { resolveAlert, resolveAlerts } from './service';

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

  api.get('/companies/:companyId/open-alert-groups', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: alertFilterSchema,
      response: { 200: z.object({ items: z.array(alertGroupSchema) }) },
    },
    handler: async ({ context, query }) => ({ items: await listOpenAlertGroups(context, query) }),
  });

  api.post('/companies/:companyId/alerts/resolve', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: bulkResolutionSchema,
      response: { 200: bulkResolutionResultSchema },
    },
    handler: ({ context, body }) => resolveAlerts(context, body),
  });
}
