import { addDays, type LocalDate } from '../../calendar';
import { findEmployment } from '../../employees/employment';
import { groupItems } from '../../groupItems';
import type { LeaveType } from '../leaves/leaveTypes';
import { calculateDayHours } from './dayHours';
import type { DayResult, DayStatus } from './dayResult';
import { listIncidents } from './incidents';
import type { AttendanceRecords, EpochMinute, OvertimeDecision, ShiftRecord } from './records';
import { isAttended, measureShiftTime, type AttendedShift, type ShiftTime } from './shiftTime';
import { adjustStays, pairCheckIns, type UnscheduledWork } from './unscheduledWork';
import type { CalendarDay, WorkCalendar } from './workCalendar';

/** LFT art. 69: a day of rest follows. */
const MAX_WORKED_DAY_COUNT = 6;

interface RecordedDay {
  calendarDay: CalendarDay;
  shifts: ShiftRecord[];
  shiftTimes: ShiftTime[];
  unscheduledWork: UnscheduledWork[];
  nextDayStays: UnscheduledWork[];
  leaveType: LeaveType | undefined;
  decision: OvertimeDecision | undefined;
}

/** The status of a day that was not worked. A holiday is paid also if its shift was missed. */
function getUnworkedStatus(day: RecordedDay, isUnderSchedule: boolean): DayStatus {
  const statuses = day.shifts.map(({ status }) => status);
  if (day.leaveType) return 'leave';
  if (statuses.includes('scheduled') || statuses.includes('missing')) return 'scheduled';
  if (day.calendarDay.isHoliday) return 'holiday';
  if (statuses.includes('excused')) return 'excused';
  if (statuses.includes('absent')) return 'absent';
  return isUnderSchedule ? 'rest' : 'unscheduled';
}

function calculateWeek(
  days: RecordedDay[],
  endDate: LocalDate,
  followsScheduledWeek: boolean,
  now: EpochMinute,
): DayResult[] {
  const firstShiftIndex = days.findIndex(({ shifts }) => shifts.length > 0);
  const week = { workedDayCount: 0, ordinaryMinutes: 0, overtimeMinutes: 0 };

  // A later day tells only whether the week has a schedule.
  const neededDays = days.filter(({ calendarDay }) => calendarDay.date <= endDate);
  return neededDays.map((day, index) => {
    const { calendarDay, shifts, shiftTimes, unscheduledWork, nextDayStays, decision } = day;
    const { date, isSunday, isHoliday, limits } = calendarDay;
    // A schedule that starts in the middle of a week does not turn its earlier days into rest days.
    const isUnderSchedule =
      firstShiftIndex >= 0 && (followsScheduledWeek || index >= firstShiftIndex);
    const unworkedStatus = getUnworkedStatus(day, isUnderSchedule);
    const hasAttendedShift = shiftTimes.length > 0;
    const isRestDay =
      (unworkedStatus === 'rest' && !hasAttendedShift) ||
      week.workedDayCount === MAX_WORKED_DAY_COUNT;
    const isUnscheduledWorkday = unworkedStatus === 'unscheduled' && !isRestDay;
    const hours = calculateDayHours({
      attendedShifts: shifts.filter(isAttended),
      shiftTimes,
      unscheduledWork,
      nextDayStays,
      decision,
      isUnscheduledWorkday,
      // LFT art. 73 pays a rest day's work by itself, so it is outside the weekly limit.
      remainingWeeklyMinutes: isRestDay
        ? Infinity
        : Math.max(0, limits.weeklyOrdinary - week.ordinaryMinutes),
    });
    const isWorked =
      hasAttendedShift ||
      hours.ordinaryMinutes + hours.overtimeMinutes > 0 ||
      (isUnscheduledWorkday && unscheduledWork.length > 0);
    const status = isWorked ? 'worked' : unworkedStatus;

    if (isWorked) week.workedDayCount += 1;
    if (!isRestDay) week.ordinaryMinutes += hours.ordinaryMinutes;
    week.overtimeMinutes += hours.overtimeMinutes;

    // Spreading `hours` would take longer than all of the above.
    const result: DayResult = {
      ordinaryMinutes: hours.ordinaryMinutes,
      overtimeMinutes: hours.overtimeMinutes,
      breakMinutes: hours.breakMinutes,
      dailyLimitMinutes: hours.dailyLimitMinutes,
      proposal: hours.proposal,
      date,
      status,
      leaveType: (status === 'leave' && day.leaveType) || null,
      isSunday,
      isRestDay,
      isHoliday,
      shifts,
      unscheduledWork,
      incidents: [],
    };
    const context = { now, limits, weeklyOvertimeMinutes: week.overtimeMinutes };
    result.incidents = listIncidents(result, context);
    return result;
  });
}

interface IndexedRecords {
  records: AttendanceRecords;
  attendedShifts: AttendedShift[];
  shiftsByDate: Map<LocalDate, ShiftRecord[]>;
  staysByDate: Map<LocalDate, UnscheduledWork[]>;
}

function indexRecords(records: AttendanceRecords): IndexedRecords {
  const stays = pairCheckIns(records.unscheduledCheckIns);
  return {
    records,
    attendedShifts: records.shifts.filter(isAttended),
    shiftsByDate: groupItems(records.shifts, ({ date }) => date),
    staysByDate: groupItems(stays, ({ checkIn }) => checkIn.date),
  };
}

function listStays({ records, staysByDate }: IndexedRecords, date: LocalDate): UnscheduledWork[] {
  const adjustment = records.unscheduledAdjustments.find(({ checkIn }) => checkIn.date === date);
  return adjustStays(staysByDate.get(date) ?? [], adjustment, records.shifts);
}

function getRecordedDay(
  index: IndexedRecords,
  calendarDay: CalendarDay,
  now: EpochMinute,
): RecordedDay {
  const { records, attendedShifts, shiftsByDate, staysByDate } = index;
  const { date } = calendarDay;
  const shifts = shiftsByDate.get(date) ?? [];
  const hasStays = staysByDate.size > 0 || records.unscheduledAdjustments.length > 0;
  return {
    calendarDay,
    shifts,
    shiftTimes: shifts.filter(isAttended).map((shift) => {
      const nextShift = attendedShifts.find(({ startsAt }) => startsAt >= shift.endsAt);
      return measureShiftTime(shift, nextShift, now);
    }),
    unscheduledWork: hasStays ? listStays(index, date) : [],
    nextDayStays: hasStays ? listStays(index, addDays(date, 1)) : [],
    leaveType: records.leaves.find(({ countedDates }) => countedDates.includes(date))?.type,
    decision: records.overtimeDecisions.find((decision) => decision.date === date),
  };
}

/** One result for each date of `calendar` on which the employee is employed. */
export function calculateDayResults(
  calendar: WorkCalendar,
  records: AttendanceRecords,
  now: EpochMinute,
): DayResult[] {
  const indexedRecords = indexRecords(records);
  const { shiftsByDate } = indexedRecords;
  const results: DayResult[] = [];
  for (const [index, week] of calendar.weeks.entries()) {
    const followsScheduledWeek =
      calendar.weeks[index - 1]?.some(({ date }) => shiftsByDate.has(date)) ??
      records.followsScheduledWeek;
    const employedDays = week.filter(({ date }) => findEmployment(records.employments, date));
    const days = employedDays.map((day) => getRecordedDay(indexedRecords, day, now));
    results.push(...calculateWeek(days, calendar.endDate, followsScheduledWeek, now));
  }
  return results.filter(({ date }) => date >= calendar.startDate);
}
