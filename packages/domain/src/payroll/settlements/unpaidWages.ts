import { addDays, countDays, type LocalDate } from '../../calendar';
import {
  baseDaysByFrequency,
  getPeriodLength,
  type DateRange,
  type Frequency,
  type PayFrequency,
} from '../frequency';
import { getCurrentPeriod, getMonthPart } from '../payCalendar';
import { MAX_PERIOD_DAY_COUNT } from '../periodSchemas';

/** What shows up to which day the wages of one employment have been paid. */
export interface WageHistory {
  hireDate: LocalDate;
  terminationDate: LocalDate;
  /** The end of the latest final ordinary period in which the employment has a line. */
  lastPaidDate: LocalDate | null;
  /** The date of the employee's opening figures. */
  openingDate: LocalDate | null;
  /** The start of the first ordinary period of the employee's pay group. */
  firstPeriodStart: LocalDate | null;
  /** That group's frequency and one of its periods give its calendar. Half-months without either. */
  frequency: PayFrequency | null;
  referencePeriod: DateRange | null;
}

export interface UnpaidWages {
  /** Null if no day is unpaid. */
  wageStartDate: LocalDate | null;
  wageDayCount: number;
}

type PayPeriod = DateRange & { baseDays: number };

const monthPartFrequencies: Frequency[] = ['tenDay', 'semimonthly', 'monthly'];

/** The period of the employee's pay calendar that contains `date`, whether or not it exists yet. */
function getPayPeriod({ frequency, referencePeriod }: WageHistory, date: LocalDate): PayPeriod {
  const reference = referencePeriod ?? getCurrentPeriod(date, frequency ?? 'semimonthly');
  const length = frequency
    ? { frequency, baseDays: baseDaysByFrequency[frequency] }
    : getPeriodLength(reference);
  const { baseDays } = length;
  const isMonthPart =
    monthPartFrequencies.includes(length.frequency) &&
    (frequency !== null || getMonthPart(reference.end, baseDays).end === reference.end);
  if (isMonthPart) return { ...getMonthPart(date, baseDays), baseDays };

  const periodCount = Math.ceil((countDays(reference.end, date) - 1) / baseDays);
  const end = addDays(reference.end, periodCount * baseDays);
  return { start: addDays(end, 1 - baseDays), end, baseDays };
}

/** LFT art. 89: a complete pay period counts for its base days, and a partial one for its dates. */
function countWageDays(history: WageHistory, start: LocalDate): number {
  const { terminationDate } = history;
  if (start > terminationDate) return 0;

  const period = getPayPeriod(history, start);
  const end = period.end < terminationDate ? period.end : terminationDate;
  const { baseDays } = period;
  const isComplete = start === period.start && end === period.end;
  const dayCount = isComplete ? baseDays : Math.min(countDays(start, end), baseDays);
  return dayCount + countWageDays(history, addDays(end, 1));
}

/** False if the employment has no payslip here, and began before the first period of its pay group. */
export function isPaidThroughDateKnown(history: WageHistory): boolean {
  const { lastPaidDate, firstPeriodStart, hireDate } = history;
  return lastPaidDate !== null || (firstPeriodStart !== null && firstPeriodStart <= hireDate);
}

/** The last day whose wage has been paid. `enteredDate` applies only where that is not known. */
export function getPaidThroughDate(history: WageHistory, enteredDate: LocalDate | null): LocalDate {
  const { lastPaidDate, hireDate, openingDate, firstPeriodStart, terminationDate } = history;
  if (isPaidThroughDateKnown(history)) return lastPaidDate ?? addDays(hireDate, -1);

  const firstUnpaidDate = firstPeriodStart ?? getPayPeriod(history, terminationDate).start;
  return enteredDate ?? openingDate ?? addDays(firstUnpaidDate, -1);
}

/**
 * The days after `paidThroughDate`. Earlier pay periods are left to the ordinary payroll if the
 * termination is still ahead, so that no payday is skipped, or if the days exceed one period's limit.
 */
export function findUnpaidWages(
  history: WageHistory,
  paidThroughDate: LocalDate,
  today: LocalDate,
): UnpaidWages {
  const { hireDate, terminationDate } = history;
  let start = paidThroughDate < hireDate ? hireDate : addDays(paidThroughDate, 1);
  if (start > terminationDate) return { wageStartDate: null, wageDayCount: 0 };

  const lastPeriodStart = getPayPeriod(history, terminationDate).start;
  if (terminationDate > today && start < lastPeriodStart) start = lastPeriodStart;
  while (countDays(start, terminationDate) > MAX_PERIOD_DAY_COUNT) {
    start = addDays(getPayPeriod(history, start).end, 1);
  }
  return { wageStartDate: start, wageDayCount: countWageDays(history, start) };
}
