import {
  countLeaveDates,
  replaceDatesInRange,
  type LeaveDates,
} from '@workforce/domain/attendance/leaves/countedDates';
import type { Leave, LeavePeriod } from '@workforce/domain/attendance/leaves/schemas';
import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import { listHolidays } from '../holidays/service';
import { listOverlappingLeaves, updateCountedDates, type CompanyScope } from './repository';
import { listWorkingDayRecords } from './workingDayRepository';

async function listHolidayDates(context: CompanyScope, ranges: DateRange[]): Promise<string[]> {
  const dates = ranges.flatMap(({ startDate, endDate }) => [startDate, endDate]).sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (!startDate || !endDate) return [];
  return (await listHolidays(context, { startDate, endDate })).map(({ date }) => date);
}

/** One item for each of `periods`, by today's schedule, holidays and sick leave. */
export async function countPeriodDates<Period extends LeavePeriod>(
  context: CompanyScope,
  periods: Period[],
): Promise<{ period: Period; dates: LeaveDates }[]> {
  const holidays = await listHolidayDates(context, periods);
  return (await listWorkingDayRecords(context, periods)).map(({ period, records }) => ({
    period,
    dates: countLeaveDates(period, { ...records, holidays }),
  }));
}

/**
 * Counts the days of each leave again, within the ranges that `getRanges` gives for it, and returns
 * the leaves as saved. The caller holds `lockLeaves`.
 */
export async function recountLeaves(
  context: CompanyScope,
  leaves: Leave[],
  getRanges: (leave: Leave) => DateRange[],
): Promise<Leave[]> {
  const counts = await countPeriodDates(context, leaves);
  const recountedLeaves = counts.map(({ period: leave, dates }) => ({
    ...leave,
    countedDates: getRanges(leave).reduce(
      (countedDates, range) => replaceDatesInRange(countedDates, dates.countedDates, range),
      leave.countedDates,
    ),
  }));
  await updateCountedDates(context, recountedLeaves);
  return recountedLeaves;
}

/** Other leave gives up the days of an approved sick leave, and gets them back when it is revoked. */
export async function recountLeavesDuringSickLeave(
  context: CompanyScope,
  changedPeriods: LeavePeriod[],
): Promise<void> {
  const sickPeriods = changedPeriods.filter(({ type }) => type === 'sick');
  if (sickPeriods.length === 0) return;

  await recountLeaves(context, await listOverlappingLeaves(context, sickPeriods), (leave) =>
    sickPeriods.filter(({ employeeId }) => employeeId === leave.employeeId),
  );
}
