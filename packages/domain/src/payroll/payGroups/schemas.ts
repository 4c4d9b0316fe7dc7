import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { MAX_ASSIGNMENT_SIZE } from '../../projects/assignmentSchemas';
import { createTextSchema, idSchema } from '../../text';
import { payFrequencies } from '../frequency';
import { periodDatesSchema } from '../periodSchemas';

export const MIN_PAYMENT_DELAY_DAYS = -5;
export const MAX_PAYMENT_DELAY_DAYS = 10;
export const MAX_CUTOFF_LEAD_DAYS = 7;

export const payGroupFieldsSchema = z.object({
  name: createTextSchema(60),
  frequency: z.enum(payFrequencies),
  /** From a period's last day to its payment date. Negative if it is paid before it ends. */
  paymentDelayDays: z.number().int().min(MIN_PAYMENT_DELAY_DAYS).max(MAX_PAYMENT_DELAY_DAYS),
  /** From a period's attendance cutoff to its last day. 0 means no cutoff. */
  cutoffLeadDays: z.number().int().min(0).max(MAX_CUTOFF_LEAD_DAYS),
});
export type PayGroupFields = z.infer<typeof payGroupFieldsSchema>;

export const newPayGroupSchema = payGroupFieldsSchema
  .partial({ paymentDelayDays: true, cutoffLeadDays: true })
  .extend({ id: idSchema.optional() });
export type NewPayGroup = z.infer<typeof newPayGroupSchema>;

export const payGroupChangesSchema = payGroupFieldsSchema.partial();
export type PayGroupChanges = z.infer<typeof payGroupChangesSchema>;

const plannedPeriodSchema = periodDatesSchema.extend({
  attendanceCutoffDate: z.string().nullable(),
});
export type PlannedPeriod = z.infer<typeof plannedPeriodSchema>;

/** The main group has the company's id, and no name or frequency until it is edited. */
export const payGroupSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  frequency: z.enum(payFrequencies).nullable(),
  paymentDelayDays: z.number(),
  cutoffLeadDays: z.number(),
});
export type PayGroup = z.infer<typeof payGroupSchema>;

export const listedPayGroupSchema = payGroupSchema.extend({
  memberCount: z.number(),
  /** Null for a group with neither a frequency nor a period. */
  nextPeriod: plannedPeriodSchema.nullable(),
});
export type ListedPayGroup = z.infer<typeof listedPayGroupSchema>;

export const payGroupMoveSchema = z.object({
  employeeIds: z.array(idSchema).min(1).max(MAX_ASSIGNMENT_SIZE),
  /** By default the day after each employee's last period, or the first that the group can pay. */
  validFrom: dateSchema.optional(),
});
export type PayGroupMove = z.infer<typeof payGroupMoveSchema>;

/** An employee with the group of their latest move, which may be dated in the future. */
export const payGroupMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  employeeNumber: z.string(),
  payGroupId: z.string(),
  /** Null for an employee who has always been in the main group. */
  validFrom: z.string().nullable(),
});
export type PayGroupMember = z.infer<typeof payGroupMemberSchema>;
