import { BusinessRuleError, type FieldErrors } from '../../errors';
import { Decimal } from '../../money';
import { isManualConcept, type ManualConcept } from './conceptRules';
import {
  calculateDebt,
  findDebtErrors,
  findStartErrors,
  getTotalField,
  type EmployeeStanding,
} from './employeeRules';
import type { EntryChanges, PayrollEntry } from './schemas';
import { getRecurrence, termNames, type EntryFields, type EntryTerms } from './terms';

export type ManualEntry = PayrollEntry & { concept: ManualConcept };

export function isManualEntry(entry: PayrollEntry): entry is ManualEntry {
  return isManualConcept(entry.concept);
}

export function assertIsManualEntry(entry: PayrollEntry): asserts entry is ManualEntry {
  if (isManualEntry(entry)) return;
  const detail = `entry ${entry.id} of concept ${entry.concept} was created by a calculation`;
  throw new BusinessRuleError('ENTRY_IS_CALCULATED', detail);
}

/** The fields from which `resolveTerms` gives the entry's terms, with `changes` applied. */
export function mergeChanges(entry: ManualEntry, changes: EntryChanges): EntryFields {
  const { concept, description, startDate } = entry;
  const recurrence = changes.recurrence ?? entry.recurrence;
  return {
    concept,
    recurrence,
    description,
    startDate,
    endDate: recurrence === 'recurring' ? entry.endDate : null,
    amount: changes.percent || changes.installmentCount ? null : entry.amount,
    percent: recurrence === 'recurring' && !changes.amount ? entry.percent : null,
    totalAmount: recurrence === 'installments' ? entry.totalAmount : null,
    ...changes,
  };
}

/** What approved lines have paid of an entry stays true. */
function findPaidEntryErrors(entry: PayrollEntry, terms: EntryTerms): FieldErrors {
  const { paidAmount } = entry;
  if (new Decimal(paidAmount).isZero()) return {};

  const detail = `conflicts with paidAmount ${paidAmount}`;
  const error = { code: 'ENTRY_ALREADY_PAID', detail, parameters: { paidAmount, currency: 'MXN' } };
  if (entry.state === 'paidOff') {
    const changedName = termNames.find(
      (name) => name !== 'description' && terms[name] !== entry[name],
    );
    return changedName ? { [changedName]: error } : {};
  }
  if (terms.startDate !== entry.startDate) return { startDate: error };
  if ((terms.totalAmount === null) !== (entry.totalAmount === null)) return { recurrence: error };
  const isBelowPaid = terms.totalAmount !== null && new Decimal(terms.totalAmount).lt(paidAmount);
  return isBelowPaid ? { [getTotalField(terms)]: error } : {};
}

/** Moving the end of a recurring entry across a final period would neither pay nor refund it. */
function findEndErrors(
  entry: PayrollEntry,
  terms: EntryTerms,
  { lastFinalPeriod }: EmployeeStanding,
): FieldErrors {
  if (!lastFinalPeriod || terms.totalAmount !== null || terms.endDate === entry.endDate) return {};

  const { start, end } = lastFinalPeriod;
  if (![entry.endDate, terms.endDate].some((date) => date !== null && date < start)) return {};
  const detail = `would change the final period from ${start} to ${end}`;
  return { endDate: { code: 'ENDS_IN_FINAL_PERIOD', detail, parameters: { date: end } } };
}

export function calculateAddedDebt(entry: ManualEntry, terms: EntryTerms): Decimal {
  const { concept, paidAmount } = entry;
  return calculateDebt(concept, terms, paidAmount).minus(calculateDebt(concept, entry, paidAmount));
}

export function findChangeErrors(
  entry: ManualEntry,
  terms: EntryTerms,
  standing: EmployeeStanding,
): FieldErrors {
  const isRescheduled =
    terms.startDate !== entry.startDate || getRecurrence(terms) !== entry.recurrence;
  return {
    ...findDebtErrors(getTotalField(terms), calculateAddedDebt(entry, terms), standing),
    ...(isRescheduled && findStartErrors(terms, standing)),
    ...findEndErrors(entry, terms, standing),
    ...findPaidEntryErrors(entry, terms),
  };
}
