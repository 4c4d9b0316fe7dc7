import { z } from 'zod';
import { accessLevelsSchema } from '../access';
import { DEFAULT_TIME_ZONE, timeZoneSchema } from '../calendar';
import { rfcSchema } from '../identifiers';
import { createTextSchema, idSchema } from '../text';

export const companyFieldsSchema = z.object({
  name: createTextSchema(200),
  rfc: rfcSchema,
  employerReg: createTextSchema(50),
  timeZone: timeZoneSchema,
});
export type CompanyFields = z.infer<typeof companyFieldsSchema>;

export const newCompanySchema = companyFieldsSchema.extend({
  id: idSchema.optional(),
  timeZone: timeZoneSchema.default(DEFAULT_TIME_ZONE),
});
export type NewCompany = z.infer<typeof newCompanySchema>;

export const companyChangesSchema = companyFieldsSchema.partial();
export type CompanyChanges = z.infer<typeof companyChangesSchema>;

/** A company, with the requesting user's access to it. */
export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  rfc: z.string(),
  employerReg: z.string(),
  timeZone: z.string(),
  createdAt: z.string(),
  isOwner: z.boolean(),
  accessLevels: accessLevelsSchema,
  employeeId: z.string().nullable(),
  /** The last day of that employee's employment. */
  terminationDate: z.string().nullable(),
});
export type Company = z.infer<typeof companySchema>;
