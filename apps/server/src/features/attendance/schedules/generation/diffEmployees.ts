import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import { getCycle } from '@workforce/domain/attendance/schedules/cycle';
import { diffShifts, type ShiftDiff } from '@workforce/domain/attendance/schedules/diffShifts';
import { createShiftPlanner } from '@workforce/domain/attendance/schedules/planShifts';
import { listHolidays } from '../../holidays/service';
import { listAssignmentsByIds } from '../assignments/repository';
import type { ScheduleContext } from '../lock';
import {
  listEmployeeSchedules,
  type EmployeeSchedule,
  type SavedShiftScope,
} from './employeeRepository';

export interface EmployeeDiff extends ShiftDiff {
  employee: EmployeeSchedule;
}

/** Compares the saved shifts of `employeeIds` with those that their assignments give in `range`. */
export async function diffEmployees(
  context: ScheduleContext,
  employeeIds: string[],
  range: DateRange,
  scope: SavedShiftScope,
): Promise<EmployeeDiff[]> {
  const now = context.now.getTime();
  const employees = await listEmployeeSchedules(context, employeeIds, range, scope);
  const assignmentIds = employees.flatMap(({ crews }) => crews.map((crew) => crew.assignmentId));
  const assignments = await listAssignmentsByIds(context, [...new Set(assignmentIds)]);
  const holidays = await listHolidays(context, range);

  const planShifts = createShiftPlanner({
    rules: assignments
      .filter(({ endDate }) => endDate === null || endDate >= range.startDate)
      .map(({ pattern, createdAt, ...fields }) => ({
        ...fields,
        cycle: getCycle(pattern),
        createdAt: Date.parse(createdAt),
      })),
    holidayDates: holidays.map(({ date }) => date),
    range,
    now,
  });
  return employees.map((employee) => ({
    employee,
    ...diffShifts({ ...employee, plannedShifts: planShifts(employee), range, now }),
  }));
}
