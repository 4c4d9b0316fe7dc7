import { z } from 'zod';
import { dateSchema, type LocalDate } from '../calendar';
import { ValidationError, type FieldErrors } from '../errors';
import { positiveMoneySchema } from '../money';
import { idSchema } from '../text';
import type { Transitions } from '../transitions';
import type { EmployeeStatus } from './directorySchemas';

/** A rehire goes through onboarding again, because it needs a new contract. */
export const employeeTransitions: Transitions<EmployeeStatus> = {
  onboarding: ['active', 'terminated'],
  active: ['terminated'],
  terminated: ['onboarding'],
};

/** The causes that IMSS accepts on a termination notice. */
export const terminationCauses = [
  'resignation',
  'contractEnd',
  'abandonment',
  'absenteeism',
  'dismissal',
  'retirement',
  'pension',
  'death',
  'closure',
  'other',
] as const;
export type TerminationCause = (typeof terminationCauses)[number];

export const terminationSchema = z.object({
  /** The last day of the employment. It is paid. */
  date: dateSchema,
  cause: z.enum(terminationCauses),
});
export type Termination = z.infer<typeof terminationSchema>;

/** The app's form, which always has every field. */
export const rehireFormSchema = z.object({
  hireDate: dateSchema,
  dailyWage: positiveMoneySchema,
  projectId: idSchema.nullable(),
});

/** By default the employee keeps their wage, and has no project. */
export const rehireSchema = rehireFormSchema.partial({ dailyWage: true, projectId: true });
export type Rehire = z.infer<typeof rehireSchema>;

export const pastEmploymentSchema = z.object({
  hireDate: z.string(),
  terminationDate: z.string(),
  terminationCause: z.enum(terminationCauses),
});
export type PastEmployment = z.infer<typeof pastEmploymentSchema>;

/** Both dates are included. */
export interface Employment {
  hireDate: LocalDate;
  terminationDate: LocalDate | null;
}

/** The day of `employment` that is nearest to `date`. */
export function clampToEmployment(
  { hireDate, terminationDate }: Employment,
  date: LocalDate,
): LocalDate {
  if (date < hireDate) return hireDate;
  return terminationDate !== null && date > terminationDate ? terminationDate : date;
}

/** The first of `employments` that includes a day from `start` through `end`. */
export function findEmployment(
  employments: Employment[],
  start: LocalDate,
  end: LocalDate = start,
): Employment | undefined {
  return employments.find(
    ({ hireDate, terminationDate }) => hireDate <= end && (terminationDate ?? start) >= start,
  );
}

/** For an entry of a dated history, such as a wage. */
export function assertIsInEmployment(employments: Employment[], validFrom: LocalDate): void {
  if (!findEmployment(employments, validFrom)) {
    const detail = 'is before hireDate or after terminationDate';
    throw new ValidationError({ validFrom: { code: 'OUTSIDE_EMPLOYMENT', detail } });
  }
}

/** An employment starts after the previous one has ended, and not after its own end. */
export function checkHireDate(
  { hireDate, terminationDate }: Employment,
  previousTerminationDate: LocalDate | null | undefined,
): FieldErrors {
  if (previousTerminationDate && hireDate <= previousTerminationDate) {
    const detail = `must follow the previous terminationDate ${previousTerminationDate}`;
    const parameters = { date: previousTerminationDate };
    return { hireDate: { code: 'EMPLOYMENT_OVERLAP', detail, parameters } };
  }
  if (terminationDate && hireDate > terminationDate) {
    const detail = `is after terminationDate ${terminationDate}`;
    const parameters = { date: terminationDate };
    return { hireDate: { code: 'HIRE_AFTER_TERMINATION', detail, parameters } };
  }
  return {};
}
