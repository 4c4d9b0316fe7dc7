import type { LocalDate } from '../../calendar';
import { clampToEmployment, type Employment } from '../../employees/employment';
import { Decimal, serializeMoney, sumValues, ZERO } from '../../money';
import { countWorkedDays, getYearRange, type UnworkedDays } from '../aguinaldo/workedDays';
import { getDailyWage, type DatedWage } from '../engine/lineInput';
import type { DateRange } from '../frequency';
import type { PtuParticipant } from './schemas';

/** What the records say about one employee's fiscal year. */
export interface YearRecords {
  /** Both latest first. */
  employments: Employment[];
  wages: DatedWage[];
  unworkedDays: UnworkedDays;
  /** Maternity and work-risk leave, which IMSS pays. */
  protectedDates: LocalDate[];
  /** On approved lines and in the opening figures, and the days that those cover. */
  paidWages: string;
  paidRanges: DateRange[];
  hasOpeningWages: boolean;
}

export type YearWork = Pick<PtuParticipant, 'workedDays' | 'yearWages' | 'dailyWage'>;

function isInRanges(ranges: DateRange[], date: LocalDate): boolean {
  return ranges.some(({ start, end }) => start <= date && date <= end);
}

function listEmployedRanges(employments: Employment[], { start, end }: DateRange): DateRange[] {
  return employments
    .filter(({ hireDate, terminationDate }) => hireDate <= end && (terminationDate ?? end) >= start)
    .map((employment) => ({
      start: clampToEmployment(employment, start),
      end: clampToEmployment(employment, end),
    }));
}

function sumDailyWages(records: YearRecords, dates: LocalDate[]): Decimal {
  const dayCountsByWage = new Map<string, number>();
  for (const date of dates) {
    const wage = getDailyWage(records, date);
    dayCountsByWage.set(wage, (dayCountsByWage.get(wage) ?? 0) + 1);
  }
  return sumValues([...dayCountsByWage].map(([wage, dayCount]) => Decimal.mul(wage, dayCount)));
}

/**
 * LFT arts. 123, 124 and 127-IV: the days worked, and the daily wage earned for them. The wage
 * history values protected leave, and the days that no line or opening figure covers.
 */
export function calculateYearWork(
  year: number,
  yearDates: LocalDate[],
  records: YearRecords,
): YearWork {
  const { unworkedDays, protectedDates, paidRanges } = records;
  const ranges = listEmployedRanges(records.employments, getYearRange(year));
  const dailyWage = getDailyWage(records, ranges[0]?.end ?? getYearRange(year).end);

  const unworkedDates = new Set([...unworkedDays.absenceDates, ...unworkedDays.illnessDates]);
  const unpaidDates = yearDates.filter(
    (date) =>
      isInRanges(ranges, date) &&
      (isInRanges(paidRanges, date) ? protectedDates.includes(date) : !unworkedDates.has(date)),
  );
  const undatedAbsenceCount = records.hasOpeningWages ? 0 : unworkedDays.openingAbsenceCount;
  const yearWages = sumDailyWages(records, unpaidDates)
    .plus(records.paidWages)
    .minus(Decimal.mul(dailyWage, undatedAbsenceCount));
  return {
    workedDays: countWorkedDays(ranges, unworkedDays).workedCount,
    yearWages: serializeMoney(Decimal.max(yearWages, ZERO)),
    dailyWage: serializeMoney(dailyWage),
  };
}
