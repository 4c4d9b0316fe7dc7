import { addDays, countDays, type LocalDate } from '../../calendar';
import type { DateRange } from '../frequency';
import { getCurrentPeriod, getNextPeriod, getPeriodFrom } from '../payCalendar';
import type { PayGroup, PlannedPeriod } from './schemas';

type PaymentTerms = Pick<PayGroup, 'paymentDelayDays' | 'cutoffLeadDays'>;

export interface PayGroupHistory {
  lastPeriod: PlannedPeriod | null;
  /** The earliest day that a move has taken over from a period of another group. */
  firstMoveDate: LocalDate | null;
}

/** Adds the usual payment date and cutoff, as far as the range is long enough for them. */
export function planPeriod(terms: PaymentTerms, { start, end }: DateRange): PlannedPeriod {
  const dayCount = countDays(start, end);
  const cutoffLeadDays = Math.min(terms.cutoffLeadDays, dayCount);
  return {
    start,
    end,
    paymentDate: addDays(end, Math.max(terms.paymentDelayDays, 1 - dayCount)),
    attendanceCutoffDate: cutoffLeadDays > 0 ? addDays(end, -cutoffLeadDays) : null,
  };
}

function inferPaymentTerms(period: PlannedPeriod): PaymentTerms {
  const { end, paymentDate, attendanceCutoffDate } = period;
  return {
    paymentDelayDays: countDays(end, paymentDate) - 1,
    cutoffLeadDays: countDays(attendanceCutoffDate ?? end, end) - 1,
  };
}

/** A group without a frequency repeats the length and terms of its last period. */
export function planNextPeriod(
  group: PayGroup,
  { lastPeriod, firstMoveDate }: PayGroupHistory,
  today: LocalDate,
): PlannedPeriod | null {
  const { frequency } = group;
  if (!frequency) {
    return lastPeriod && planPeriod(inferPaymentTerms(lastPeriod), getNextPeriod(lastPeriod));
  }

  const start = lastPeriod ? addDays(lastPeriod.end, 1) : firstMoveDate;
  return planPeriod(
    group,
    start ? getPeriodFrom(start, frequency) : getCurrentPeriod(today, frequency),
  );
}
