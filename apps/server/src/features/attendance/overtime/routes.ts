import { decisionResultSchema } from '@workforce/domain/attendance/approvals/schemas';
import {
  listedProposalSchema,
  newOvertimeDecisionsSchema,
  overtimeQuerySchema,
} from '@workforce/domain/attendance/overtime/schemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, type Api } from '../../../http/api';
import { listProposals } from './proposalList';
import { decideOvertime } from './service';

export function registerOvertimeRoutes(api: Api): void {
  api.get('/companies/:companyId/overtime-proposals', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: overtimeQuerySchema,
      response: { 200: createPageSchema(listedProposalSchema) },
    },
    handler: ({ context, query }) => listProposals(context, query),
  });

  api.post('/companies/:companyId/overtime-decisions', {
    config: { access: { attendance: 'approve' } },
    schema: {
      params: companyParamsSchema,
      body: newOvertimeDecisionsSchema,
      response: { 201: decisionResultSchema },
    },
    handler: ({ context, body }) => decideOvertime(context, body),
  });
}
