import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { createTextSchema, idSchema } from '../../text';
import { legalHolidayNames } from './legalHolidays';

export const newHolidaySchema = z.object({
  id: idSchema.optional(),
  date: dateSchema,
  name: createTextSchema(80),
});
export type NewHoliday = z.infer<typeof newHolidaySchema>;

export const holidayQuerySchema = z.object({ year: z.coerce.number().int().min(1900).max(2099) });

export const companyHolidaySchema = z.object({
  type: z.literal('company'),
  id: z.string(),
  date: z.string(),
  name: z.string(),
});
export type CompanyHoliday = z.infer<typeof companyHolidaySchema>;

export const holidaySchema = z.discriminatedUnion('type', [
  companyHolidaySchema,
  z.object({ type: z.literal('legal'), date: z.string(), name: z.enum(legalHolidayNames) }),
]);
export type Holiday = z.infer<typeof holidaySchema>;
