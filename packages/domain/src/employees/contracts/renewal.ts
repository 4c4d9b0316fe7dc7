import type { DurationLikeObject } from 'luxon';
import {
  addDays,
  countDays,
  parseLocalDate,
  serializeLocalDate,
  type LocalDate,
} from '../../calendar';
import type { Contract, ContractTerms } from './schemas';

/** The last day of a term that begins on `start`. */
export function calculateTermEnd(start: LocalDate, length: DurationLikeObject): LocalDate {
  return serializeLocalDate(parseLocalDate(start).plus(length).minus({ days: 1 }));
}

/** The same kind and length, from the day after `end`. Whole months stay whole months. */
export function suggestRenewal({
  kind,
  start,
  end,
}: ContractTerms & { end: LocalDate }): ContractTerms {
  const nextStart = addDays(end, 1);
  if (kind === 'indefinite') return { kind, start: nextStart, end: null };

  const { months } = parseLocalDate(nextStart).diff(parseLocalDate(start), 'months');
  const length = Number.isInteger(months) ? { months } : { days: countDays(start, end) };
  return { kind, start: nextStart, end: calculateTermEnd(nextStart, length) };
}

/** The first contract of an employment starts on `hireDate`. A later one renews `latestContract`. */
export function suggestNextContract(
  latestContract: Contract | undefined,
  hireDate: LocalDate,
  today: LocalDate,
): ContractTerms {
  if (!latestContract || latestContract.isFromPastEmployment) {
    return { kind: 'indefinite', start: hireDate, end: null };
  }
  const { end } = latestContract;
  return end
    ? suggestRenewal({ ...latestContract, end })
    : { kind: 'indefinite', start: today, end };
}
