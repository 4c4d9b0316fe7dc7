import { decisionResultSchema } from '@workforce/domain/attendance/approvals/schemas';
import { listedCheckInSchema } from '@workforce/domain/attendance/checkInSchemas';
import {
  checkInReviewSchema,
  flaggedCheckInQuerySchema,
  newCheckInReviewsSchema,
  reviewReasonSchema,
} from '@workforce/domain/attendance/reviewSchemas';
import { createPageSchema } from '@workforce/domain/pagination';
import { companyParamsSchema, recordParamsSchema, type Api } from '../../../http/api';
import { listFlaggedCheckIns } from './repository';
import { acceptCheckIn, reviewCheckIns } from './service';

export function registerReviewRoutes(api: Api): void {
  api.get('/companies/:companyId/flagged-check-ins', {
    config: { access: { attendance: 'read' } },
    schema: {
      params: companyParamsSchema,
      querystring: flaggedCheckInQuerySchema,
      response: { 200: createPageSchema(listedCheckInSchema) },
    },
    handler: ({ context, query }) => listFlaggedCheckIns(context, query),
  });

  api.post('/companies/:companyId/check-in-reviews', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: companyParamsSchema,
      body: newCheckInReviewsSchema,
      response: { 201: decisionResultSchema },
    },
    handler: ({ context, body }) => reviewCheckIns(context, body),
  });

  api.post('/companies/:companyId/check-ins/:id/accept', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: reviewReasonSchema,
      response: { 200: checkInReviewSchema },
    },
    handler: ({ context, params, body }) => acceptCheckIn(context, params.id, body.reason),
  });
}
