import { groupItems } from '../../../groupItems';
import { getComparisonKey } from '../../../spreadsheets/cells';
import type { ManualEntry } from '../changeRules';
import { resolveTerms, type EntryTerms } from '../terms';
import type { EntryRow } from './parseRow';

export interface RowMatch extends EntryRow {
  terms: EntryTerms;
  /** The saved entry that the row repeats or corrects. */
  entry?: ManualEntry;
  isUnchanged: boolean;
}

function getIdentityKey(employeeId: string, concept: string, terms: EntryTerms): string {
  return [employeeId, concept, terms.startDate, getComparisonKey(terms.description ?? '')].join();
}

/** A file cannot end a balance, so that `endDate` is left out. */
function getTermsKey({ amount, percent, totalAmount, endDate }: EntryTerms): string {
  return [amount, percent, totalAmount, totalAmount === null ? endDate : null].join();
}

export function getRowKey({ employee, fields, terms }: RowMatch): string {
  return getIdentityKey(employee.id, fields.concept, terms) + getTermsKey(terms);
}

/**
 * A row is the saved entry with its employee, concept, date and description. Each entry matches one
 * row: one with the same amounts if there is one, and otherwise a correction.
 */
export function matchRows(rows: EntryRow[], entries: ManualEntry[]): RowMatch[] {
  const getEntryKey = (entry: ManualEntry): string =>
    getIdentityKey(entry.employeeId, entry.concept, entry);
  const equalEntries = groupItems(entries, (entry) => getEntryKey(entry) + getTermsKey(entry));
  const matches = rows.map((row): RowMatch => {
    const match = { ...row, terms: resolveTerms(row.fields), isUnchanged: false };
    const entry = equalEntries.get(getRowKey(match))?.pop();
    return entry ? { ...match, entry, isUnchanged: true } : match;
  });

  const otherEntries = groupItems([...equalEntries.values()].flat(), getEntryKey);
  return matches.map((match) => {
    if (match.entry) return match;
    const key = getIdentityKey(match.employee.id, match.fields.concept, match.terms);
    const entry = otherEntries.get(key)?.pop();
    const endDate = entry?.totalAmount ? entry.endDate : match.terms.endDate;
    return { ...match, entry, terms: { ...match.terms, endDate } };
  });
}
