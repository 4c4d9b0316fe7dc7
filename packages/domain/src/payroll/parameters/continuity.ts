import { addDays, type LocalDate } from '../../calendar';
import { BusinessRuleError, ValidationError, type ErrorDescription } from '../../errors';
import type { NewParameterEntry, ParameterEntry, ParameterName } from './schemas';
import { calculateValidTo, listEntriesByPrecedence } from './validity';

// The next entry ends the one before it, so two never apply on one day. An expiry can leave a gap.

type DatedEntry = Pick<ParameterEntry, 'name' | 'validFrom' | 'validTo'>;

function findNextStart(entries: ParameterEntry[], entry: DatedEntry): LocalDate | undefined {
  return listEntriesByPrecedence(entries, entry.name)
    .filter(({ validFrom }) => validFrom > entry.validFrom)
    .at(-1)?.validFrom;
}

/** The last day on which `entry` applies: that of its expiry, or the one before the next entry. */
export function getLastValidDate(entries: ParameterEntry[], entry: DatedEntry): LocalDate | null {
  const nextStart = findNextStart(entries, entry);
  const expiresFirst = entry.validTo !== null && (!nextStart || entry.validTo < nextStart);
  return nextStart && !expiresFirst ? addDays(nextStart, -1) : entry.validTo;
}

/** True for a built-in entry on whose first day the company has one of its own. */
export function isOverridden(entries: ParameterEntry[], entry: ParameterEntry): boolean {
  const sameDayEntry = listEntriesByPrecedence(entries, entry.name).find(
    ({ validFrom }) => validFrom === entry.validFrom,
  );
  return sameDayEntry !== entry;
}

/** The first day of each stretch between two entries on which none applies. */
function listGapDates(entries: ParameterEntry[], name: ParameterName): LocalDate[] {
  return listEntriesByPrecedence(entries, name).flatMap((entry) => {
    const nextStart = findNextStart(entries, entry);
    const expiryDate = entry.validTo && addDays(entry.validTo, 1);
    const leavesGap = expiryDate && nextStart && expiryDate < nextStart;
    return leavesGap && !isOverridden(entries, entry) ? expiryDate : [];
  });
}

function describeGap(name: ParameterName, date: LocalDate): ErrorDescription {
  const detail = `no entry of ${name} would apply on ${date}`;
  return { code: 'PARAMETER_GAP', detail, parameters: { date } };
}

function findValidToError(
  entries: ParameterEntry[],
  entry: DatedEntry,
  validTo: LocalDate | null,
): ErrorDescription | undefined {
  const lastDate = getLastValidDate(entries, entry);
  if (validTo === lastDate) return undefined;
  if (validTo !== null && validTo < entry.validFrom) {
    return { code: 'INVALID_VALUE', detail: `must not be before validFrom ${entry.validFrom}` };
  }
  if (validTo !== null && (lastDate === null || validTo < lastDate)) {
    return describeGap(entry.name, addDays(validTo, 1));
  }
  const detail = `must be ${lastDate}, after which the next entry or legal renewal applies`;
  return { code: 'PARAMETER_OVERLAP', detail, parameters: { date: String(lastDate) } };
}

/** An entry may be entered with its `validTo`, which must be the day on which it ends anyway. */
export function assertContinuousEntry(entry: NewParameterEntry, entries: ParameterEntry[]): void {
  const { name, validFrom } = entry;
  const validTo = calculateValidTo(name, validFrom);
  const newEntry = { ...entry, id: 'new', validTo, legalSource: null };
  const otherEntries = entries.filter(
    (other) => other.id === null || other.name !== name || other.validFrom !== validFrom,
  );

  // An earlier gap does not keep an entry from being saved, which may be what closes it.
  const existingGapDates = listGapDates(entries, name);
  const isInExistingGap = existingGapDates.includes(validFrom);
  const gapDate = listGapDates([...otherEntries, newEntry], name).find(
    (date) => !existingGapDates.includes(date),
  );
  if (gapDate && !isInExistingGap) {
    throw new ValidationError({ validFrom: describeGap(name, gapDate) });
  }

  const error = entry.validTo !== undefined && findValidToError(entries, newEntry, entry.validTo);
  if (error) throw new ValidationError({ validTo: error });
}

export function assertDeletionLeavesNoGap(entry: ParameterEntry, entries: ParameterEntry[]): void {
  const existingGapDates = listGapDates(entries, entry.name);
  const remainingEntries = entries.filter((other) => other !== entry);
  const gapDate = listGapDates(remainingEntries, entry.name).find(
    (date) => !existingGapDates.includes(date),
  );
  if (!gapDate) return;

  const { detail, parameters } = describeGap(entry.name, gapDate);
  throw new BusinessRuleError('PARAMETER_IS_NEEDED', detail, parameters);
}
