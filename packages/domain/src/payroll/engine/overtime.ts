import { getWorkingTimeLimits } from '../../attendance/workingTime';
import type { PremiumDay } from './lineInput';

export interface OvertimeDay extends PremiumDay {
  doubleMinutes: number;
  /** The part of `doubleMinutes` that keeps to the legal hours a day and days a week. */
  regularMinutes: number;
  tripleMinutes: number;
}

/** LFT arts. 66 to 68: a week's first hours of overtime are paid double, and the rest triple. */
export function splitOvertime(week: PremiumDay[]): OvertimeDay[] {
  let earlierMinutes = 0;
  let earlierDayCount = 0;
  return week.map((day) => {
    const { date, shiftMinutes, overtimeMinutes, holidayMinutes, isRestDay, isSunday } = day;
    const limits = getWorkingTimeLimits(date);
    const doubleMinutes = Math.min(
      overtimeMinutes,
      Math.max(0, limits.weeklyDouble - earlierMinutes),
    );
    const regularMinutes =
      earlierDayCount < limits.overtimeDayCount ? Math.min(doubleMinutes, limits.dailyOvertime) : 0;

    earlierMinutes += overtimeMinutes;
    if (overtimeMinutes > 0) earlierDayCount += 1;
    return {
      date,
      shiftMinutes,
      overtimeMinutes,
      holidayMinutes,
      isRestDay,
      isSunday,
      doubleMinutes,
      regularMinutes,
      tripleMinutes: overtimeMinutes - doubleMinutes,
    };
  });
}
