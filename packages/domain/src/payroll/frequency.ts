import { countDays, parseLocalDate, type LocalDate } from '../calendar';

export type Frequency =
  'daily' | 'weekly' | 'tenDay' | 'biweekly' | 'semimonthly' | 'monthly' | 'other';

export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export interface PeriodLength {
  frequency: Frequency;
  /** The days that a complete period pays, whatever its calendar length. */
  baseDays: number;
}

const frequenciesByDayCount: Record<number, Frequency> = {
  1: 'daily',
  7: 'weekly',
  10: 'tenDay',
  14: 'biweekly',
  15: 'semimonthly',
};

/** The periods that end with their month, by the day on which they start. */
const monthEndLengths: Record<number, PeriodLength> = {
  1: { frequency: 'monthly', baseDays: 30 },
  16: { frequency: 'semimonthly', baseDays: 15 },
  21: { frequency: 'tenDay', baseDays: 10 },
};

/** LFT arts. 88 and 89: a month pays 30 days, and each of its halves 15. */
export function getPeriodLength({ start, end }: DateRange): PeriodLength {
  const dayCount = countDays(start, end);
  const { day: startDay, daysInMonth } = parseLocalDate(start);
  const endsWithMonth = startDay + dayCount - 1 === daysInMonth;
  const monthEndLength = endsWithMonth ? monthEndLengths[startDay] : undefined;
  return (
    monthEndLength ?? { frequency: frequenciesByDayCount[dayCount] ?? 'other', baseDays: dayCount }
  );
}
