import {
  leaveApprovalSchema,
  leaveCancellationSchema,
  leaveReasonSchema,
  leaveRequestRule,
  leaveSchema,
  leaveShorteningSchema,
} from '@workforce/domain/attendance/leaves/schemas';
import { z } from 'zod';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { approveLeaves, cancelLeave, rejectLeave, shortenLeave } from './decisionService';
import { getLeave } from './repository';

const approverConfig = { access: { attendance: 'approve' } } as const;
const actionSchema = { params: recordParamsSchema, response: { 200: leaveSchema } };

export function registerLeaveDecisionRoutes(api: Api): void {
  api.post('/companies/:companyId/leaves/approve', {
    config: approverConfig,
    schema: {
      params: companyParamsSchema,
      body: leaveApprovalSchema,
      response: { 200: z.object({ approvedCount: z.number() }) },
    },
    handler: async ({ context, body }) => ({
      approvedCount: await approveLeaves(context, body.ids),
    }),
  });

  api.post('/companies/:companyId/leaves/:id/approve', {
    config: approverConfig,
    schema: actionSchema,
    async handler({ context, params }) {
      await approveLeaves(context, [params.id]);
      return getLeave(context, params.id);
    },
  });

  api.post('/companies/:companyId/leaves/:id/reject', {
    config: approverConfig,
    schema: { ...actionSchema, body: leaveReasonSchema },
    handler: ({ context, params, body }) => rejectLeave(context, params.id, body.reason),
  });

  api.post('/companies/:companyId/leaves/:id/cancel', {
    config: { access: leaveRequestRule },
    schema: { ...actionSchema, body: leaveCancellationSchema },
    handler: ({ context, params, body }) => cancelLeave(context, params.id, body.reason),
  });

  api.post('/companies/:companyId/leaves/:id/shorten', {
    config: approverConfig,
    schema: { ...actionSchema, body: leaveShorteningSchema },
    handler: ({ context, params, body }) => shortenLeave(context, params.id, body),
  });
}
