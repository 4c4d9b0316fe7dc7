import { z } from 'zod';
import { importReportSchema } from '../../spreadsheets/schemas';

/** What the imports of entries and of opening figures both report. It counts rows without errors. */
export const payrollImportSchema = importReportSchema.extend({
  newCount: z.number(),
  changedCount: z.number(),
  unchangedCount: z.number(),
});
export type PayrollImport = z.infer<typeof payrollImportSchema>;

export type RowAction = 'new' | 'changed' | 'unchanged';

export function countActions(
  plans: { action: RowAction }[],
): Pick<PayrollImport, `${RowAction}Count`> {
  const countRows = (action: RowAction): number =>
    plans.filter((plan) => plan.action === action).length;
  return {
    newCount: countRows('new'),
    changedCount: countRows('changed'),
    unchangedCount: countRows('unchanged'),
  };
}
