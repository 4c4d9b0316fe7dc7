import { addDays, type LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { Decimal, serializeMoney } from '../../money';
import { WAGE_DAYS_PER_MONTH } from '../dayCounts';
import type { DateRange } from '../frequency';
import { conceptRules, type ManualConcept } from './conceptRules';
import type { EntryTerms } from './terms';

/** What limits an employee's entries. */
export interface EmployeeStanding {
  employeeId: string;
  employeeName: string;
  terminationDate: LocalDate | null;
  /** Today's. */
  dailyWage: string;
  /** What is left of the debts to the employer that have not been ended. */
  debtBalance: string;
  /** The latest approved or closed period that pays the employee's wages. */
  lastFinalPeriod: DateRange | null;
  /** It pays the amounts that are due once. */
  hasOpenSupplement: boolean;
}

export function getTotalField({ amount, totalAmount }: EntryTerms): 'amount' | 'totalAmount' {
  return amount === totalAmount ? 'amount' : 'totalAmount';
}

/** LFT art. 110-I: the debts to the employer are together at most one month's wage. */
export function findDebtErrors(
  field: string,
  addedDebt: Decimal,
  { employeeId, employeeName, dailyWage, debtBalance }: EmployeeStanding,
): FieldErrors {
  const limit = serializeMoney(new Decimal(dailyWage).times(WAGE_DAYS_PER_MONTH));
  const debt = serializeMoney(addedDebt.plus(debtBalance));
  if (addedDebt.lte(0) || new Decimal(debt).lte(limit)) return {};

  const detail = `raises the debt of employee ${employeeId} to ${debt}, above the limit ${limit}`;
  const parameters = { employeeName, debt, limit, currency: 'MXN' };
  return { [field]: { code: 'DEBT_EXCEEDS_MONTHLY_WAGE', detail, parameters } };
}

/** A final period does not pay a recurring entry afterwards. The next period pays any other. */
export function findStartErrors(
  { startDate, amount, totalAmount }: EntryTerms,
  standing: EmployeeStanding,
): FieldErrors {
  const { employeeId, employeeName, terminationDate, lastFinalPeriod } = standing;
  const isDueOnce = totalAmount !== null && amount === totalAmount;
  if (terminationDate && isDueOnce && standing.hasOpenSupplement) return {};

  const paidThrough = lastFinalPeriod?.end ?? '';
  if (terminationDate && (terminationDate < startDate || terminationDate <= paidThrough)) {
    const detail = `no open period pays employee ${employeeId}, who left on ${terminationDate}`;
    const parameters = { employeeName, date: terminationDate };
    return { startDate: { code: 'EMPLOYEE_HAS_LEFT', detail, parameters } };
  }
  if (totalAmount !== null || startDate > paidThrough) return {};

  const detail = `must be after ${paidThrough}, the last final day of employee ${employeeId}`;
  const parameters = { employeeName, date: addDays(paidThrough, 1) };
  return { startDate: { code: 'STARTS_IN_FINAL_PERIOD', detail, parameters } };
}

/** What an entry with `terms` adds to `debtBalance`. */
export function calculateDebt(
  concept: ManualConcept,
  terms: EntryTerms,
  paidAmount = '0',
): Decimal {
  const isOwed = conceptRules[concept].isDebt && terms.endDate === null;
  return isOwed ? new Decimal(terms.totalAmount ?? 0).minus(paidAmount) : new Decimal(0);
}

export function findNewEntryErrors(
  concept: ManualConcept,
  terms: EntryTerms,
  standing: EmployeeStanding,
): FieldErrors {
  return {
    ...findDebtErrors(getTotalField(terms), calculateDebt(concept, terms), standing),
    ...findStartErrors(terms, standing),
  };
}
