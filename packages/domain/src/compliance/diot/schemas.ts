import { z } from 'zod';
import { pageQuerySchema } from '../../pagination';
import { createTextSchema } from '../../text';
import { describeIssue } from '../../validation';
import { vatFiguresSchema } from '../vat/schemas';
import { countryNames } from './countries';

export const operationTypeSchema = z.enum(['02', '03', '06', '07', '08', '85', '87']);
export type OperationType = z.infer<typeof operationTypeSchema>;

export const borderRegionSchema = z.enum(['north', 'south']);

/** What the file needs of a supplier, and no invoice states. */
export const diotSettingsSchema = z.object({
  operationType: operationTypeSchema,
  /** For VAT at 8%. */
  borderRegion: borderRegionSchema.nullable(),
  foreignTaxId: createTextSchema(40).nullable(),
  country: z
    .string()
    .refine(
      (code) => Object.hasOwn(countryNames, code),
      describeIssue(
        'INVALID_VALUE',
        'must be the ISO 3166-1 alpha-3 code of a foreign country, or ZZZ',
      ),
    )
    .nullable(),
  /** For the country ZZZ. */
  jurisdiction: createTextSchema(300).nullable(),
});
export type DiotSettings = z.infer<typeof diotSettingsSchema>;

export const diotSettingsChangesSchema = diotSettingsSchema.partial();

const diotFiguresSchema = vatFiguresSchema.pick({
  paidValue: true,
  creditable: true,
  nonCreditable: true,
  withheldFromSuppliers: true,
});

export const diotFigures = diotFiguresSchema.keyof().options;

/** `id` and `key` are the counterparty's. */
const supplierProfileSchema = diotSettingsSchema.extend({
  id: z.string(),
  key: z.string(),
  rfc: z.string(),
  name: z.string(),
});
export type SupplierProfile = z.infer<typeof supplierProfileSchema>;

export const diotSupplierSchema = supplierProfileSchema.extend({
  figures: diotFiguresSchema,
  /** The settings that this month's file needs, and the supplier lacks. */
  missingFields: z.array(diotSettingsSchema.keyof()),
});
export type DiotSupplier = z.infer<typeof diotSupplierSchema>;

/** The cursor is an offset. */
export const diotSupplierQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
});

export const diotReturnSchema = z.object({
  month: z.string(),
  figures: diotFiguresSchema,
  supplierCount: z.number(),
  /** Suppliers with `missingFields`. */
  incompleteCount: z.number(),
  /** Payments to suppliers that have no exchange rate, and so are not in the file. */
  leftOutCount: z.number(),
});
export type DiotReturn = z.infer<typeof diotReturnSchema>;
