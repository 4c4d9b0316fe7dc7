import { z } from 'zod';
import { concepts, getItemKind, type Concept } from './items/concepts';
import { deductionNames } from './lineSchemas';

/** The totals of a period that are sums of items. The net is the first less the others. */
export const itemTotalNames = ['gross', ...deductionNames, 'otherDeductions'] as const;
export type ItemTotalName = (typeof itemTotalNames)[number];

export function getTotalName(concept: Concept): ItemTotalName {
  if (getItemKind(concept) !== 'deduction') return 'gross';
  return deductionNames.find((name) => name === concept) ?? 'otherDeductions';
}

const conceptTotalSchema = z.object({
  concept: z.enum(concepts),
  amount: z.string(),
  exempt: z.string(),
  employeeCount: z.number(),
});
export type ConceptTotal = z.infer<typeof conceptTotalSchema>;

/** In the order of a payslip. */
export const conceptTotalsSchema = z.object({ concepts: z.array(conceptTotalSchema) });
export type ConceptTotals = z.infer<typeof conceptTotalsSchema>;
