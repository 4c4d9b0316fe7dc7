import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { pageQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { reasonSchema } from '../adjustmentSchemas';
import { decisionStatuses, MAX_DECISION_COUNT } from '../approvals/schemas';
import { attendanceDaySchema } from '../results/schemas';
import { legalMaximums } from './proposalDays';

/** Over any day's proposal: two stays of the longest workday can begin on one date. */
const MAX_PROPOSED_MINUTES = 48 * 60;

export const overtimeQuerySchema = pageQuerySchema.extend({
  status: z.enum(decisionStatuses).default('pending'),
  plantId: idSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});
export type OvertimeQuery = z.infer<typeof overtimeQuerySchema>;

const overtimeDecisionSchema = z.object({
  id: z.string(),
  proposedMinutes: z.number(),
  approvedMinutes: z.number(),
  reason: z.string().nullable(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type ListedOvertimeDecision = z.infer<typeof overtimeDecisionSchema>;

export const listedProposalSchema = attendanceDaySchema
  .pick({ date: true, isRestDay: true, isHoliday: true, periods: true })
  .extend({
    ...attendanceDaySchema.shape.proposal.unwrap().shape,
    id: z.string(),
    employeeId: z.string(),
    employeeName: z.string(),
    plantId: z.string(),
    plantName: z.string(),
    timeZone: z.string(),
    /** With every pending proposal of the employee's week approved in full. */
    exceededMaximums: z.array(z.enum(legalMaximums)),
    /** Latest first, which is the one that applies. */
    decisions: z.array(overtimeDecisionSchema),
  });
export type ListedProposal = z.infer<typeof listedProposalSchema>;

const proposalDecisionSchema = z
  .object({
    employeeId: idSchema,
    date: dateSchema,
    /** The proposal's `minutes` as the approver saw them. */
    proposedMinutes: z.number().int().min(1).max(MAX_PROPOSED_MINUTES),
    /** Zero rejects the proposal. */
    approvedMinutes: z.number().int().min(0),
  })
  .refine(
    ({ proposedMinutes, approvedMinutes }) => approvedMinutes <= proposedMinutes,
    describeIssue('OVER_PROPOSED_MINUTES', 'exceeds proposedMinutes', {
      path: ['approvedMinutes'],
    }),
  );
export type ProposalDecision = z.infer<typeof proposalDecisionSchema>;

export function getProposalKey(day: Pick<ProposalDecision, 'employeeId' | 'date'>): string {
  return `${day.employeeId}/${day.date}`;
}

export const newOvertimeDecisionsSchema = z
  .object({
    proposals: z.array(proposalDecisionSchema).min(1).max(MAX_DECISION_COUNT),
    reason: reasonSchema.nullish(),
  })
  .refine(
    ({ proposals }) => new Set(proposals.map(getProposalKey)).size === proposals.length,
    describeIssue('INVALID_VALUE', 'repeats an employeeId and date', { path: ['proposals'] }),
  )
  .refine(
    ({ proposals, reason }) =>
      reason || proposals.every((item) => item.approvedMinutes >= item.proposedMinutes),
    describeIssue('REQUIRED', 'is required when approvedMinutes is below proposedMinutes', {
      path: ['reason'],
    }),
  );
export type NewOvertimeDecisions = z.infer<typeof newOvertimeDecisionsSchema>;
