import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { fileFieldsSchema } from '../../files/schemas';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';

export const contractKinds = ['indefinite', 'fixed'] as const;

const contractFieldsSchema = z.object({
  kind: z.enum(contractKinds),
  start: dateSchema,
  /** The last day. An indefinite contract takes one so that another contract can follow it. */
  end: dateSchema.nullable(),
});
export type ContractTerms = z.infer<typeof contractFieldsSchema>;

const termChecks = [
  z.refine<ContractTerms>(
    ({ kind, end }) => kind !== 'fixed' || end !== null,
    describeIssue('REQUIRED', 'is required when kind is fixed', { path: ['end'] }),
  ),
  z.refine<ContractTerms>(
    ({ start, end }) => end === null || start <= end,
    describeIssue('CONTRACT_END_BEFORE_START', 'precedes start', { path: ['end'] }),
  ),
];

export const contractTermsSchema = contractFieldsSchema.check(...termChecks);

export const newContractSchema = contractFieldsSchema
  .extend({ id: idSchema.optional(), end: contractFieldsSchema.shape.end.default(null) })
  .check(...termChecks);
export type NewContract = z.infer<typeof newContractSchema>;

export const contractChangesSchema = contractFieldsSchema.partial();
export type ContractChanges = z.infer<typeof contractChangesSchema>;

export const contractSchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  kind: z.enum(contractKinds),
  start: z.string(),
  end: z.string().nullable(),
  ...fileFieldsSchema.shape,
  /** The last day of the contract's employment. It ends the contract, whatever `end` is. */
  terminationDate: z.string().nullable(),
  /** True for a contract that was on file before a rehire. */
  isFromPastEmployment: z.boolean(),
  /** Whether the employee has a later contract. */
  hasSuccessor: z.boolean(),
});
export type Contract = z.infer<typeof contractSchema>;

export const endingContractCountsSchema = z.object({
  endingCount: z.number(),
  expiredCount: z.number(),
});
export type EndingContractCounts = z.infer<typeof endingContractCountsSchema>;
