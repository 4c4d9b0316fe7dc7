import { z } from 'zod';
import { errorDescriptionSchema } from '../errors';

export const spreadsheetFormats = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof spreadsheetFormats)[number];

export const spreadsheetMimeTypes: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** An error or a warning, and its location in the file. */
export const rowIssueSchema = errorDescriptionSchema.extend({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  /** As the file names it. Absent if the issue concerns the whole row. */
  column: z.string().optional(),
  /** The cell's text. Absent if the cell is empty. */
  value: z.string().optional(),
});
export type RowIssue = z.infer<typeof rowIssueSchema>;

/** What every import reports. `errors` and `warnings` hold the first of their counts. */
export const importReportSchema = z.object({
  ignoredSheets: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  errorCount: z.number(),
  errors: z.array(rowIssueSchema),
  warningCount: z.number(),
  warnings: z.array(rowIssueSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const importQuerySchema = z.object({ dryRun: z.stringbool().default(false) });
