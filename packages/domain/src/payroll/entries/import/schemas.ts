import { z } from 'zod';
import { rosterExportQuerySchema } from '../../../employees/roster/schemas';
import { payrollImportSchema } from '../../imports/schemas';
import { entryFilterSchema, entrySchema } from '../schemas';

export const entryExportQuerySchema = rosterExportQuerySchema.extend(entryFilterSchema.shape);
export type EntryExportQuery = z.infer<typeof entryExportQuerySchema>;

const amountsSchema = entrySchema.pick({
  recurrence: true,
  amount: true,
  percent: true,
  totalAmount: true,
});

const previewRowSchema = amountsSchema.extend({
  ...entrySchema.pick({ employeeName: true, concept: true, startDate: true, endDate: true }).shape,
  row: z.number(),
  /** Of the entry that the row corrects. */
  previous: amountsSchema.optional(),
});
export type EntryPreviewRow = z.infer<typeof previewRowSchema>;

export const entryImportSchema = payrollImportSchema.extend({
  /** Of the new and changed rows. `amount` sums a debt's total, and no percentage. */
  totals: z.array(
    entrySchema.pick({ concept: true }).extend({ rowCount: z.number(), amount: z.string() }),
  ),
  /** The first of `newCount` and of `changedCount`. */
  newRows: z.array(previewRowSchema),
  changedRows: z.array(previewRowSchema),
});
export type EntryImport = z.infer<typeof entryImportSchema>;
