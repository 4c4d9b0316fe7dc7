import type { LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { isLikelyTypo } from '../../identifiers';
import type { EmployeeChanges } from '../schemas';
import type { RosterEmployee, RowMatch } from './types';

const STATUS_ERROR = {
  code: 'STATUS_NOT_IMPORTED',
  detail: 'an import neither changes a status nor creates a terminated employee',
};

/** Keeps the former employees of another system's roster off the payroll. */
export function checkStatus({ row, employee }: RowMatch, today: LocalDate): FieldErrors {
  const { status, terminationDate, hireDate = employee?.hireDate ?? '' } = row.values;
  if (status && (employee ? status !== employee.status : status === 'terminated')) {
    return { status: STATUS_ERROR };
  }
  // A date before the hire date belongs to an earlier employment.
  const hasLeft = terminationDate && terminationDate >= hireDate && terminationDate <= today;
  return hasLeft && !status && employee?.status !== 'terminated'
    ? { terminationDate: STATUS_ERROR }
    : {};
}

/** A warning, because some systems export a contract's last day in this column. */
export function checkTerminationDate({ row, employee }: RowMatch): FieldErrors {
  const { terminationDate, hireDate = employee?.hireDate ?? '' } = row.values;
  const isNew =
    terminationDate && terminationDate >= hireDate && terminationDate !== employee?.terminationDate;
  const warning = {
    code: 'TERMINATION_NOT_IMPORTED',
    detail: 'an import saves no terminationDate',
  };
  return isNew ? { terminationDate: warning } : {};
}

/** A workbook stores a cell that shows `20%` as 0.2. */
export function checkCreditPercentage(
  changes: EmployeeChanges,
  employee?: RosterEmployee,
): FieldErrors {
  const creditType = changes.infonavitCreditType ?? employee?.infonavitCreditType;
  const isFraction = creditType === 'percentage' && Number(changes.infonavitCreditValue) < 1;
  const error = { code: 'AMBIGUOUS_PERCENTAGE', detail: 'is below 1; enter 20% as 20' };
  return isFraction ? { infonavitCreditValue: error } : {};
}

/** A wage dated before a later change would apply only until that change. */
export function checkWageDate(
  changes: EmployeeChanges,
  { lastWageChangeDate: date }: RosterEmployee,
  wageValidFrom: LocalDate,
): FieldErrors {
  if (!changes.dailyWage || date === null || date <= wageValidFrom) return {};
  const detail = `the employee has a wage change on ${date}, after wageValidFrom ${wageValidFrom}`;
  return { dailyWage: { code: 'LATER_WAGE_CHANGE', detail, parameters: { date } } };
}

/** Warnings: the values still save. */
export function checkTypos(changes: EmployeeChanges): FieldErrors {
  const warnings: FieldErrors = {};
  for (const kind of ['curp', 'rfc', 'nss', 'clabe'] as const) {
    if (changes[kind] && isLikelyTypo(kind, changes[kind])) {
      warnings[kind] = { code: 'LIKELY_TYPO', detail: 'has a wrong structure or check digit' };
    }
  }
  return warnings;
}
