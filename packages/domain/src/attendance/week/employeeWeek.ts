import { calculateDayResults } from '../results/calculateDayResults';
import type { DayResult } from '../results/dayResult';
import type { AttendanceRecords, EpochMinute, ShiftRecord } from '../results/records';
import type { WorkCalendar } from '../results/workCalendar';
import type { WeekHours } from './schemas';

function sumDayHours(days: DayResult[]): WeekHours {
  return {
    ordinaryMinutes: days.reduce((sum, day) => sum + day.ordinaryMinutes, 0),
    overtimeMinutes: days.reduce((sum, day) => sum + day.overtimeMinutes, 0),
  };
}

/** A shift that was missed, or that falls on leave, stays as it is. */
function assumeAttendance(shift: ShiftRecord): ShiftRecord {
  if (shift.status !== 'scheduled' && shift.status !== 'missing') return shift;
  return { ...shift, status: 'present', checkInAt: shift.startsAt, checkOutAt: shift.endsAt };
}

/**
 * The plan continues from the recorded days, because a late arrival or an absence moves the day on
 * which the weekly limit is reached.
 */
export function calculateEmployeeWeek(
  calendar: WorkCalendar,
  records: AttendanceRecords,
  now: EpochMinute,
): { days: DayResult[]; worked: WeekHours; planned: WeekHours } {
  const days = calculateDayResults(calendar, records, now);
  const plannedRecords = { ...records, shifts: records.shifts.map(assumeAttendance) };
  const plannedDays = calculateDayResults(calendar, plannedRecords, Infinity);
  return { days, worked: sumDayHours(days), planned: sumDayHours(plannedDays) };
}
