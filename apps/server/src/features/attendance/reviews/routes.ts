import {
  checkInReviewSchema,
  reviewReasonSchema,
} from '@workforce/domain/attendance/reviewSchemas';
import { recordParamsSchema, type Api } from '../../../http/api';
import { acceptCheckIn } from './service';

export function registerReviewRoutes(api: Api): void {
  api.post('/companies/:companyId/check-ins/:id/accept', {
    config: { access: { attendance: 'write' } },
    schema: {
      params: recordParamsSchema,
      body: reviewReasonSchema,
      response: { 200: checkInReviewSchema },
    },
    handler: ({ context, params, body }) => acceptCheckIn(context, params.id, body),
  });
}
