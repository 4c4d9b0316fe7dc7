import { z } from 'zod';
import { countMinutesBetween, getWeekStart, parseLocalDate, type LocalDate } from '../../calendar';
import { groupItems } from '../../groupItems';
import type { ShiftHours } from '../breaks';
import { getWorkingTimeLimits } from '../workingTime';
import { calculateDayResults } from './calculateDayResults';
import type { DayResult } from './dayResult';
import { getEpochMinute, type ShiftRecord } from './records';
import { createWorkCalendar, expandToWeeks } from './workCalendar';

export interface PlannedShift extends ShiftHours {
  date: LocalDate;
}

export const weekPreviewSchema = z.object({
  /** A Monday. */
  startDate: z.string(),
  ordinaryMinutes: z.number(),
  overtimeMinutes: z.number(),
  weeklyLimitMinutes: z.number(),
  hasRestDay: z.boolean(),
  /** Over the most hours that a day, or the most overtime that a week, may have. */
  exceedsMaximum: z.boolean(),
});
export type WeekPreview = z.infer<typeof weekPreviewSchema>;

/** Wall-clock times stand in for instants, so a change of the clocks is ignored. */
function createWorkedShift({ date, start, end, breaks }: PlannedShift): ShiftRecord {
  const startsAt =
    getEpochMinute(parseLocalDate(date).toJSDate()) + countMinutesBetween('00:00', start);
  const endsAt = startsAt + countMinutesBetween(start, end);
  return {
    id: '',
    plantId: '',
    date,
    start,
    end,
    breaks,
    startsAt,
    endsAt,
    status: 'present',
    checkInAt: startsAt,
    checkOutAt: endsAt,
    awayMinutes: 0,
    isAdjusted: false,
  };
}

function summarizeWeek(startDate: LocalDate, days: DayResult[]): WeekPreview {
  return {
    startDate,
    ordinaryMinutes: days.reduce((sum, day) => sum + day.ordinaryMinutes, 0),
    overtimeMinutes: days.reduce((sum, day) => sum + day.overtimeMinutes, 0),
    weeklyLimitMinutes: getWorkingTimeLimits(days.at(-1)?.date ?? startDate).weeklyOrdinary,
    hasRestDay: days.some(({ status }) => status !== 'worked'),
    exceedsMaximum: days.some(
      ({ incidents }) =>
        incidents.includes('overDailyMaximum') || incidents.includes('overWeeklyMaximum'),
    ),
  };
}

/** The hours of each week that has one of an employee's `plannedShifts`, if all are worked. */
export function previewWeeks(plannedShifts: PlannedShift[]): WeekPreview[] {
  const shifts = plannedShifts
    .map(createWorkedShift)
    .sort((first, second) => first.startsAt - second.startsAt);

  return [...groupItems(shifts, ({ date }) => getWeekStart(date))].map(
    ([startDate, weekShifts]) => {
      const days = calculateDayResults(
        createWorkCalendar(expandToWeeks({ startDate, endDate: startDate }), []),
        {
          employments: [{ hireDate: startDate, terminationDate: null }],
          shifts: weekShifts,
          followsScheduledWeek: true,
          unscheduledCheckIns: [],
          unscheduledAdjustments: [],
          leaves: [],
          overtimeDecisions: [],
        },
        Infinity,
      );
      return summarizeWeek(startDate, days);
    },
  );
}
