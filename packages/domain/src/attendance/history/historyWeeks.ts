import { getWeekStart } from '../../calendar';
import { groupItems } from '../../groupItems';
import type { HistoryDay, HistoryWeek } from './schemas';

export function hasRecords({ periods, status, correctionStatus }: HistoryDay): boolean {
  return periods.length > 0 || status === 'leave' || correctionStatus !== null;
}

/** Takes `days` oldest first, and returns the weeks and their days newest first. */
export function groupIntoWeeks(days: HistoryDay[]): HistoryWeek[] {
  const daysByWeek = groupItems([...days].reverse(), ({ date }) => getWeekStart(date));
  return [...daysByWeek].map(([startDate, weekDays]) => ({
    startDate,
    ordinaryMinutes: weekDays.reduce((sum, day) => sum + day.ordinaryMinutes, 0),
    overtimeMinutes: weekDays.reduce((sum, day) => sum + day.overtimeMinutes, 0),
    days: weekDays,
  }));
}
