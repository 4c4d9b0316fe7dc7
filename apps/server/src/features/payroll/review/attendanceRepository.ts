import type { LocalDate } from '@workforce/domain/calendar';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import type { LineFacts } from '@workforce/domain/payroll/review/rules';
import type { AttendanceIssue } from '@workforce/domain/payroll/review/schemas';
import { sql } from 'kysely';
import type { CompanyContext } from '../../../database/context';

/** By employee id, the days through the cutoff that a supervisor has yet to decide. */
export async function getUndecidedAttendance(
  { db, companyId }: CompanyContext,
  { wageStartDate, attendanceCutoffDate, end }: PayrollPeriod,
): Promise<Map<string, LineFacts['attendanceDates']>> {
  const datesByEmployeeId = new Map<string, LineFacts['attendanceDates']>();
  if (wageStartDate === null) return datesByEmployeeId;

  const { rows } = await sql<{ employeeId: string; issue: AttendanceIssue; dates: LocalDate[] }>`
    select * from list_undecided_attendance(${companyId}, ${wageStartDate}, ${attendanceCutoffDate ?? end})
  `.execute(db);
  for (const { employeeId, issue, dates } of rows) {
    datesByEmployeeId.set(employeeId, { ...datesByEmployeeId.get(employeeId), [issue]: dates });
  }
  return datesByEmployeeId;
}
