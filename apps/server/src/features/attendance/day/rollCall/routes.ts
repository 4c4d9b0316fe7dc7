import {
  rollCallCandidateSchema,
  rollCallQuerySchema,
  rollCallResultSchema,
  rollCallSchema,
} from '@workforce/domain/attendance/day/rollCallSchemas';
import { z } from 'zod';
import { companyParamsSchema, type Api } from '../../../../http/api';
import { listRollCallCandidates } from './repository';
import { recordRollCall } from './service';

export function registerRollCallRoutes(api: Api): void {
  api.get('/companies/:companyId/roll-call-candidates', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: rollCallQuerySchema,
      response: { 200: z.object({ items: z.array(rollCallCandidateSchema) }) },
    },
    handler: async ({ context, query }) => ({
      items: await listRollCallCandidates(context, query),
    }),
  });

  api.post('/companies/:companyId/roll-calls', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: rollCallSchema,
      response: { 201: rollCallResultSchema },
    },
    handler: ({ context, body }) => recordRollCall(context, body),
  });
}
