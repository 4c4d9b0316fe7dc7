import { z } from 'zod';

export const attendanceIssues = [
  'unresolvedAbsence',
  'unapprovedOvertime',
  'unreviewedCheckIn',
] as const;
export type AttendanceIssue = (typeof attendanceIssues)[number];

/** What needs a look before Approve, the gravest first. Each has a list of employees. */
export const employeeIssues = [
  'belowMinimumWage',
  'unpaidDays',
  'underageOvertime',
  'excessHours',
  ...attendanceIssues,
  'netChange',
  'shortfall',
  'adjustment',
  'entered',
  'invalidClabe',
  'invalidNss',
] as const;
export type EmployeeIssue = (typeof employeeIssues)[number];

const reviewEntrySchema = z.object({
  issue: z.enum([...employeeIssues, 'missingRates']),
  /** Of employees, or of employer registrations for `missingRates`. Never 0. */
  count: z.number(),
});
export type ReviewEntry = z.infer<typeof reviewEntrySchema>;

export const reviewSchema = z.object({ entries: z.array(reviewEntrySchema) });
export type Review = z.infer<typeof reviewSchema>;

export const reviewedEmployeeSchema = z.object({
  id: z.string(),
  name: z.string(),
  employeeNumber: z.string(),
  /** These three are null for `unpaidDays`, whose employees may have no line. */
  lineId: z.string().nullable(),
  net: z.string().nullable(),
  previousNet: z.string().nullable(),
  /** The days concerned, for `unpaidDays` and the attendance issues. */
  dates: z.array(z.string()),
});
export type ReviewedEmployee = z.infer<typeof reviewedEmployeeSchema>;
