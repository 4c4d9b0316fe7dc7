import { getLocalDate } from '../calendar';
import type { Candidate } from './schemas';

export type ArrivalStatus = 'upcoming' | 'today' | 'overdue';

/** Compares `expectedArrival` with the plant's date. Only a hired candidate is expected. */
export function getArrivalStatus(
  { stage, expectedArrival, timeZone }: Pick<Candidate, 'stage' | 'expectedArrival' | 'timeZone'>,
  now: Date,
): ArrivalStatus | undefined {
  if (stage !== 'hired' || expectedArrival === null) return undefined;
  const today = getLocalDate(now, timeZone);
  if (expectedArrival === today) return 'today';
  return expectedArrival < today ? 'overdue' : 'upcoming';
}
