import type { DayResult } from '../results/dayResult';
import type { EpochMinute } from '../results/records';
import { isAttended, measureShiftTime, type AttendedShift } from '../results/shiftTime';
import { getWorkingTimeLimits } from '../workingTime';
import type { HoursExplanation } from './schemas';

function countUnpaidMinutes(shift: AttendedShift, now: EpochMinute): number {
  const shiftWithoutBreaks = { ...shift, breaks: [], awayMinutes: 0 };
  return (
    measureShiftTime(shiftWithoutBreaks, undefined, now).workedMinutes -
    measureShiftTime(shift, undefined, now).workedMinutes
  );
}

/** The figures behind the hours of `day`. `earlierDays` are those of its week before it. */
export function explainHours(
  day: DayResult,
  earlierDays: DayResult[],
  now: EpochMinute,
): HoursExplanation {
  return {
    unpaidMinutes: day.shifts
      .filter(isAttended)
      .reduce((sum, shift) => sum + countUnpaidMinutes(shift, now), 0),
    dailyLimitMinutes: day.dailyLimitMinutes,
    weeklyLimitMinutes: getWorkingTimeLimits(day.date).weeklyOrdinary,
    earlierWeeklyMinutes: earlierDays
      .filter(({ isRestDay }) => !isRestDay)
      .reduce((sum, { ordinaryMinutes }) => sum + ordinaryMinutes, 0),
  };
}
