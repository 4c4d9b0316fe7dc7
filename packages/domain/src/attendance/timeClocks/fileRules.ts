import type { LocalDate } from '../../calendar';
import type { DateRange } from '../results/workCalendar';
import type { PairedPunch, Punch } from './pairPunches';
import type { SkipReason } from './schemas';

/** A clock that loses its battery counts again from 2000-01-01, or from 1970. */
const MIN_PUNCH_DATE = '2010-01-01';
const MIN_ONE_WAY_PUNCH_COUNT = 3;
const MIN_ONE_WAY_SHARE = 0.9;

/** `now` is in epoch milliseconds. */
export function findDateSkipReason(
  { at, date }: Punch,
  now: number,
  startDate: LocalDate | undefined,
): SkipReason | undefined {
  if (date < MIN_PUNCH_DATE) return 'resetClock';
  if (at > now) return 'future';
  return startDate && date < startDate ? 'beforeStartDate' : undefined;
}

export function getDateRange(punches: Punch[]): DateRange | null {
  const dates = [...new Set(punches.map(({ date }) => date))].sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  return startDate && endDate ? { startDate, endDate } : null;
}

/**
 * Whether the punches look like those of a clock that records only entries or only exits, and some
 * are away from a shift's start and end, where alternating them would be wrong.
 */
export function isDirectionRequired(punches: PairedPunch[]): boolean {
  const [entryCount = 0, exitCount = 0] = ['in', 'out'].map(
    (kind) => punches.filter(({ scheduledKind }) => scheduledKind === kind).length,
  );
  const scheduledCount = entryCount + exitCount;
  return (
    scheduledCount >= MIN_ONE_WAY_PUNCH_COUNT &&
    scheduledCount < punches.length &&
    Math.max(entryCount, exitCount) >= MIN_ONE_WAY_SHARE * scheduledCount
  );
}
