import { countDays, type LocalDate } from '../../calendar';
import type { DateRange } from '../frequency';

/** The days of a range on which an employee earned no wage. Maternity and work risk are not listed. */
export interface UnworkedDays {
  /** Absences and unpaid leave. */
  absenceDates: LocalDate[];
  /** Ordinary sick leave. */
  illnessDates: LocalDate[];
  /** The absences in the opening figures, which have no dates. */
  openingAbsenceCount: number;
}

export const NO_UNWORKED_DAYS: UnworkedDays = {
  absenceDates: [],
  illnessDates: [],
  openingAbsenceCount: 0,
};

export interface WorkedDays {
  absenceCount: number;
  illnessCount: number;
  workedCount: number;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 'YYYY'.length));
}

export function getYearRange(year: number): DateRange {
  return { start: `${year}-01-01`, end: `${year}-12-31` };
}

/** LFT arts. 87 and 127-IV: the calendar days of `ranges`, less absences and ordinary sick leave. */
export function countWorkedDays(ranges: DateRange[], unworkedDays: UnworkedDays): WorkedDays {
  function countInRanges(dates: LocalDate[]): number {
    const datesInRanges = dates.filter((date) =>
      ranges.some(({ start, end }) => start <= date && date <= end),
    );
    return new Set(datesInRanges).size;
  }

  const { absenceDates, illnessDates, openingAbsenceCount } = unworkedDays;
  const employedCount = ranges.reduce((sum, { start, end }) => sum + countDays(start, end), 0);
  const illnessCount = countInRanges(illnessDates);
  const unworkedCount = countInRanges([...absenceDates, ...illnessDates]) + openingAbsenceCount;
  return {
    absenceCount: unworkedCount - illnessCount,
    illnessCount,
    workedCount: Math.max(0, employedCount - unworkedCount),
  };
}
