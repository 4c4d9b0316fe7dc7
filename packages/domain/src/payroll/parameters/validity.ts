import { addDays, type LocalDate } from '../../calendar';
import { Decimal } from '../../money';
import {
  scalarParameterNames,
  type ExpiredParameter,
  type ParameterEntry,
  type ParameterName,
  type ScalarEntry,
  type ScalarParameterName,
  type TableEntry,
} from './schemas';

type NamedEntry<Name> = Name extends ScalarParameterName ? ScalarEntry : TableEntry;

export type ParameterValues = Record<ScalarParameterName, Decimal>;

/** The single-value parameters of one date. */
export interface ResolvedParameters {
  values: ParameterValues;
  expired: ExpiredParameter[];
}

/** The days of the year, as `MM-DD`, on which the authorities replace a parameter. */
const renewalDays: Partial<Record<ParameterName, string[]>> = {
  uma: ['02-01'],
  umi: ['01-01'],
  minimumWageGeneral: ['01-01'],
  minimumWageNorthernBorder: ['01-01'],
  subsidyUmaPercent: ['01-01', '02-01'],
  subsidyIncomeCap: ['01-01'],
};

/** Ascending, in the year of `date` and the next. */
function listRenewalDates(name: ParameterName, date: LocalDate): LocalDate[] {
  const year = Number(date.slice(0, 4));
  return [year, year + 1].flatMap((renewalYear) =>
    (renewalDays[name] ?? []).map((day) => `${renewalYear}-${day}`),
  );
}

/** A company's entry expires at the next renewal, so that it is never carried over unnoticed. */
export function calculateValidTo(name: ParameterName, validFrom: LocalDate): LocalDate | null {
  const nextRenewalDate = listRenewalDates(name, validFrom).find((date) => date > validFrom);
  return nextRenewalDate ? addDays(nextRenewalDate, -1) : null;
}

/** The entries of `name`, latest first. Of two with one date, the company's own comes first. */
export function listEntriesByPrecedence<Name extends ParameterName>(
  entries: ParameterEntry[],
  name: Name,
): NamedEntry<Name>[] {
  return entries
    .filter((entry): entry is NamedEntry<Name> => entry.name === name)
    .sort((left, right) => right.validFrom.localeCompare(left.validFrom) || (left.id ? -1 : 1));
}

/** The entry that applies on `date`. It may have expired. */
export function getLatestEntry<Name extends ParameterName>(
  entries: ParameterEntry[],
  name: Name,
  date: LocalDate,
): NamedEntry<Name> {
  const entry = listEntriesByPrecedence(entries, name).find(({ validFrom }) => validFrom <= date);
  if (!entry) throw new RangeError(`parameter ${name} has no entry on or before ${date}`);
  return entry;
}

export function isExpired({ validTo }: ParameterEntry, date: LocalDate): boolean {
  return validTo !== null && validTo < date;
}

export function resolveParameters(entries: ParameterEntry[], date: LocalDate): ResolvedParameters {
  const latestEntries = scalarParameterNames.map((name) => getLatestEntry(entries, name, date));
  const values = Object.fromEntries(
    latestEntries.map(({ name, value }) => [name, new Decimal(value)]),
  ) as ParameterValues;
  const expired = latestEntries.flatMap(({ name, value, validTo }) =>
    validTo !== null && validTo < date
      ? { name, date, value, renewalDate: addDays(validTo, 1) }
      : [],
  );
  return { values, expired };
}

/** One item for each parameter, with the earliest date on which it is needed. */
export function mergeExpiredParameters(parameters: ExpiredParameter[]): ExpiredParameter[] {
  const earliestByName = new Map<ScalarParameterName, ExpiredParameter>();
  for (const parameter of parameters) {
    const earliest = earliestByName.get(parameter.name);
    if (!earliest || parameter.date < earliest.date) earliestByName.set(parameter.name, parameter);
  }
  return [...earliestByName.values()];
}

/** The entries that apply on a day from `start` through `end`. */
export function listEntriesInForce(
  entries: ParameterEntry[],
  start: LocalDate,
  end: LocalDate,
): ParameterEntry[] {
  return entries.filter(
    (entry) =>
      entry.validFrom <= end &&
      entry ===
        getLatestEntry(entries, entry.name, entry.validFrom > start ? entry.validFrom : start),
  );
}
