import { normalizeCellText } from '../../spreadsheets/cells';
import { employeeFieldsSchema, type EmployeeChanges } from '../schemas';
import { isSavedName } from './rowNames';
import type { RosterEmployee, RosterRow } from './types';

const employeeFields = employeeFieldsSchema.keyof().options;
type EmployeeField = (typeof employeeFields)[number];

function isUnchanged(
  field: EmployeeField,
  { values, isNameSplit }: RosterRow,
  employee: RosterEmployee,
): boolean {
  const value = values[field];
  const savedValue = employee[field];
  if (value === savedValue || value === normalizeCellText(String(savedValue ?? ''))) return true;

  switch (field) {
    case 'givenNames':
    case 'paternalSurname':
    case 'maternalSurname':
      // An inferred split must not undo one that was corrected in the form.
      return isNameSplit && isSavedName(values, employee);
    case 'dailyWage':
      // A repeated import with a future wageValidFrom differs from today's wage only.
      return value === employee.replacedDailyWage;
    default:
      return false;
  }
}

/** The row's values that differ from those of `employee`, or all of them for a new employee. */
export function getChanges(row: RosterRow, employee: RosterEmployee | undefined): EmployeeChanges {
  const changedFields = employeeFields.filter(
    (field) => field in row.values && !(employee && isUnchanged(field, row, employee)),
  );
  return Object.fromEntries(changedFields.map((field) => [field, row.values[field]]));
}
