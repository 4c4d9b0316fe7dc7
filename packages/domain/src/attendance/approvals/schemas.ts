import { z } from 'zod';

/** How many of each kind wait for a decision. */
export const approvalCountsSchema = z.object({
  leaveRequestCount: z.number(),
  correctionRequestCount: z.number(),
  flaggedCheckInCount: z.number(),
  overtimeProposalCount: z.number(),
});
export type ApprovalCounts = z.infer<typeof approvalCountsSchema>;

export function sumApprovalCounts(counts: ApprovalCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export const decisionStatuses = ['pending', 'decided'] as const;
export type DecisionStatus = (typeof decisionStatuses)[number];

/** The most check-ins or proposals in one request. */
export const MAX_DECISION_COUNT = 500;

export const decisionResultSchema = z.object({
  /** Leaves out the records that already had this decision. */
  createdCount: z.number(),
});
export type DecisionResult = z.infer<typeof decisionResultSchema>;
