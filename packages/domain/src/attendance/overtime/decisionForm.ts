import { z } from 'zod';
import { describeIssue } from '../../validation';
import { reasonSchema } from '../adjustmentSchemas';
import type { ListedProposal, NewOvertimeDecisions } from './schemas';

export const overtimeChoices = ['approve', 'limit', 'reject'] as const;

const overtimeChoiceSchema = z.object({
  choice: z.enum(overtimeChoices),
  /** Applies only to `limit`: the most that each proposal gets. */
  maxMinutes: z.number().int().min(1).nullable(),
  reason: reasonSchema.nullable(),
});
export type OvertimeChoice = z.infer<typeof overtimeChoiceSchema>;

/** One choice for all of `proposals`. */
export function createOvertimeChoiceSchema(
  proposals: Pick<ListedProposal, 'minutes'>[],
): typeof overtimeChoiceSchema {
  const maximum = Math.max(...proposals.map(({ minutes }) => minutes));
  return overtimeChoiceSchema
    .refine(
      ({ choice, maxMinutes }) => choice !== 'limit' || maxMinutes !== null,
      describeIssue('REQUIRED', 'is required when choice is limit', { path: ['maxMinutes'] }),
    )
    .refine(
      ({ maxMinutes }) => (maxMinutes ?? 0) <= maximum,
      describeIssue('TOO_BIG', `exceeds the longest proposal, ${maximum}`, {
        path: ['maxMinutes'],
        parameters: { maximum },
      }),
    )
    .refine(
      ({ choice, reason }) => choice === 'approve' || reason !== null,
      describeIssue('REQUIRED', 'is required unless choice is approve', { path: ['reason'] }),
    );
}

export function mapChoiceToDecisions(
  proposals: Pick<ListedProposal, 'employeeId' | 'date' | 'minutes'>[],
  { choice, maxMinutes, reason }: OvertimeChoice,
): NewOvertimeDecisions {
  const limitMinutes = { approve: Infinity, limit: maxMinutes ?? 0, reject: 0 }[choice];
  return {
    reason,
    proposals: proposals.map(({ employeeId, date, minutes }) => ({
      employeeId,
      date,
      proposedMinutes: minutes,
      approvedMinutes: Math.min(minutes, limitMinutes),
    })),
  };
}
