import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { languageSchema } from '../../language';
import {
  importQuerySchema,
  importReportSchema,
  spreadsheetFormats,
} from '../../spreadsheets/schemas';
import { employeeFieldsSchema } from '../schemas';

export const rosterImportQuerySchema = importQuerySchema.extend({
  /** The first day of the wages that the file changes. Today by default. */
  wageValidFrom: dateSchema.optional(),
});
export type RosterImportQuery = z.infer<typeof rosterImportQuerySchema>;

export const rosterExportQuerySchema = z.object({
  format: z.enum(spreadsheetFormats).default('xlsx'),
  language: languageSchema,
});
export type RosterExportQuery = z.infer<typeof rosterExportQuerySchema>;

/** The fields that a preview shows. It has a project's name instead of its id. */
export const previewFields = [
  ...employeeFieldsSchema.omit({ projectId: true }).keyof().options,
  'projectName',
  'plantName',
] as const;
export type PreviewField = (typeof previewFields)[number];

const fieldValueSchema = z.union([z.string(), z.number(), z.boolean()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;

const previewRowSchema = z.object({
  row: z.number(),
  name: z.string(),
  /** What the import writes. `previousValue` is null where the field has no value yet. */
  changes: z.array(
    z.object({
      field: z.enum(previewFields),
      previousValue: fieldValueSchema.nullable(),
      value: fieldValueSchema,
    }),
  ),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

export const rosterImportSchema = importReportSchema.extend({
  newCount: z.number(),
  changedCount: z.number(),
  unchangedCount: z.number(),
  /** The first of `newCount`. */
  newRows: z.array(previewRowSchema),
  /** The first of `changedCount`. */
  changedRows: z.array(previewRowSchema),
  /** Covers every changed employee, also those beyond `changedRows`. */
  changedFields: z.array(z.object({ field: z.enum(previewFields), employeeCount: z.number() })),
  wageValidFrom: z.string(),
});
export type RosterImport = z.infer<typeof rosterImportSchema>;
