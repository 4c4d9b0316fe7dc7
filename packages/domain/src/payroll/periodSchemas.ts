import { z } from 'zod';
import { countDays, dateSchema } from '../calendar';
import { moneySchema } from '../money';
import { idSchema } from '../text';
import { canTransition, type Transitions } from '../transitions';
import { describeIssue } from '../validation';
import { FIRST_SUPPORTED_DATE } from './parameters/legalEntries';
import { expiredParameterSchema } from './parameters/schemas';

const MAX_PERIOD_DAY_COUNT = 31;

const periodStatuses = ['draft', 'calculated', 'approved', 'closed'] as const;
export type PeriodStatus = (typeof periodStatuses)[number];

export const periodKinds = ['ordinary', 'aguinaldo', 'ptu', 'settlement'] as const;
export type PeriodKind = (typeof periodKinds)[number];

export const periodTransitions: Transitions<PeriodStatus> = {
  draft: ['calculated'],
  calculated: ['calculated', 'approved'],
  approved: ['closed'],
  closed: [],
};

/** A final period's lines no longer change, and its employees see them as payslips. */
export function isFinalStatus(status: PeriodStatus): boolean {
  return !canTransition(periodTransitions, status, 'calculated');
}

/** `paymentDate` defaults to `end`. */
export const newPeriodSchema = z
  .object({
    id: idSchema.optional(),
    start: dateSchema.refine(
      (start) => start >= FIRST_SUPPORTED_DATE,
      describeIssue('PERIOD_TOO_EARLY', `must be ${FIRST_SUPPORTED_DATE} or later`),
    ),
    end: dateSchema,
    paymentDate: dateSchema.optional(),
    /** The company's main group by default. */
    payGroupId: idSchema.optional(),
    /** The shifts of later dates are paid as scheduled. */
    attendanceCutoffDate: dateSchema.nullable().optional(),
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
  .refine(
    ({ start, paymentDate = start }) => start <= paymentDate,
    describeIssue('BEFORE_PERIOD_START', 'must not be before start', { path: ['paymentDate'] }),
  );
export type NewPeriod = z.infer<typeof newPeriodSchema>;

/** `netTotal` is the total that the approver saw. Someone may have recalculated it since. */
export const approvalQuerySchema = z.object({ netTotal: moneySchema.optional() });
export type ApprovalQuery = z.infer<typeof approvalQuerySchema>;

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
  /** Only a settlement has one. */
  employeeId: z.string().nullable(),
  /** The period pays the wages from this day through `end`. Null if it pays none. */
  wageStartDate: z.string().nullable(),
  attendanceCutoffDate: z.string().nullable(),
  status: z.enum(periodStatuses),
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
