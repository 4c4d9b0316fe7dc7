import { z } from 'zod';
import { dateSchema } from '../calendar';
import { clabeSchema, curpSchema, nssSchema, rfcSchema } from '../identifiers';
import { positiveMoneySchema } from '../money';
import { phoneSchema } from '../phones';
import { createTextSchema, idSchema } from '../text';
import { describeIssue } from '../validation';
import { directoryEntrySchema, employeeStatuses } from './directorySchemas';
import { pastEmploymentSchema, terminationCauses } from './employment';
import {
  creditValueSchema,
  infonavitCreditChecks,
  infonavitCreditTypes,
  withholdingNoticeSchema,
  infonavitFieldsSchema,
} from './infonavitCredit';
import { splitFullName, type NameParts } from './names';

/** LFT article 69 gives one day of rest for every six worked. */
export const MAX_WORK_DAYS_PER_WEEK = 6;

export const employeeIdentifierKinds = ['curp', 'rfc', 'nss', 'clabe'] as const;

const nameSchema = createTextSchema(120);

/** The editable columns of the `employees` table. */
export const profileFieldsSchema = z.object({
  employeeNumber: createTextSchema(30),
  givenNames: nameSchema,
  paternalSurname: nameSchema.nullable(),
  maternalSurname: nameSchema.nullable(),
  phone: phoneSchema.nullable(),
  position: createTextSchema(120).nullable(),
  hireDate: dateSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

/** The editable columns of the `employee_identities` table. */
export const identityFieldsSchema = z.object({
  curp: curpSchema.nullable(),
  rfc: rfcSchema.nullable(),
  nss: nssSchema.nullable(),
  clabe: clabeSchema.nullable(),
  ...infonavitFieldsSchema.shape,
  workDaysPerWeek: z.number().int().min(1).max(MAX_WORK_DAYS_PER_WEEK),
  /** False when another employer applies the employment subsidy. */
  appliesSubsidy: z.boolean(),
});
export type IdentityFields = z.infer<typeof identityFieldsSchema>;

/** Each field on its own: no defaults, and no rules between fields. */
export const employeeFieldsSchema = z.object({
  ...profileFieldsSchema.shape,
  ...identityFieldsSchema.shape,
  dailyWage: positiveMoneySchema,
  projectId: idSchema.nullable(),
});

/** The app's form, which always has every field. */
export const employeeFormSchema = employeeFieldsSchema
  .extend({
    employeeNumber: profileFieldsSchema.shape.employeeNumber.nullable(),
    // Null only while an employee who was converted from a candidate has no wage.
    dailyWage: positiveMoneySchema.nullable(),
    // Not normalized, so that a fee typed as 1.250 is rejected and not read as 1.25.
    infonavitCreditValue: creditValueSchema.nullable(),
  })
  .check(...infonavitCreditChecks);
export type EmployeeFormValues = z.infer<typeof employeeFormSchema>;

/** `name` is split into its parts. It is ignored when `givenNames` is present. `status` cannot change. */
export const employeeChangesSchema = employeeFieldsSchema
  .extend({ name: nameSchema, status: z.enum(employeeStatuses) })
  .partial();
export type EmployeeChanges = z.infer<typeof employeeChangesSchema>;

function resolveNameParts(
  fields: Pick<EmployeeChanges, 'name' | 'curp' | keyof NameParts>,
): NameParts {
  const { name = '', curp, givenNames, paternalSurname = null, maternalSurname = null } = fields;
  return givenNames ? { givenNames, paternalSurname, maternalSurname } : splitFullName(name, curp);
}

/** Requires `dailyWage`, `hireDate`, and `name` or `givenNames`. */
export const newEmployeeSchema = employeeChangesSchema
  .extend({
    id: idSchema.optional(),
    /** The next free number by default. */
    employeeNumber: profileFieldsSchema.shape.employeeNumber.nullish(),
    hireDate: dateSchema,
    dailyWage: positiveMoneySchema,
    status: z.enum(['onboarding', 'active']).default('active'),
    workDaysPerWeek: identityFieldsSchema.shape.workDaysPerWeek.default(MAX_WORK_DAYS_PER_WEEK),
    appliesSubsidy: z.boolean().default(true),
  })
  .check(...infonavitCreditChecks)
  .refine(
    ({ givenNames, paternalSurname, maternalSurname }) =>
      givenNames !== undefined || !(paternalSurname || maternalSurname),
    describeIssue('REQUIRED', 'is required with a surname', { path: ['givenNames'] }),
  )
  .refine(
    ({ name, givenNames }) => name !== undefined || givenNames !== undefined,
    describeIssue('REQUIRED', 'name or givenNames is required', { path: ['name'] }),
  )
  .transform(({ name, ...fields }) => ({ ...fields, ...resolveNameParts({ name, ...fields }) }));
export type NewEmployee = z.infer<typeof newEmployeeSchema>;
export type NewEmployeeInput = z.input<typeof newEmployeeSchema>;

/** One employee, for a member who may not read identifiers and wages. */
export const employeeProfileSchema = directoryEntrySchema.extend({
  companyId: z.string(),
  givenNames: z.string(),
  paternalSurname: z.string().nullable(),
  maternalSurname: z.string().nullable(),
  phone: z.string().nullable(),
  position: z.string().nullable(),
  hireDate: z.string(),
  /** The last day of the employment. It may be in the future. */
  terminationDate: z.string().nullable(),
  plantName: z.string().nullable(),
  /** Whether an account is linked to the employee. */
  isLinked: z.boolean(),
});
export type EmployeeProfile = z.infer<typeof employeeProfileSchema>;

export const employeeSchema = employeeProfileSchema.extend({
  curp: z.string().nullable(),
  rfc: z.string().nullable(),
  nss: z.string().nullable(),
  clabe: z.string().nullable(),
  infonavitCredit: z.string().nullable(),
  infonavitCreditType: z.enum(infonavitCreditTypes).nullable(),
  infonavitCreditValue: z.string().nullable(),
  infonavitStartDate: z.string().nullable(),
  /** The first day without withholding. */
  infonavitSuspensionDate: z.string().nullable(),
  /** The terms that apply before `infonavitStartDate`, latest first. */
  earlierInfonavitNotices: z.array(withholdingNoticeSchema),
  workDaysPerWeek: z.number(),
  appliesSubsidy: z.boolean(),
  terminationCause: z.enum(terminationCauses).nullable(),
  /** Latest first. */
  pastEmployments: z.array(pastEmploymentSchema),
  /** The wage on the day of the employment that is nearest to today. Null until onboarding enters one. */
  dailyWage: z.string().nullable(),
  /** The `validFrom` of the wage history's entry that holds `dailyWage`. */
  wageValidFrom: z.string().nullable(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const employeeResponseSchema = employeeSchema.or(employeeProfileSchema);

export function hasConfidentialFields(employee: Employee | EmployeeProfile): employee is Employee {
  return 'dailyWage' in employee;
}
