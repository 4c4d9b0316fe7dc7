import { z } from 'zod';
import { searchQuerySchema, pageQuerySchema } from '../../pagination';
import { idSchema } from '../../text';
import { createFieldCheck } from '../../validation';
import { entryConcepts } from '../items/concepts';
import { periodSchema } from '../periodSchemas';
import { recurrences } from './conceptRules';
import { entryFieldsSchema, findFieldErrors } from './terms';

/** This many ids fit in the server's 1 MB limit for a JSON body. */
const MAX_BATCH_SIZE = 20_000;

export const newEntrySchema = entryFieldsSchema
  .extend({ id: idSchema.optional(), employeeId: idSchema })
  .check(createFieldCheck(findFieldErrors));
export type NewEntry = z.infer<typeof newEntrySchema>;

/** One entry for each employee. The first of them gets `id`. */
export const entryBatchSchema = entryFieldsSchema
  .extend({ id: idSchema.optional(), employeeIds: z.array(idSchema).min(1).max(MAX_BATCH_SIZE) })
  .check(createFieldCheck(findFieldErrors));
export type EntryBatch = z.infer<typeof entryBatchSchema>;

export const entryChangesSchema = entryFieldsSchema.omit({ concept: true }).partial();
export type EntryChanges = z.infer<typeof entryChangesSchema>;

/** An entry is `ended` once the period of its last day is final. */
export const entryStates = ['active', 'paidOff', 'ended'] as const;
export type EntryState = (typeof entryStates)[number];

export const entryFilterSchema = z.object({
  /** Words of the employee's name or number, or of the description. */
  search: searchQuerySchema.shape.search,
  employeeId: idSchema.optional(),
  concept: z.enum(entryConcepts).optional(),
  state: z.enum(entryStates).optional(),
});
export type EntryFilter = z.infer<typeof entryFilterSchema>;

export const entryQuerySchema = pageQuerySchema.extend(entryFilterSchema.shape);
export type EntryQuery = z.infer<typeof entryQuerySchema>;

export const entrySchema = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  employeeNumber: z.string(),
  concept: z.enum(entryConcepts),
  recurrence: z.enum(recurrences),
  state: z.enum(entryStates),
  description: z.string().nullable(),
  startDate: z.string(),
  endDate: z.string().nullable(),
  amount: z.string().nullable(),
  percent: z.string().nullable(),
  totalAmount: z.string().nullable(),
  /** On approved and closed lines. */
  paidAmount: z.string(),
  /** `totalAmount` − `paidAmount`. */
  balance: z.string().nullable(),
});
export type PayrollEntry = z.infer<typeof entrySchema>;

/** What one line pays or deducts of an entry. */
export const entryPaymentSchema = periodSchema
  .pick({ kind: true, status: true, start: true, end: true, paymentDate: true })
  .extend({ periodId: z.string(), lineId: z.string(), amount: z.string() });
export type EntryPayment = z.infer<typeof entryPaymentSchema>;
