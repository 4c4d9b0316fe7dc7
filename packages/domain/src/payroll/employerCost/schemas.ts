import { z } from 'zod';
import { monthSchema } from '../../compliance/months';
import { languageSchema } from '../../language';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { employerCostNames } from '../engine/employerCostNames';
import { itemPartSchema } from '../items/schemas';

/** One period, or every calculated period whose payment date is in `month`. */
export const costScopeSchema = z
  .object({ periodId: idSchema.optional(), month: monthSchema.optional() })
  .refine(
    ({ periodId, month }) => (periodId === undefined) !== (month === undefined),
    describeIssue('INVALID_VALUE', 'exactly one of periodId and month is required', {
      path: ['periodId'],
    }),
  );
export type CostScope = z.infer<typeof costScopeSchema>;

export const costExportSchema = costScopeSchema.safeExtend({ language: languageSchema });
export type CostExport = z.infer<typeof costExportSchema>;

const costTotalsSchema = z.object({
  gross: z.string(),
  costs: z.record(z.enum(employerCostNames), z.string()),
  /** The sum of `costs`. */
  employerCost: z.string(),
  /** `gross` plus `employerCost`. */
  totalCost: z.string(),
});
export type CostTotals = z.infer<typeof costTotalsSchema>;

/** The projects sum exactly to the totals, and so do the registrations. */
export const costSummarySchema = costTotalsSchema.extend({
  /** The costliest first. The name is null for the days without a project. */
  projects: z.array(costTotalsSchema.extend({ id: z.string(), name: z.string().nullable() })),
  registrations: z.array(costTotalsSchema.extend({ number: z.string() })),
});
export type CostSummary = z.infer<typeof costSummarySchema>;

/** `base` × `percent`, and for a contribution × `days`, counted from the date `from`. */
const costPartSchema = z.object({
  name: z.enum(employerCostNames),
  from: z.string().nullable(),
  base: z.string(),
  percent: z.string(),
  days: z.number().nullable(),
  amount: z.string(),
});
export type CostPart = z.infer<typeof costPartSchema>;

const costItemSchema = z.object({
  name: z.enum(employerCostNames),
  amount: z.string(),
  parts: z.array(costPartSchema),
  /** The differences of earlier periods. With `parts`, they add up to the amount. */
  revisedParts: z.array(itemPartSchema),
});
export type CostItem = z.infer<typeof costItemSchema>;

export const lineCostSchema = costTotalsSchema.extend({
  /** The costs that are not zero. */
  items: z.array(costItemSchema),
});
export type LineCost = z.infer<typeof lineCostSchema>;
