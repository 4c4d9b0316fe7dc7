import { z } from 'zod';
import { pageQuerySchema } from '../pagination';
import { idSchema } from '../text';
import { reasonSchema } from './adjustmentSchemas';
import { decisionStatuses, MAX_DECISION_COUNT } from './approvals/schemas';

export const reviewReasonSchema = z.object({ reason: reasonSchema });

export const reviewDecisionSchema = reviewReasonSchema.extend({ isAccepted: z.boolean() });
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const newCheckInReviewsSchema = reviewDecisionSchema.extend({
  checkInIds: z.array(idSchema).min(1).max(MAX_DECISION_COUNT),
});
export type NewCheckInReviews = z.infer<typeof newCheckInReviewsSchema>;

export const checkInReviewSchema = z.object({
  id: z.string(),
  isAccepted: z.boolean(),
  reason: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type CheckInReview = z.infer<typeof checkInReviewSchema>;

export const flaggedCheckInQuerySchema = pageQuerySchema.extend({
  status: z.enum(decisionStatuses).default('pending'),
  plantId: idSchema.optional(),
});
export type FlaggedCheckInQuery = z.infer<typeof flaggedCheckInQuerySchema>;
