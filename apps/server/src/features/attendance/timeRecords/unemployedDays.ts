import { MAX_WORKDAY_MINUTES } from '@workforce/domain/attendance/results/unscheduledWork';
import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import type { LocalDate } from '@workforce/domain/calendar';
import { groupItems } from '@workforce/domain/groupItems';
import type { Locations } from './recordedDays';
import { describeCheckIn } from './sourceTexts';
import type { OriginalCheckIn, RecordedDay } from './types';

/**
 * Adds a day for each date of `range` that has check-ins and no day result, so that a backdated
 * termination or a later hire date hides none of them.
 */
export function addUnemployedDays(
  days: RecordedDay[],
  checkIns: OriginalCheckIn[],
  { startDate, endDate }: DateRange,
  { getPlant }: Locations,
): RecordedDay[] {
  /** A check-out has the date of the check-in before it, which matters at night. */
  function getWorkDate(record: OriginalCheckIn): LocalDate {
    const checkIn = checkIns.findLast(
      ({ kind, at }) => kind === 'in' && at <= record.at && record.at - at <= MAX_WORKDAY_MINUTES,
    );
    const { plantId, at } = checkIn ?? record;
    return getPlant(plantId).getLocalTime(at).date;
  }

  const employedDates = new Set(days.map(({ date }) => date));
  const unemployedDays = [...groupItems(checkIns, getWorkDate)]
    .filter(([date]) => date >= startDate && date <= endDate && !employedDates.has(date))
    .map(([date, dateCheckIns]) => ({
      date,
      periods: [],
      ordinaryMinutes: 0,
      overtimeMinutes: 0,
      breakMinutes: 0,
      unapprovedMinutes: 0,
      result: 'Checadas fuera de la relación laboral',
      incidents: [],
      originalCheckIns: dateCheckIns.map((checkIn) =>
        describeCheckIn(checkIn, getPlant(checkIn.plantId).getLocalTime),
      ),
      decisions: [],
    }));
  return [...days, ...unemployedDays].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}
