import { z } from 'zod';
import { requireReadInAny, satisfiesAccessRule, type MemberAccess } from '../../access';
import { countDays, dateSchema } from '../../calendar';
import { idSchema } from '../../text';
import { describeIssue } from '../../validation';

export const timeRecordFormats = ['pdf', 'csv'] as const;
export type TimeRecordFormat = (typeof timeRecordFormats)[number];

const MAX_TIME_RECORD_DAY_COUNT = 366;

/** `employeeId` is undefined for a plant's record. Everyone gets the CURP in their own. */
export function canExportCurp(member: MemberAccess, employeeId: string | undefined): boolean {
  return (
    employeeId === member.employeeId ||
    satisfiesAccessRule(member, requireReadInAny('employees', 'payroll'))
  );
}

/** The record of a plant's employees, or of one employee. */
export const timeRecordExportSchema = z
  .object({
    plantId: idSchema.optional(),
    employeeId: idSchema.optional(),
    startDate: dateSchema,
    /** The record ends today if this is later. */
    endDate: dateSchema,
    format: z.enum(timeRecordFormats),
  })
  .refine(
    ({ plantId, employeeId }) => (plantId === undefined) !== (employeeId === undefined),
    describeIssue('REQUIRED', 'exactly one of plantId and employeeId is required', {
      path: ['plantId'],
    }),
  )
  .refine(
    ({ startDate, endDate }) => startDate <= endDate,
    describeIssue('EXPORT_ENDS_BEFORE_START', 'is before startDate', { path: ['endDate'] }),
  )
  .refine(
    ({ startDate, endDate }) => countDays(startDate, endDate) <= MAX_TIME_RECORD_DAY_COUNT,
    describeIssue('DATE_RANGE_TOO_LONG', `spans over ${MAX_TIME_RECORD_DAY_COUNT} days`, {
      path: ['endDate'],
      parameters: { maximum: MAX_TIME_RECORD_DAY_COUNT },
    }),
  );
export type TimeRecordExport = z.infer<typeof timeRecordExportSchema>;
