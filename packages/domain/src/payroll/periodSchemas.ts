import { z } from 'zod';
import { addDays, countDays, dateSchema } from '../calendar';
import type { FieldErrors } from '../errors';
import { moneySchema } from '../money';
import { pageQuerySchema } from '../pagination';
import { createTextSchema, idSchema } from '../text';
import { canTransition, type Transitions } from '../transitions';
import { createFieldCheck, describeIssue } from '../validation';
import { payFrequencies, type DateRange } from './frequency';
import { FIRST_SUPPORTED_DATE } from './parameters/legalEntries';
import { expiredParameterSchema } from './parameters/schemas';

export const MAX_PERIOD_DAY_COUNT = 31;

export const periodStatuses = ['draft', 'calculated', 'approved', 'closed'] as const;
export type PeriodStatus = (typeof periodStatuses)[number];

/** A supplement pays a former employee what became known after their settlement. */
export const periodKinds = ['ordinary', 'aguinaldo', 'ptu', 'settlement', 'supplement'] as const;
export type PeriodKind = (typeof periodKinds)[number];

export const periodTransitions: Transitions<PeriodStatus> = {
  draft: ['calculated'],
  calculated: ['calculated', 'approved'],
  approved: ['closed'],
  closed: [],
};

/** Reopen has its own table, because Calculate must not take an approved period back. */
export const reopenTransitions: Transitions<PeriodStatus> = {
  draft: [],
  calculated: [],
  approved: ['calculated'],
  closed: [],
};

/** A final period's lines no longer change, and its employees see them as payslips. */
export function isFinalStatus(status: PeriodStatus): boolean {
  return !canTransition(periodTransitions, status, 'calculated');
}

export const periodChangesSchema = z.object({
  paymentDate: dateSchema.optional(),
  /** The shifts of later dates are paid as scheduled. */
  attendanceCutoffDate: dateSchema.nullable().optional(),
});
export type PeriodChanges = z.infer<typeof periodChangesSchema>;

/** A cutoff on the day before `start` pays the whole period as scheduled. */
export function findPeriodDateErrors(period: DateRange & PeriodChanges): FieldErrors {
  const { start, end, paymentDate = start, attendanceCutoffDate } = period;
  const errors: FieldErrors = {};
  if (paymentDate < start) {
    errors.paymentDate = { code: 'BEFORE_PERIOD_START', detail: 'must not be before start' };
  }
  const firstCutoffDate = addDays(start, -1);
  if (
    attendanceCutoffDate &&
    (attendanceCutoffDate < firstCutoffDate || attendanceCutoffDate > end)
  ) {
    const detail = `must be from ${firstCutoffDate} through ${end}`;
    errors.attendanceCutoffDate = { code: 'CUTOFF_OUTSIDE_PERIOD', detail };
  }
  return errors;
}

/** The payment date and the cutoff default to the group's usual ones: at first, `end` and none. */
export const newPeriodSchema = z
  .object({
    id: idSchema.optional(),
    start: dateSchema.refine(
      (start) => start >= FIRST_SUPPORTED_DATE,
      describeIssue('PERIOD_TOO_EARLY', `must be ${FIRST_SUPPORTED_DATE} or later`),
    ),
    end: dateSchema,
    /** The company's main group by default. */
    payGroupId: idSchema.optional(),
    ...periodChangesSchema.shape,
  })
  .refine(
    ({ start, end }) => start <= end,
    describeIssue('BEFORE_PERIOD_START', 'must not be before start', { path: ['end'] }),
  )
  .refine(
    ({ start, end }) => countDays(start, end) <= MAX_PERIOD_DAY_COUNT,
    describeIssue('PERIOD_TOO_LONG', `a period has at most ${MAX_PERIOD_DAY_COUNT} days`, {
      path: ['end'],
      parameters: { maximum: MAX_PERIOD_DAY_COUNT },
    }),
  )
  .check(createFieldCheck(findPeriodDateErrors));
export type NewPeriod = z.infer<typeof newPeriodSchema>;

/** `netTotal` is the total that the approver saw. Someone may have recalculated it since. */
export const approvalQuerySchema = z.object({ netTotal: moneySchema.optional() });
export type ApprovalQuery = z.infer<typeof approvalQuerySchema>;

export const reopeningSchema = z.object({ reason: createTextSchema(500) });
export type Reopening = z.infer<typeof reopeningSchema>;

export const periodQuerySchema = pageQuerySchema.extend({
  kind: z.enum(periodKinds).optional(),
  payGroupId: idSchema.optional(),
  status: z.enum(periodStatuses).optional(),
});
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const periodDatesSchema = z.object({
  start: z.string(),
  end: z.string(),
  paymentDate: z.string(),
});
export type PeriodDates = z.infer<typeof periodDatesSchema>;

/** The totals and counts are those of the calculated lines, so a draft's are zero. */
export const periodSchema = periodDatesSchema.extend({
  id: z.string(),
  companyId: z.string(),
  kind: z.enum(periodKinds),
  /** Null for a run that covers the whole company, or one employee. */
  payGroupId: z.string().nullable(),
  /** That of its group when the period was created. */
  frequency: z.enum(payFrequencies).nullable(),
  /** Only a settlement and a supplement have one. */
  employeeId: z.string().nullable(),
  /** The period pays the wages from this day through `end`. Null if it pays none. */
  wageStartDate: z.string().nullable(),
  attendanceCutoffDate: z.string().nullable(),
  status: z.enum(periodStatuses),
  /** From Reopen until the next approval. */
  reopenReason: z.string().nullable(),
  grossTotal: z.string(),
  imssTotal: z.string(),
  isrTotal: z.string(),
  infonavitTotal: z.string(),
  otherDeductionsTotal: z.string(),
  netTotal: z.string(),
  /** Contributions and state tax, on top of `grossTotal`. */
  employerCostTotal: z.string(),
  lineCount: z.number(),
  enteredCount: z.number(),
  shortfallCount: z.number(),
  /** Blocks Approve unless 0. */
  belowMinimumWageCount: z.number(),
  /** Blocks Approve unless empty. */
  expiredParameters: z.array(expiredParameterSchema),
});
export type PayrollPeriod = z.infer<typeof periodSchema>;

export const listedPeriodSchema = periodSchema.extend({ employeeName: z.string().nullable() });
export type ListedPeriod = z.infer<typeof listedPeriodSchema>;
