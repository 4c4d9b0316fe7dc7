import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { stateCodes } from '../../compliance/calendar/states';
import { normalizeIdentifier } from '../../identifiers';
import { bulkAssignmentSchema } from '../../projects/assignmentSchemas';
import { createTextSchema, idSchema } from '../../text';
import { describeIssue } from '../../validation';
import { earningConcepts } from '../items/concepts';
import { MAX_WORK_RISK_PERCENT, MIN_WORK_RISK_PERCENT } from './rates';

/** More than twice any state's rate. */
const MAX_STATE_TAX_PERCENT = 10;

function createPercentSchema(minimum: number, maximum: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) =>
        /^\d{1,2}(\.\d{1,5})?$/.test(text) && Number(text) >= minimum && Number(text) <= maximum,
      describeIssue(
        'INVALID_REGISTRATION_RATE',
        `must be a decimal string from ${minimum} to ${maximum} with at most 5 decimals`,
        { parameters: { minimum, maximum } },
      ),
    );
}

export const ratePercentsSchema = z.object({
  workRiskPercent: createPercentSchema(MIN_WORK_RISK_PERCENT, MAX_WORK_RISK_PERCENT),
  stateTaxPercent: createPercentSchema(0, MAX_STATE_TAX_PERCENT),
});

export const datedRatesSchema = ratePercentsSchema.extend({ validFrom: dateSchema });
export type DatedRates = z.infer<typeof datedRatesSchema>;

/** As IMSS's files have it: a letter or digit and 10 digits, of which the last is a check digit. */
export const registrationNumberSchema = z
  .string()
  .overwrite(normalizeIdentifier)
  .refine(
    (number) => /^[A-Z\d]\d{10}$/.test(number),
    describeIssue('INVALID_REGISTRATION_NUMBER', 'must be a letter or digit and then 10 digits'),
  );

export const registrationFieldsSchema = z.object({
  /** That of the main registration is the company's `employerReg`, and is edited there. */
  number: registrationNumberSchema,
  name: createTextSchema(60).nullable(),
  state: z.enum(stateCodes).nullable(),
  guideNumber: z
    .string()
    .trim()
    .refine(
      (text) => /^\d{5}$/.test(text),
      describeIssue('INVALID_GUIDE_NUMBER', 'must have 5 digits'),
    )
    .nullable(),
  untaxedConcepts: z.array(z.enum(earningConcepts)).max(earningConcepts.length),
});

export const registrationChangesSchema = registrationFieldsSchema.partial();
export type RegistrationChanges = z.infer<typeof registrationChangesSchema>;

export const newRegistrationSchema = registrationChangesSchema.extend({
  id: idSchema.optional(),
  number: registrationNumberSchema,
});
export type NewRegistration = z.infer<typeof newRegistrationSchema>;

/** The employees belong to the registration from `validFrom` on, whatever was recorded after it. */
export const registrationMoveSchema = bulkAssignmentSchema.extend({ validFrom: dateSchema });
export type RegistrationMove = z.infer<typeof registrationMoveSchema>;

export const employerRegistrationSchema = z.object({
  id: z.string(),
  isMain: z.boolean(),
  number: z.string(),
  name: z.string().nullable(),
  state: z.enum(stateCodes).nullable(),
  guideNumber: z.string().nullable(),
  untaxedConcepts: z.array(z.enum(earningConcepts)),
  /** Latest first. The earliest also applies before its date. */
  rates: z.array(
    z.object({ validFrom: z.string(), workRiskPercent: z.string(), stateTaxPercent: z.string() }),
  ),
  /** Those who belong to it today and have not left. */
  employeeCount: z.number(),
});
export type EmployerRegistration = z.infer<typeof employerRegistrationSchema>;
