import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { rosterExportQuerySchema } from '../../employees/roster/schemas';
import { languageSchema } from '../../language';
import { importQuerySchema } from '../../spreadsheets/schemas';
import { payrollImportSchema } from '../imports/schemas';
import { figureNames } from './figures';

const figureSchema = z.object({ name: z.enum(figureNames), value: z.string() });

export const openingSchema = z.object({
  asOf: z.string(),
  /** Without those that are zero or unknown. */
  figures: z.array(figureSchema.extend({ isDerived: z.boolean() })),
});
export type Opening = z.infer<typeof openingSchema>;

/** `asOf` fills the rows of the employees who have no figures yet. */
export const openingTemplateQuerySchema = rosterExportQuerySchema.extend({ asOf: dateSchema });
export type OpeningTemplateQuery = z.infer<typeof openingTemplateQuerySchema>;

/** `language` is that of the reason of a vacation adjustment. */
export const openingImportQuerySchema = importQuerySchema.extend({ language: languageSchema });
export type OpeningImportQuery = z.infer<typeof openingImportQuerySchema>;

export const openingImportSchema = payrollImportSchema.extend({
  /** Over the file's rows, to compare with the reports of the earlier system. */
  totals: z.array(figureSchema),
});
export type OpeningImport = z.infer<typeof openingImportSchema>;
