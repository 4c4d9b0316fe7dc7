import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { terminationCauses } from '../../employees/employment';
import { moneySchema } from '../../money';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { lineSchema } from '../lineSchemas';
import { FIRST_SUPPORTED_DATE } from '../parameters/legalEntries';
import { periodSchema } from '../periodSchemas';
import { settlementReasons } from './reasons';

/** What the clerk decides. */
export const settlementOptionsSchema = z.object({
  reason: z.enum(settlementReasons),
  /** Twenty days for each year, or the fixed-term rule. It matters only where that is optional. */
  includesServiceIndemnity: z.boolean().default(false),
  /** A negotiated amount, on top of what the law requires. */
  separationPayment: moneySchema.nullable().default(null),
});
export type SettlementOptions = z.infer<typeof settlementOptionsSchema>;

export const settlementFormSchema = settlementOptionsSchema.extend({
  /** The last day that another system paid. It is ignored once the employment has a payslip here. */
  paidThroughDate: dateSchema.nullable().default(null),
});
export type SettlementForm = z.infer<typeof settlementFormSchema>;

/** `terminationDate` selects the employment. Only a preview accepts one that is not recorded yet. */
export const newSettlementSchema = settlementFormSchema.extend({
  id: idSchema.optional(),
  terminationDate: dateSchema.refine(
    (date) => date >= FIRST_SUPPORTED_DATE,
    describeIssue('PERIOD_TOO_EARLY', `must be ${FIRST_SUPPORTED_DATE} or later`),
  ),
});
export type NewSettlement = z.infer<typeof newSettlementSchema>;

export const settlementQuerySchema = newSettlementSchema.omit({ id: true }).extend({
  includesServiceIndemnity: z.stringbool().default(false),
});

export const storedOptionsSchema = z.object({
  reason: z.enum(settlementReasons),
  includesServiceIndemnity: z.boolean(),
  separationPayment: z.string().nullable(),
});

export const settlementPreviewSchema = z.object({
  line: lineSchema,
  /** The settlement pays the wages from this day through the termination. Null if it pays none. */
  wageStartDate: z.string().nullable(),
  /** What applied in place of a payslip. Null if the employment has an approved one. */
  paidThroughDate: z.string().nullable(),
});
export type SettlementPreview = z.infer<typeof settlementPreviewSchema>;

/** An employment that has a termination date, with its settlement if it has one. */
export const endedEmploymentSchema = z.object({
  /** The employee's id and the termination date. */
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  terminationDate: z.string(),
  terminationCause: z.enum(terminationCauses),
  settlement: periodSchema.pick({ id: true, status: true, netTotal: true }).nullable(),
});
export type EndedEmployment = z.infer<typeof endedEmploymentSchema>;
