import { z } from 'zod';
import { reasonSchema } from './adjustmentSchemas';

export const reviewReasonSchema = z.object({ reason: reasonSchema });
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

export const checkInReviewSchema = z.object({
  isAccepted: z.boolean(),
  reason: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type CheckInReview = z.infer<typeof checkInReviewSchema>;
