import { overlapSchema, runSchema } from '@workforce/domain/attendance/schedules/runSchemas';
import { createPageSchema, pageQuerySchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../../http/api';
import { listRuns } from './runRepository';
import { listOverlaps } from './shiftRepository';

export function registerGenerationRoutes(api: Api): void {
  api.get('/companies/:companyId/schedule-runs', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(runSchema) },
    },
    handler: ({ context, query }) => listRuns(context, query),
  });

  api.get('/companies/:companyId/schedule-overlaps', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(overlapSchema) },
    },
    handler: ({ context, query }) => listOverlaps(context, query),
  });
}
