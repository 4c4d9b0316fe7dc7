import {
  addDays,
  countDays,
  parseLocalDate,
  serializeLocalDate,
  type LocalDate,
} from '../../calendar';
import type { ContractTerms } from './schemas';

/** The same kind and length, from the day after `end`. Whole months stay whole months. */
export function suggestRenewal({
  kind,
  start,
  end,
}: ContractTerms & { end: LocalDate }): ContractTerms {
  const nextStart = addDays(end, 1);
  if (kind === 'indefinite') return { kind, start: nextStart, end: null };

  const { months } = parseLocalDate(nextStart).diff(parseLocalDate(start), 'months');
  const duration = Number.isInteger(months) ? { months } : { days: countDays(start, end) };
  const nextEnd = parseLocalDate(nextStart).plus(duration).minus({ days: 1 });
  return { kind, start: nextStart, end: serializeLocalDate(nextEnd) };
}
