import { parseLocalDate, serializeLocalDate, type LocalDate } from '../../calendar';
import type { DateRange } from '../../payroll/frequency';
import { obligationRules } from './obligationRules';
import {
  obligationKinds,
  type Filing,
  type Obligation,
  type ObligationKey,
  type ObligationKind,
  type ObligationStatus,
} from './schemas';
import type { Taxpayer } from './settings';

/** One company's calendar on one day. */
export interface TaxCalendar {
  taxpayer: Taxpayer;
  filings: Filing[];
  today: LocalDate;
}

export function getObligationStatus(
  { dueDate, filing }: Pick<Obligation, 'dueDate' | 'filing'>,
  today: LocalDate,
): ObligationStatus {
  if (filing) return 'filed';
  return dueDate < today ? 'overdue' : 'pending';
}

export function formatObligationId({ kind, periodStart }: ObligationKey): string {
  return `${kind}/${periodStart}`;
}

function listKeysOfYear(kind: ObligationKind, year: number): ObligationKey[] {
  const { periodMonthCount } = obligationRules[kind];
  return Array.from({ length: 12 / periodMonthCount }, (_, index) => {
    const month = String(index * periodMonthCount + 1).padStart(2, '0');
    return { kind, periodStart: `${year}-${month}-01` };
  });
}

/** A superset of what is due in `range`: a period is due in its own year or in the next. */
function listCandidateKeys(range: DateRange, kinds: readonly ObligationKind[]): ObligationKey[] {
  const firstYear = parseLocalDate(range.start).year - 1;
  const yearCount = parseLocalDate(range.end).year - firstYear + 1;
  const years = Array.from({ length: yearCount }, (_, index) => firstYear + index);
  return kinds
    .flatMap((kind) => years.flatMap((year) => listKeysOfYear(kind, year)))
    .filter(({ periodStart }) => periodStart <= range.end);
}

function createObligation(
  { taxpayer, filings, today }: TaxCalendar,
  key: ObligationKey,
): Obligation {
  const { periodMonthCount, getNominalDate, findExtension } = obligationRules[key.kind];
  const periodEnd = serializeLocalDate(
    parseLocalDate(key.periodStart).plus({ months: periodMonthCount, days: -1 }),
  );
  const nominalDate = getNominalDate(periodEnd, taxpayer);
  const extension = findExtension?.(nominalDate, taxpayer);
  const dueDate = extension?.dueDate ?? nominalDate;
  const filing =
    filings.find(({ kind, periodStart }) => kind === key.kind && periodStart === key.periodStart) ??
    null;
  return {
    ...key,
    id: formatObligationId(key),
    periodEnd,
    nominalDate,
    dueDate,
    extensionReason: extension?.reason ?? null,
    status: getObligationStatus({ dueDate, filing }, today),
    filing,
  };
}

/** A filed obligation stays whatever the settings say, so that its receipt can be found. */
function isInCalendar(
  { kind, dueDate, periodEnd, filing }: Obligation,
  taxpayer: Taxpayer,
): boolean {
  if (filing) return true;
  const { startDate, disabledKinds, repseStartDate } = taxpayer;
  if (dueDate < startDate || disabledKinds.includes(kind)) return false;

  const wasRepseProvider = repseStartDate !== null && repseStartDate <= periodEnd;
  return wasRepseProvider || !obligationRules[kind].isForRepseProviders;
}

function createObligations(calendar: TaxCalendar, keys: ObligationKey[]): Obligation[] {
  return keys
    .map((key) => createObligation(calendar, key))
    .filter((obligation) => isInCalendar(obligation, calendar.taxpayer))
    .sort((left, right) => left.dueDate.localeCompare(right.dueDate));
}

export function findObligation(calendar: TaxCalendar, key: ObligationKey): Obligation | undefined {
  const keys = listKeysOfYear(key.kind, parseLocalDate(key.periodStart).year);
  return createObligations(
    calendar,
    keys.filter(({ periodStart }) => periodStart === key.periodStart),
  )[0];
}

/** What is due in `range`, the earliest first. */
export function listObligations(calendar: TaxCalendar, range: DateRange): Obligation[] {
  return createObligations(calendar, listCandidateKeys(range, obligationKinds)).filter(
    ({ dueDate }) => range.start <= dueDate && dueDate <= range.end,
  );
}

/** Everything overdue, however old, then what is pending through `endDate`. */
export function listUnfiledObligations(
  calendar: TaxCalendar,
  endDate: LocalDate,
  kinds: readonly ObligationKind[] = obligationKinds,
): Obligation[] {
  const filedIds = new Set(calendar.filings.map(formatObligationId));
  const keys = listCandidateKeys({ start: calendar.taxpayer.startDate, end: endDate }, kinds);
  const unfiledKeys = keys.filter((key) => !filedIds.has(formatObligationId(key)));
  return createObligations(calendar, unfiledKeys).filter(({ dueDate }) => dueDate <= endDate);
}
