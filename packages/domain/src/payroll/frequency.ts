import { countDays, parseLocalDate, type LocalDate } from '../calendar';

/** Those that a pay group can have. */
export const payFrequencies = ['weekly', 'tenDay', 'biweekly', 'semimonthly', 'monthly'] as const;
export type PayFrequency = (typeof payFrequencies)[number];

export type Frequency = PayFrequency | 'daily' | 'other';

export const baseDaysByFrequency: Record<PayFrequency, number> = {
  weekly: 7,
  tenDay: 10,
  biweekly: 14,
  semimonthly: 15,
  monthly: 30,
};

export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export interface PeriodRange extends DateRange {
  /** That of the period's pay group. Without one, the dates alone decide. */
  frequency?: PayFrequency | null;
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

function findMonthEndLength({ start, end, frequency }: PeriodRange): PeriodLength | undefined {
  const { day: startDay, daysInMonth } = parseLocalDate(start);
  const length = monthEndLengths[startDay];
  if (!length || startDay + countDays(start, end) - 1 !== daysInMonth) return undefined;
  const consistsOfWholePeriods =
    !frequency || length.baseDays % baseDaysByFrequency[frequency] === 0;
  return consistsOfWholePeriods ? length : undefined;
}

/**
 * LFT arts. 88 and 89: a month pays 30 days, and each of its halves 15. In a group of another
 * frequency, the same dates pay their calendar days.
 */
export function getPeriodLength(period: PeriodRange): PeriodLength {
  const dayCount = countDays(period.start, period.end);
  return (
    findMonthEndLength(period) ?? {
      frequency: frequenciesByDayCount[dayCount] ?? 'other',
      baseDays: dayCount,
    }
  );
}
