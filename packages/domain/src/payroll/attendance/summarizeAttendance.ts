import { calculateDayResults } from '../../attendance/results/calculateDayResults';
import { isUnpaidAbsence, type DayResult, type Incident } from '../../attendance/results/dayResult';
import type { AttendanceRecords, EpochMinute } from '../../attendance/results/records';
import type { WorkCalendar } from '../../attendance/results/workCalendar';
import type { LocalDate } from '../../calendar';
import { mapDaysToDates } from '../engine/employedDays';
import type { Attendance, PremiumDay } from '../engine/lineInput';
import { assumeScheduledShifts } from './scheduledShifts';

/** What the attendance of all employees of a period has in common. */
export interface AttendanceScope {
  /** From the Monday of the week of `start`, because overtime is evaluated by week. */
  calendar: WorkCalendar;
  start: LocalDate;
  cutoffDate: LocalDate | null;
  now: EpochMinute;
}

function hasIncident({ incidents }: DayResult, ...names: Incident[]): boolean {
  return incidents.some((incident) => names.includes(incident));
}

/** A shift that was worked from its start to its end is a whole workday, however long it is. */
function countHolidayMinutes(day: DayResult): number {
  if (!day.isHoliday || day.isRestDay) return 0;

  const isWholeShift =
    day.shifts.some(({ checkInAt }) => checkInAt !== null) &&
    !hasIncident(day, 'late', 'earlyDeparture');
  const workedMinutes = day.ordinaryMinutes + day.overtimeMinutes;
  return isWholeShift ? day.dailyLimitMinutes : Math.min(workedMinutes, day.dailyLimitMinutes);
}

function isPremiumDay(day: DayResult): boolean {
  const { status, overtimeMinutes, isSunday, isRestDay, isHoliday } = day;
  return status === 'worked' && (overtimeMinutes > 0 || isSunday || isRestDay || isHoliday);
}

function createPremiumDay(day: DayResult): PremiumDay {
  const { date, dailyLimitMinutes: shiftMinutes, overtimeMinutes, isRestDay, isSunday } = day;
  const holidayMinutes = countHolidayMinutes(day);
  return { date, shiftMinutes, overtimeMinutes, holidayMinutes, isRestDay, isSunday };
}

/** The day results of one employee, reduced to what changes their pay. */
export function summarizeAttendance(
  { calendar, start, cutoffDate, now }: AttendanceScope,
  records: AttendanceRecords,
): Attendance {
  const results = calculateDayResults(
    calendar,
    assumeScheduledShifts(records, now, cutoffDate),
    now,
  );
  const days = results.filter(({ date }) => date >= start);
  const premiumDays = results.filter(isPremiumDay).map(createPremiumDay);
  return {
    absenceDates: mapDaysToDates(days.filter(isUnpaidAbsence)),
    sickDates: mapDaysToDates(days.filter(({ leaveType }) => leaveType === 'sick')),
    vacationDates: mapDaysToDates(days.filter(({ leaveType }) => leaveType === 'vacation')),
    premiumWeeks: calendar.weeks
      .map((week) => premiumDays.filter(({ date }) => week.some((day) => day.date === date)))
      .filter((week) => week.length > 0),
    exceedsMaximum: days.some((day) => hasIncident(day, 'overDailyMaximum', 'overWeeklyMaximum')),
  };
}
