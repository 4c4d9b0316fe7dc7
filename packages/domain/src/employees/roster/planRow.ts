import type { LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import { listFieldIssues } from '../../spreadsheets/table';
import { validateInput } from '../../validation';
import { checkHireDate, clampToEmployment } from '../employment';
import { infonavitCreditSchema } from '../infonavitCredit';
import { newEmployeeSchema, type EmployeeChanges, type NewEmployee } from '../schemas';
import { getChanges } from './changes';
import type { RosterField } from './columns';
import { createProjectResolver } from './projects';
import {
  checkCreditPercentage,
  checkStatus,
  checkTerminationDate,
  checkTypos,
  checkWageDate,
} from './rowChecks';
import type {
  RosterEmployee,
  RosterIssue,
  RosterProject,
  RosterRow,
  RosterValues,
  RowMatch,
} from './types';

export interface EmployeeUpdate extends EmployeeChanges {
  id: string;
  /** The first day of `dailyWage`. */
  wageValidFrom: LocalDate;
  /** The first day in `projectId`. */
  projectValidFrom: LocalDate;
}

/** What the import does with one row. With no errors, `newEmployee` or `update`, it is unchanged. */
export interface RowPlan {
  rowNumber: number;
  employee?: RosterEmployee;
  changes: RosterValues;
  newEmployee?: NewEmployee;
  update?: EmployeeUpdate;
  errors: RosterIssue[];
  warnings: RosterIssue[];
}

export interface ImportDates {
  today: LocalDate;
  wageValidFrom: LocalDate;
}

type PlannedWrite = Pick<RowPlan, 'newEmployee' | 'update'> & { errors?: FieldErrors };

function planCreation(values: RosterValues): PlannedWrite {
  // The empty name reports a missing one together with the other required fields.
  const { value, errors } = validateInput(newEmployeeSchema, { givenNames: '', ...values });
  return { newEmployee: value, errors };
}

function planUpdate(
  changes: EmployeeChanges,
  employee: RosterEmployee,
  dates: ImportDates,
): PlannedWrite {
  if (Object.keys(changes).length === 0) return {};
  const updatedEmployee = { ...employee, ...changes };
  const { hireDate } = updatedEmployee;
  const wageValidFrom = employee.dailyWage
    ? clampToEmployment(updatedEmployee, dates.wageValidFrom)
    : hireDate;
  const projectValidFrom = clampToEmployment(updatedEmployee, dates.today);
  return {
    update: { ...changes, id: employee.id, wageValidFrom, projectValidFrom },
    errors: {
      ...checkHireDate(updatedEmployee, employee.previousTerminationDate),
      ...validateInput(infonavitCreditSchema, updatedEmployee).errors,
      ...checkWageDate(changes, employee, wageValidFrom),
    },
  };
}

/** An invalid cell has no value, so the rules would also report it as missing. */
function hasCellError({ errors }: RosterRow, field: RosterField | undefined): boolean {
  return errors.some((error) => (error.field === 'name' ? 'givenNames' : error.field) === field);
}

export function createRowPlanner(
  activeProjects: RosterProject[],
  dates: ImportDates,
): (match: RowMatch) => RowPlan {
  const resolveProject = createProjectResolver(activeProjects);

  return (match) => {
    const { row, employee } = match;
    const { rowNumber } = row;
    if (match.error) {
      return { rowNumber, changes: {}, errors: [...row.errors, match.error], warnings: [] };
    }

    const { project, errors: projectErrors, warnings: projectWarnings } = resolveProject(match);
    const changes = { ...getChanges(row, employee), ...project };
    const { errors: writeErrors, ...write } = employee
      ? planUpdate(changes, employee, dates)
      : planCreation({ ...changes, status: row.values.status });
    const ruleErrors = listFieldIssues<RosterField>(rowNumber, {
      ...writeErrors,
      ...projectErrors,
      ...checkStatus(match, dates.today),
      ...checkCreditPercentage(changes, employee),
    });

    const errors = [...row.errors, ...ruleErrors.filter(({ field }) => !hasCellError(row, field))];
    const warnings = listFieldIssues<RosterField>(rowNumber, {
      ...row.warnings,
      ...checkTerminationDate(match),
      ...checkTypos(changes),
      ...projectWarnings,
    });
    return { rowNumber, employee, changes, ...(errors.length === 0 && write), errors, warnings };
  };
}
